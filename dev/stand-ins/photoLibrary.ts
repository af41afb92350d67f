import { toByteArray } from 'base64-js';
import { createSignal } from '../../src/live/signal';
import { writeWhole } from '../../src/services/files';
import {
  canSeePhotos,
  type LibraryAsset,
  type LibraryChange,
  type PhotoAccess,
  type PhotoLibrary,
} from '../../src/services/photoLibrary';
import { remembered, type World } from './world';

const ASSETS = 'photoLibrary.assets';

/** A green square of 8 × 8 pixels. The browser puts real pictures in its place. */
export const PLAIN_JPEG = toByteArray(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAABP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKAAwj//2Q==',
);

interface ShelvedAsset extends LibraryAsset {
  /** Seen also with limited access. */
  picked: boolean;
}

function countBefore(byTime: readonly LibraryAsset[], t: number) {
  let [low, high] = [0, byTime.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (byTime[middle]!.takenAt < t) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function photoLibraryStandIn({ memory, clock, body, files }: World) {
  const permission = remembered<PhotoAccess>(memory, 'photoLibrary.permission', 'undetermined');
  const answer = remembered<PhotoAccess>(memory, 'photoLibrary.answer', 'granted');
  const changed = createSignal<LibraryChange>();
  let shelf: Map<string, ShelvedAsset> | undefined;
  let byTime: ShelvedAsset[] | undefined;

  // Read when first needed: like a phone's library, a large one costs start-up nothing.
  function assets() {
    const stored = () => JSON.parse(memory.getString(ASSETS) ?? '[]') as ShelvedAsset[];
    return (shelf ??= new Map(stored().map((asset) => [asset.ref, asset])));
  }

  function commit(change: LibraryChange) {
    byTime = undefined;
    memory.set(ASSETS, JSON.stringify([...assets().values()]));
    changed.emit(change);
  }

  const isSeen = (asset?: ShelvedAsset) =>
    !!asset && (permission.get() === 'granted' || (permission.get() === 'limited' && asset.picked));

  /** Each defaults to a sample photo taken here and now by another app. */
  function add(taken: readonly Partial<ShelvedAsset>[] = [{}]) {
    const { lat, lon } = body.get();
    const added = taken.map((stated) => {
      const { kind = 'photo', takenAt = clock.now() } = stated;
      const ref = `sample:${kind}:${assets().size}:${takenAt}`;
      const usual = { ref, kind, takenAt, position: { lat, lon }, ofScreen: false, picked: false };
      const asset: ShelvedAsset = { ...usual, ...stated };
      assets().set(asset.ref, asset);
      return asset;
    });
    commit({ addedTimes: added.map(({ takenAt }) => takenAt), removedRefs: [] });
    return added;
  }

  async function copy(ref: string, name: string) {
    if (!isSeen(assets().get(ref))) throw new Error('That item is no longer in the photo library.');
    return writeWhole(files, 'cache', name, PLAIN_JPEG);
  }

  const service: PhotoLibrary = {
    access: async () => permission.get(),
    async requestAccess() {
      if (permission.get() === 'undetermined') permission.set(answer.get());
      return permission.get();
    },
    async takenBetween({ startedAt, endedAt }) {
      byTime ??= [...assets().values()].sort((a, b) => a.takenAt - b.takenAt);
      return byTime
        .slice(countBefore(byTime, startedAt), countBefore(byTime, endedAt + 1))
        .filter(isSeen);
    },
    watch: changed.subscribe,
    async save(uri) {
      if (!canSeePhotos(permission.get())) throw new Error('The photo library refused the file.');
      add([{ kind: uri.endsWith('.mov') ? 'video' : 'photo', picked: true }]);
    },
    async urisOf(ref) {
      const asset = assets().get(ref);
      return isSeen(asset) ? { still: ref, video: asset?.kind === 'video' ? ref : null } : null;
    },
    copyPhoto: copy,
    copyVideo: copy,
  };

  return {
    ...service,
    permission,
    /** What the system's prompt gets. */
    answer,
    add,
    /** In the order of adding. */
    list: () => [...assets().values()],
    remove(ref: string) {
      assets().delete(ref);
      commit({ addedTimes: [], removedRefs: [ref] });
    },
  };
}
