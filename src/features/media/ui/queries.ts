import { useEffect } from 'react';
import { canSeePhotos } from '../../../services/photoLibrary';
import { useFeatures, useLive, useStored } from '../../../useFeatures';

export function useCanSeePhotos() {
  return canSeePhotos(useLive(useFeatures().media.access));
}

/** Oldest first, and none while the library is closed to the app. */
export function useWalkMedia(walkId: string) {
  const { media, background } = useFeatures();
  const allowed = useCanSeePhotos();
  useEffect(() => {
    if (allowed) background.run(() => media.lookAgain(walkId));
  }, [allowed, background, media, walkId]);
  return useStored({
    key: ['media', 'walk', walkId, allowed],
    topics: ['media'],
    read: async () => (allowed ? media.ofWalk(walkId) : []),
  });
}

export function useAssetUris(assetRef: string) {
  const { media } = useFeatures();
  return useStored({
    key: ['media', 'uri', assetRef],
    topics: ['library'],
    read: () => media.urisOf(assetRef),
  });
}
