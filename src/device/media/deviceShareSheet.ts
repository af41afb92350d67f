import type NativeShare from 'react-native-share';
import type { ShareSheet } from '../../services/shareSheet';

export function deviceShareSheet(library: Pick<typeof NativeShare, 'open'>): ShareSheet {
  return {
    async share(files) {
      const [type, ...otherTypes] = new Set(files.map(({ mimeType }) => mimeType));
      await library.open({
        urls: files.map(({ uri }) => uri),
        type: otherTypes.length > 0 ? '*/*' : type,
        failOnCancel: false,
      });
    },
  };
}
