import { createJob, type Work } from '../../live/job';
import type { Files, FileSource } from '../../services/files';
import type { SharedFile, ShareSheet } from '../../services/shareSheet';
import type { DatabaseFile } from '../../services/sql';
import type { Clock } from '../../services/system';
import { todayOn } from '../../time/localDate';
import type { Eraser } from '../settings/eraser';
import type { MergeDeps } from '../sync/merge';
import { readBatches } from '../sync/outgoing';
import { WALK_KIND } from '../walks/walkRecords';
import { beginBackup } from './backupFile';
import { restore, type RestoreReport } from './restore';

const MIME_TYPE = 'application/octet-stream';

interface Deps extends MergeDeps {
  databaseFile: DatabaseFile;
  files: Files;
  shareSheet: ShareSheet;
  clock: Clock;
  eraser: Eraser;
}

export function createBackup(deps: Deps) {
  const { databaseFile, files, shareSheet, clock, eraser } = deps;
  const creating = createJob<{ file: SharedFile; walks: number }>();
  const restoring = createJob<RestoreReport>();
  eraser.register({ stop: () => Promise.all([creating.cancel(), restoring.cancel()]) });

  async function write(work: Work) {
    const name = `Walks ${todayOn(clock)}.walkbackup`;
    const writer = await files.create('cache', name);
    try {
      const backup = await beginBackup(writer);
      await readBatches(deps, 'all', work, (batch) =>
        backup.add(batch.map(({ record }) => record)),
      );
      const { counts } = await backup.end(clock.now());
      return {
        file: { name, uri: await writer.close(), mimeType: MIME_TYPE },
        walks: counts[WALK_KIND] ?? 0,
      };
    } catch (error) {
      // Half a backup would only take up the room that may just have run out.
      await writer.close().catch(() => undefined);
      await files.remove('cache', name);
      throw error;
    }
  }

  return {
    creating,
    restoring,
    /** Writes the file into the cache, for the caller to share. */
    create: () => creating.run(write),
    restore: (file: FileSource) => restoring.run((work) => restore(deps, file, work)),
    /** Shares the database as it lies, without opening it. */
    async exportDatabase() {
      const uris = await databaseFile.rawFiles();
      if (uris.length === 0) throw new Error('There is no database file on this phone.');
      const named = async (uri: string) => ({
        uri,
        name: (await files.open(uri)).name,
        mimeType: MIME_TYPE,
      });
      await shareSheet.share(await Promise.all(uris.map(named)));
    },
  };
}
