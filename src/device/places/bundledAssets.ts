import type { Asset as ExpoAsset } from 'expo-asset';
import type { BundledData, BundledFile } from '../../services/bundledData';
import type { FileSource } from '../../services/files';

export function bundledAssets(
  Asset: Pick<typeof ExpoAsset, 'fromModule'>,
  modules: Record<BundledFile, number>,
  open: (uri: string) => FileSource,
): BundledData {
  return {
    async open(file) {
      // iOS answers with the file inside the app's bundle. Android copies it out of the APK.
      const { localUri } = await Asset.fromModule(modules[file]).downloadAsync();
      if (!localUri) throw new Error(`The bundled ${file} didn’t load.`);
      return open(localUri);
    },
  };
}
