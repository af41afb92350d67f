import type { Work } from '../../live/job';
import { writeWhole, type Files } from '../../services/files';
import { canSeePhotos } from '../../services/photoLibrary';
import type { SharedFile, ShareSheet } from '../../services/shareSheet';
import type { Lifecycle } from '../../services/system';
import type { VideoEncoder, VideoWriter } from '../../services/videoEncoder';
import { periodAround, type LocalDate } from '../../time/localDate';
import type { Media } from '../media/media';
import type { Pro } from '../pro/pro';
import type { Eraser } from '../settings/eraser';
import { createShareJob } from '../sharing/shareJob';
import type { Privacy, Sharing } from '../sharing/sharing';
import { isHidden } from '../sharing/trace';
import type { Towns } from '../towns/towns';
import type { WalkStore } from '../walks/walkStore';
import {
  addToTally,
  emptyTally,
  groupIntoPlaces,
  pickPhotos,
  rankTowns,
  type Recap,
  type RecapPeriod,
} from './recap';
import { frameCount, VIDEO } from './storyboard';

const PHOTOS = 3;

interface Deps {
  files: Files;
  eraser: Eraser;
  lifecycle: Lifecycle;
  shareSheet: ShareSheet;
  videoEncoder?: VideoEncoder;
  walks: WalkStore;
  towns: Towns;
  media: Media;
  sharing: Sharing;
  pro: Pro;
}

const fileStem = ({ period, dates }: Recap) =>
  `recap-${dates.from.slice(0, period === 'year' ? 4 : 7)}`;

type Pause = Work['checkpoint'];
/** Hands over each frame before it draws the next, so only one is ever held. */
type DrawFrames = (pause: Pause, addFrame: VideoWriter['addFrame']) => Promise<void>;

export type Recaps = ReturnType<typeof createRecaps>;

export function createRecaps(deps: Deps) {
  const { files, videoEncoder, walks, towns, media, sharing, pro } = deps;
  const { foreground } = deps.lifecycle;
  const job = createShareJob(deps);

  /** A checkpoint that also waits until the app is on screen. */
  async function onScreen({ signal, checkpoint }: Work) {
    await checkpoint();
    if (foreground.get()) return;
    let stop = () => {};
    await new Promise((resolve) => {
      stop = foreground.subscribe(resolve);
      signal.addEventListener('abort', resolve);
    });
    stop();
    await checkpoint();
  }

  async function exportOne(recap: Recap, make: (work: Work) => Promise<SharedFile>) {
    pro.require();
    if (recap.walks.length === 0) throw new Error('A recap needs at least one walk.');
    await job.share(async (work) => {
      const file = await make({ ...work, checkpoint: () => onScreen(work) });
      await onScreen(work);
      return [file];
    });
  }

  /** iOS ends its encoder when the app leaves the screen, so the video then begins again. */
  async function encode(recap: Recap, drawFrames: DrawFrames, work: Work): Promise<SharedFile> {
    if (!videoEncoder) throw new Error('This phone can’t make videos.');
    const name = `${fileStem(recap)}.mp4`;
    const writer = await videoEncoder.begin(name, VIDEO);
    const total = frameCount(recap);
    let done = 0;
    let wasAway = !foreground.get();
    const stopWatching = foreground.subscribe(() => (wasAway = true));
    try {
      await drawFrames(work.checkpoint, async (pixels) => {
        await writer.addFrame(pixels);
        // Each report draws the screen again, which costs more than a frame does.
        if (++done % 6 === 0) work.report(done, total);
        await work.checkpoint();
      });
      return { uri: await writer.finish(), name, mimeType: 'video/mp4' };
    } catch (error) {
      await writer.cancel();
      if (!wasAway) throw error;
    } finally {
      stopWatching();
    }
    await work.checkpoint();
    return encode(recap, drawFrames, work);
  }

  return {
    job,
    canMakeVideo: !!videoEncoder,

    /** Reads only the walks of the month or year around the date. */
    async read(period: RecapPeriod, date: LocalDate, privacy: Privacy): Promise<Recap> {
      const dates = periodAround(date, period);
      const chosen = (await walks.list({ dates })).reverse();
      const disclosure = await sharing.disclose(chosen, privacy);

      const townNames = new Map<string, string>();
      for (const key of rankTowns(disclosure.walks)) {
        const town = await towns.get(key);
        if (town) townNames.set(key, town.name);
      }
      const photos = canSeePhotos(media.access.get()) ? await media.photosOn(dates) : [];
      return {
        ...disclosure,
        period,
        dates,
        totals: chosen.reduce((tally, walk) => addToTally(tally, walk), emptyTally()),
        towns: [...townNames.values()],
        places: groupIntoPlaces(disclosure.walks, townNames),
        photos: pickPhotos(
          photos.filter((photo) => !isHidden(photo, disclosure.circles)),
          PHOTOS,
        ),
      };
    },

    exportPoster: (recap: Recap, drawPng: (pause: Pause) => Promise<Uint8Array>) =>
      exportOne(recap, async ({ checkpoint }) => {
        const name = `${fileStem(recap)}.png`;
        const uri = await writeWhole(files, 'cache', name, await drawPng(checkpoint));
        return { uri, name, mimeType: 'image/png' };
      }),

    exportVideo: (recap: Recap, drawFrames: DrawFrames) =>
      exportOne(recap, (work) => encode(recap, drawFrames, work)),
  };
}
