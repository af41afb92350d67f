import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import { palettes } from '../src/design/palette';
import { documentTypes, openWithFilter } from './documentTypes';
import { withAndroidMapsKeyRequired, withoutUnusedCapabilities } from './plugins';
import { privacyManifests, usage } from './privacy';

const { light, dark } = palettes;

/** `root` is the path from the Expo project to the repository, since `dev/phone` is one too. */
export function appConfig(root: string): ExpoConfig {
  const { APPLE_TEAM_ID, BUNDLE_ID, BUILD_NUMBER, GOOGLE_MAPS_API_KEY, IOS_SCENES } = process.env;
  const bundleId = BUNDLE_ID || 'com.example.walkmap';
  const buildNumber = BUILD_NUMBER || '1';
  const mapsKey = GOOGLE_MAPS_API_KEY || undefined;

  const config: ExpoConfig = {
    name: 'Walk Map',
    slug: 'walk-map',
    scheme: 'walkmap',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${root}/assets/icon.png`,
    extra: { hasGoogleMaps: mapsKey !== undefined },
    ios: {
      bundleIdentifier: bundleId,
      buildNumber,
      appleTeamId: APPLE_TEAM_ID,
      icon: { light: `${root}/assets/icon.png`, dark: `${root}/assets/icon-dark.png` },
      config: { usesNonExemptEncryption: false },
      infoPlist: documentTypes,
      privacyManifests,
      entitlements: {
        'com.apple.developer.icloud-services': ['CloudDocuments'],
        'com.apple.developer.icloud-container-identifiers': [`iCloud.${bundleId}`],
        'com.apple.developer.ubiquity-container-identifiers': [`iCloud.${bundleId}`],
      },
    },
    android: {
      // An Android package name allows no hyphen.
      package: bundleId.replaceAll('-', '_'),
      versionCode: Number(buildNumber),
      adaptiveIcon: {
        foregroundImage: `${root}/assets/adaptive-icon.png`,
        backgroundColor: light.fog,
      },
      // Routes would otherwise be copied to Google's servers unasked.
      allowBackup: false,
      // Without this one, expo-task-manager crashes at the first fix.
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      intentFilters: [openWithFilter],
    },
    plugins: [
      'expo-router',
      // An app built with Xcode 27 stops at launch unless it uses scenes.
      ['expo-build-properties', { ios: { enableSceneSupport: IOS_SCENES !== 'off' } }],
      [
        'expo-splash-screen',
        {
          image: `${root}/assets/splash.png`,
          imageWidth: 120,
          backgroundColor: light.fog,
          dark: { backgroundColor: dark.fog },
        },
      ],
      ['react-native-maps', { iosGoogleMapsApiKey: mapsKey, androidGoogleMapsApiKey: mapsKey }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: usage.location,
          locationAlwaysAndWhenInUsePermission: usage.locationAlways,
          locationAlwaysPermission: usage.locationAlways,
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
      ['expo-sensors', { motionPermission: usage.motion }],
      [
        '@kingstinct/react-native-healthkit',
        {
          background: false,
          NSHealthShareUsageDescription: usage.healthRead,
          NSHealthUpdateUsageDescription: usage.healthWrite,
        },
      ],
      [
        'expo-media-library',
        {
          photosPermission: usage.photos,
          savePhotosPermission: usage.savePhotos,
          isAccessMediaLocationEnabled: true,
          preventAutomaticLimitedAccessAlert: true,
          granularPermissions: ['photo', 'video'],
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: usage.photos,
          cameraPermission: usage.camera,
          microphonePermission: usage.microphone,
        },
      ],
      [
        'expo-widgets',
        { bundleIdentifier: `${bundleId}.widgets`, groupIdentifier: `group.${bundleId}` },
      ],
      ['@bacons/apple-targets', { root: `${root}/targets` }],
    ],
  };

  // Expo runs mods in reverse, so these see what every plugin above has added.
  return withAndroidMapsKeyRequired(withoutUnusedCapabilities(config), mapsKey);
}
