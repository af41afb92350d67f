import { IconButton } from '../../../design/Button';
import { ask, toast } from '../../../design/overlays';
import { useAction } from '../../../design/useAction';
import { canSeePhotos } from '../../../services/photoLibrary';
import { useFeatures } from '../../../useFeatures';

export function CameraButton() {
  const { media } = useFeatures();
  const shoot = useAction(async () => {
    // Access is settled first, so that no picture is taken and then lost.
    if (media.access.get() === 'undetermined') await media.requestAccess();
    if (canSeePhotos(media.access.get())) {
      if (await media.capture()) toast('Saved to Photos and added to this walk');
      return;
    }
    const wanted = await ask({
      title: 'Allow photos',
      message: 'The camera saves to your photo library, so the app needs access to it.',
      choices: [{ value: true, label: 'Open Settings' }],
      cancel: 'Not now',
    });
    if (wanted) await media.requestAccess();
  });
  return (
    <IconButton glass icon="camera" label="Camera" onPress={shoot.run} disabled={shoot.busy} />
  );
}
