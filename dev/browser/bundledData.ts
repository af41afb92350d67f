import { Asset } from 'expo-asset';
import places from '../../assets/data/places.db';
import towns from '../../assets/data/towns.db';
import type { BundledData } from '../../src/services/bundledData';
import { fileOf } from '../../src/services/files';

export const browserBundledData: BundledData = {
  async open(name) {
    const response = await fetch(Asset.fromModule({ places, towns }[name]).uri);
    if (!response.ok) throw new Error(`The bundled ${name} didn’t load.`);
    return fileOf(name, new Uint8Array(await response.arrayBuffer()));
  },
};
