import { writeWhole, type Files } from '../../../src/services/files';
import { reuseStatements } from '../../../src/services/reuseStatements';
import type { DatabaseFile } from '../../../src/services/sql';

interface Reply {
  id: number;
  result?: unknown;
  failure?: string;
}

/**
 * SQLite's own browser build. That of expo-sqlite returns blobs as views of memory that the next
 * row overwrites, which corrupts the fog.
 */
export function browserDatabaseFile(phoneName: string, files: Files): DatabaseFile {
  const worker = new Worker('/databaseWorker.mjs', { type: 'module' });
  const waiting = new Map<number, (reply: Reply) => void>();
  let lastId = 0;
  let lastStatement = 0;

  worker.onmessage = ({ data }: MessageEvent<Reply>) => waiting.get(data.id)?.(data);
  worker.onerror = () =>
    waiting.forEach((answer, id) => answer({ id, failure: 'SQLite did not load.' }));

  function call<Result>(method: string, ...args: unknown[]) {
    return new Promise<Result>((resolve, reject) => {
      waiting.set(++lastId, ({ id, result, failure }) => {
        waiting.delete(id);
        if (failure === undefined) resolve(result as Result);
        else reject(new Error(failure));
      });
      worker.postMessage({ id: lastId, method, args });
    });
  }

  return {
    async open() {
      await call('open', `${phoneName}-database`, '/walks.db');
      return {
        exec: (script) => call('exec', script),
        ...reuseStatements((text) => {
          const number = ++lastStatement;
          return {
            run: (params) => call('run', number, text, params),
            all: (params) => call('all', number, text, params),
            finalize: () => call('finalize', number),
          };
        }),
      };
    },
    async rawFiles() {
      const exported = await call<[path: string, bytes: Uint8Array][]>('exportFiles');
      return Promise.all(
        exported.map(([path, bytes]) => writeWhole(files, 'cache', path.slice(1), bytes)),
      );
    },
  };
}
