import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type * as ReactNativeSkia from '@shopify/react-native-skia';
import { createKit, type FontName } from '../../../src/features/sharing/ui/drawing/kit';

const load = createRequire(import.meta.url);

const fontPaths: Record<FontName, string> = {
  Text: 'inter/400Regular/Inter_400Regular.ttf',
  TextStrong: 'inter/600SemiBold/Inter_600SemiBold.ttf',
  Rounded: 'sn-pro/700Bold/SNPro_700Bold.ttf',
  RoundedHeavy: 'sn-pro/800ExtraBold/SNPro_800ExtraBold.ttf',
};

type Headless = typeof ReactNativeSkia & { getSkiaExports(): Pick<typeof ReactNativeSkia, 'Skia'> };

/** Skia's headless build, for drawing the app's pictures in tests and benchmarks. */
export async function nodeDrawingKit() {
  const web = load('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb') as {
    LoadSkiaWeb(): Promise<void>;
  };
  await web.LoadSkiaWeb();
  const headless = load('@shopify/react-native-skia/lib/commonjs/headless') as Headless;
  const { Skia } = headless.getSkiaExports();
  const fonts = await Promise.all(
    Object.entries(fontPaths).map(async ([name, path]) => {
      const bytes = await readFile(load.resolve(`@expo-google-fonts/${path}`));
      return [name, Skia.Data.fromBytes(new Uint8Array(bytes))] as const;
    }),
  );
  return createKit({ ...headless, Skia }, fonts);
}
