import type * as ExpoMediaLibrary from 'expo-media-library';
import type { LibraryAsset, PhotoAccess, PhotoLibrary } from '../../services/photoLibrary';
import type { Discard } from './jpegCopier';

const PAGE = 200;
const KINDS: ExpoMediaLibrary.GranularPermission[] = ['photo', 'video'];
/** The library flags only iOS's screenshots. The rest are known by the names that systems give. */
const SCREEN_FILE = /^(screen[ _-]?(shot|record)|screen-\d|RPReplay)/i;

type Library = Pick<
  typeof ExpoMediaLibrary,
  | 'Asset'
  | 'AssetField'
  | 'MediaSubtype'
  | 'MediaType'
  | 'Query'
  | 'addListener'
  | 'getPermissionsAsync'
  | 'requestPermissionsAsync'
>;

function accessOf(answer: ExpoMediaLibrary.PermissionResponse): PhotoAccess {
  if (answer.accessPrivileges === 'limited') return 'limited';
  if (answer.granted) return 'granted';
  return answer.canAskAgain ? 'undetermined' : 'denied';
}

export function devicePhotoLibrary(
  library: Library,
  { platform, discard }: { platform: string; discard: Discard },
): Omit<PhotoLibrary, 'copyPhoto' | 'copyVideo'> {
  const { Asset, AssetField, MediaSubtype, MediaType, Query } = library;

  async function describe(found: ExpoMediaLibrary.AssetMetadata): Promise<LibraryAsset[]> {
    const { id, mediaType, creationTime, filename } = found;
    const isVideo = mediaType === MediaType.VIDEO;
    if (creationTime === null || !(isVideo || mediaType === MediaType.IMAGE)) return [];
    const asset = new Asset(id);
    // Android reads the position from the file, and rejects for one that it can't read.
    const location = await asset.getLocation().catch(() => null);
    const subtypes = platform === 'ios' ? await asset.getMediaSubtypes() : [];
    return [
      {
        ref: id,
        kind: isVideo ? 'video' : 'photo',
        takenAt: creationTime,
        position: location && { lat: location.latitude, lon: location.longitude },
        ofScreen: subtypes.includes(MediaSubtype.SCREENSHOT) || SCREEN_FILE.test(filename ?? ''),
      },
    ];
  }

  return {
    access: async () => accessOf(await library.getPermissionsAsync(false, KINDS)),
    requestAccess: async () => accessOf(await library.requestPermissionsAsync(false, KINDS)),

    async takenBetween({ startedAt, endedAt }) {
      const assets: LibraryAsset[] = [];
      for (let offset = 0; ; offset += PAGE) {
        const page = await new Query()
          .gte(AssetField.CREATION_TIME, Math.floor(startedAt))
          .lte(AssetField.CREATION_TIME, Math.ceil(endedAt))
          .orderBy({ key: AssetField.CREATION_TIME, ascending: true })
          .limit(PAGE)
          .offset(offset)
          .exeForMetadata();
        assets.push(...(await Promise.all(page.map(describe))).flat());
        if (page.length < PAGE) return assets;
      }
    },

    watch(listener) {
      const subscription = library.addListener((event) => {
        const { hasIncrementalChanges, insertedAssets = [], deletedAssets = [] } = event;
        // Android lists no change, however small, and each photo would have every walk looked at.
        if (!hasIncrementalChanges && platform === 'ios') return listener(null);
        const times = insertedAssets.map((id) => new Asset(id).getCreationTime().catch(() => null));
        void Promise.all(times).then((added) =>
          listener({ addedTimes: added.filter((t) => t !== null), removedRefs: deletedAssets }),
        );
      });
      return () => subscription.remove();
    },

    save: (uri) => Asset.create(uri).then(() => discard(uri)),

    // Image views and players load an asset's id as it is. Its file's URI would start a download.
    urisOf(ref) {
      const asset = new Asset(ref);
      // Android reads the type off the id, so only the name shows that the asset is still there.
      return Promise.all([asset.getMediaType(), asset.getFilename()]).then(
        ([mediaType]) => ({ still: ref, video: mediaType === MediaType.VIDEO ? ref : null }),
        () => null,
      );
    },
  };
}
