import * as ReactNativeSkia from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { fontFiles } from '../../../design/fonts';
import type { Typesetter } from '../../../services/typesetter';
import { createKit, type Kit } from './drawing/kit';

let kit: Kit | undefined;

/** Fonts are read when the first picture is drawn, and kept. */
export async function loadKit(fallback: Typesetter | undefined) {
  if (kit) return kit;
  const fonts = await Promise.all(
    Object.entries(fontFiles).map(async ([name, file]) => {
      const { localUri, uri } = await Asset.fromModule(file).downloadAsync();
      return [name, await ReactNativeSkia.Skia.Data.fromURI(localUri ?? uri)] as const;
    }),
  );
  return (kit ??= createKit(ReactNativeSkia, fonts, fallback));
}
