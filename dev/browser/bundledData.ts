import { Asset } from 'expo-asset';
import places from '../../assets/data/places.db';
import towns from '../../assets/data/towns.db';
import type { BundledData } from '../../src/services/bundledData';

export const browserBundledData: BundledData = {
  async open(name) {
    const response = await fetch(Asset.fromModule({ places, towns }[name]).uri);
    if (!response.ok) throw new Error(`The bundled ${name} didn’t load.`);
    const bytes = new Uint8Array(await response.arrayBuffer());
    const read = async (offset: number, length: number) => bytes.subarray(offset, offset + length);
    return { name, size: bytes.length, read };
  },
};
