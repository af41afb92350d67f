import {
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Expo's libraries add push and background fetch whether or not an app uses them. */
export const withoutUnusedCapabilities: ConfigPlugin = (config) => {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    const modes = mod.modResults.UIBackgroundModes as string[];
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });
};

export const withAndroidMapsKeyRequired: ConfigPlugin<string | undefined> = (config, key) =>
  withAndroidManifest(config, (mod) => {
    if (key) return mod;
    throw new Error(
      'Set GOOGLE_MAPS_API_KEY to build for Android: its only map is Google’s, which crashes without a key.',
    );
  });
