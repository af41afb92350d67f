import type { Camera } from '../../src/services/camera';
import { writeWhole } from '../../src/services/files';
import type { MediaKind } from '../../src/services/photoLibrary';
import { PLAIN_JPEG } from './photoLibrary';
import { remembered, type World } from './world';

export function cameraStandIn({ memory, files }: World) {
  /** What the user does once the camera or the picker is open. */
  const outcome = remembered<MediaKind | 'cancel'>(memory, 'camera.outcome', 'photo');
  const service: Camera = {
    capture: async () =>
      ({ photo: 'capture.jpg', video: 'capture.mov', cancel: null })[outcome.get()],
    choosePhoto: async () =>
      outcome.get() === 'cancel'
        ? null
        : writeWhole(files, 'cache', `${crypto.randomUUID()}.jpg`, PLAIN_JPEG),
  };
  return { ...service, outcome };
}
