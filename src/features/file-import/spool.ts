import type { Files, FileSource } from '../../services/files';

export type Spooled = () => Promise<Uint8Array>;
export type Spool = Awaited<ReturnType<typeof createSpool>>;

/**
 * Holds what a preview found in a cache file. Ten years of routes would not fit in memory, and
 * reading the user's files a second time would double the wait.
 */
export async function createSpool(files: Files, name: string) {
  const writer = await files.create('cache', name);
  let written = Promise.resolve();
  let size = 0;
  let file: Promise<FileSource> | undefined;
  return {
    /** Nothing can be put once something has been fetched back. */
    async put(bytes: Uint8Array): Promise<Spooled> {
      // Chained, because after one failed write no later offset would be right.
      await (written = written.then(() => writer.write(bytes)));
      size += bytes.length;
      return fetcher(size - bytes.length, bytes.length);
    },
    remove: () => files.remove('cache', name),
  };

  // Made out here so that it closes over no bytes.
  function fetcher(offset: number, length: number): Spooled {
    return async () => (await (file ??= writer.close().then(files.open))).read(offset, length);
  }
}
