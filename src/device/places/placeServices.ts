import { Asset } from 'expo-asset';
import * as FileSystem from 'expo-file-system';
import * as Location from 'expo-location';
import places from '../../../assets/data/places.db';
import towns from '../../../assets/data/towns.db';
import type { Services } from '../../services/services';
import { fileSource } from '../system/appFiles';
import { bundledAssets } from './bundledAssets';
import { deviceCompass } from './deviceCompass';

export function placeServices(): Pick<Services, 'bundledData' | 'compass'> {
  return {
    bundledData: bundledAssets(Asset, { places, towns }, (uri) => fileSource(FileSystem, uri)),
    compass: deviceCompass(Location),
  };
}
