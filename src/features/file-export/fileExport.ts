import { createJob, createPacer, type Work } from '../../live/job';
import type { Files } from '../../services/files';
import type { ShareSheet } from '../../services/shareSheet';
import type { Clock } from '../../services/system';
import { localTime, todayOn } from '../../time/localDate';
import type { HeartRate } from '../heart-rate/heartRate';
import type { Eraser } from '../settings/eraser';
import type { Walk } from '../walks/walk';
import type { WalkStore } from '../walks/walkStore';
import { walkTitle } from '../walks/walkTitle';
import type { Weather } from '../weather/weather';
import { gpxLines, withoutCutFixes, type WalkContents } from './gpxWriter';
import { createZipWriter } from './zipWriter';

interface Deps {
  files: Files;
  shareSheet: ShareSheet;
  clock: Clock;
  eraser: Eraser;
  walks: WalkStore;
  heartRate: HeartRate;
  weather: Weather;
}

const PAGE = 200;
const PIECE_LENGTH = 64 * 1024;
const TITLE_IN_NAME = 48;
// eslint-disable-next-line no-control-regex -- what some file system or other refuses in a name
const UNSAFE_IN_NAME = /[\x00-\x1f\x7f\ud800-\udfff\ufffe\uffff/\\:*?"<>|%#.\s]+/gu;

/** Such as "2026-06-10 0930 Round the lake". */
function fileStem(walk: Walk): string {
  const start = localTime(walk.startedAt, walk.utcOffsetMin).toISOString();
  const title = [...walkTitle(walk).replace(UNSAFE_IN_NAME, ' ').trim()].slice(0, TITLE_IN_NAME);
  return `${start.slice(0, 16).replace('T', ' ').replace(':', '')} ${title.join('')}`.trim();
}

export function createFileExport({
  files,
  shareSheet,
  clock,
  eraser,
  walks,
  heartRate,
  weather,
}: Deps) {
  const job = createJob<string>();
  eraser.register({ stop: job.cancel });

  const contentsOf = async (walk: Walk): Promise<WalkContents> => ({
    walk,
    route: await walks.route(walk.id),
    heartRate: await heartRate.series(walk.id),
    weather: await weather.of(walk.id),
  });

  async function writeGpx(
    contents: WalkContents,
    pace: () => Promise<void>,
    write: (bytes: Uint8Array, isLast: boolean) => Promise<void>,
  ) {
    const encoder = new TextEncoder();
    let text = '';
    for (const line of gpxLines(contents)) {
      text += `${line}\n`;
      if (text.length < PIECE_LENGTH) continue;
      await write(encoder.encode(text), false);
      await pace();
      text = '';
    }
    await write(encoder.encode(text), true);
  }

  async function writeZip(name: string, work: Work) {
    const zip = createZipWriter(await files.create('cache', name));
    const total = (await walks.totals()).walks;
    const taken = new Set<string>();
    let page = await walks.list({ limit: PAGE });
    for (; page.length > 0; page = await walks.list({ before: page.at(-1), limit: PAGE })) {
      for (const walk of page) {
        work.report(taken.size, total);
        await work.checkpoint();
        let stem = fileStem(walk);
        // Letter case aside, since most computers would unpack one such file over the other.
        for (let copy = 2; taken.has(stem.toLowerCase()); copy++)
          stem = `${fileStem(walk)} (${copy})`;
        taken.add(stem.toLowerCase());
        await writeGpx(
          await contentsOf(walk),
          work.checkpoint,
          zip.add(`${stem}.gpx`, clock.now()),
        );
      }
    }
    return zip.close();
  }

  return {
    progress: job.state,
    cancel: job.cancel,

    async shareWalk(walk: Walk) {
      const name = `${fileStem(walk)}.gpx`;
      const file = await files.create('cache', name);
      const contents = withoutCutFixes(await contentsOf(walk));
      await writeGpx(contents, createPacer(), (bytes) => file.write(bytes));
      await shareSheet.share([{ uri: await file.close(), name, mimeType: 'application/gpx+xml' }]);
    },

    async shareAll() {
      const name = `Walks ${todayOn(clock)}.zip`;
      const end = await job.run((work) => writeZip(name, work));
      if (end.status === 'done')
        return shareSheet.share([{ uri: end.result, name, mimeType: 'application/zip' }]);
      await files.remove('cache', name);
      if (end.status === 'failed') throw end.error;
    },
  };
}
