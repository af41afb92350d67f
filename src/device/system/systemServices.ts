import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as FileSystem from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as Localization from 'expo-localization';
import * as Network from 'expo-network';
import * as Sqlite from 'expo-sqlite';
import { AppState, Linking, Platform, Vibration } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import type { Services } from '../../services/services';
import { appFiles } from './appFiles';
import { appLifecycle } from './appLifecycle';
import { deviceClock } from './deviceClock';
import { deviceNetwork } from './deviceNetwork';
import { DATABASE_NAME, sqliteFile } from './sqliteFile';

async function rawDatabaseFiles() {
  return [DATABASE_NAME, `${DATABASE_NAME}-wal`]
    .map((name) => new FileSystem.File(`file://${Sqlite.defaultDatabaseDirectory}`, name))
    .filter((file) => file.exists)
    .map((file) => file.uri);
}

export function systemServices() {
  const lifecycle = appLifecycle(AppState);
  const { measurementSystem } = Localization.getLocales()[0];
  const platform = Platform.OS === 'ios' ? 'iOS' : 'Android API';

  return {
    databaseFile: sqliteFile(Sqlite, rawDatabaseFiles),
    settingsStore: createMMKV({ id: 'settings' }),
    cellStore: createMMKV({ id: 'cells' }),
    files: appFiles(FileSystem),
    clock: deviceClock(Localization, lifecycle),
    lifecycle,
    network: deviceNetwork(Network, lifecycle),
    system: {
      description: `${Constants.expoConfig?.version} on ${platform} ${Platform.Version}`,
      usesMiles: measurementSystem === 'us' || measurementSystem === 'uk',
      randomUuid: randomUUID,
      openSettings: () => Linking.openSettings(),
      openUrl: (url) => Linking.openURL(url),
    },
    haptics: {
      tap: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
      success() {
        // iOS plays haptics only in the foreground, but still vibrates in a pocket.
        if (!lifecycle.foreground.get()) return Vibration.vibrate();
        void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      },
    },
  } satisfies Partial<Services>;
}
