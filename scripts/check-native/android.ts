import assert from 'node:assert/strict';
import { AndroidConfig } from 'expo/config-plugins';
import type { Build } from './workspace';

/** Gradle adds those in the libraries' own manifests: camera, steps, notifications and network. */
const PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_MEDIA_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

export async function checkManifest(project: string, build: Build) {
  const { Manifest, Paths } = AndroidConfig;
  const manifest = await Manifest.readAndroidManifestAsync(
    await Paths.getAndroidManifestAsync(project),
  );
  const asked = (manifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(asked.sort(), PERMISSIONS);
  assert.equal(
    Manifest.getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY'),
    build.mapsKey,
  );
}
