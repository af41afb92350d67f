import type * as ExpoNotifications from 'expo-notifications';
import type { Notifier } from '../../services/notifier';

const CHANNEL = 'reminders';

type Library = Pick<
  typeof ExpoNotifications,
  | 'AndroidImportance'
  | 'SchedulableTriggerInputTypes'
  | 'setNotificationHandler'
  | 'setNotificationChannelAsync'
  | 'getPermissionsAsync'
  | 'requestPermissionsAsync'
  | 'scheduleNotificationAsync'
  | 'cancelScheduledNotificationAsync'
  | 'dismissNotificationAsync'
>;

export function deviceNotifier(library: Library, os: string): Notifier {
  // Without a handler, a notification that comes while the app is on screen is dropped.
  library.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      // Android shows no prompt until the app has a channel.
      if (os === 'android') {
        const importance = library.AndroidImportance.HIGH;
        await library.setNotificationChannelAsync(CHANNEL, { name: 'Reminders', importance });
      }
      const { granted, canAskAgain } = await library.getPermissionsAsync();
      if (!granted && canAskAgain)
        await library.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async schedule({ id, title, body, at }) {
      await library.dismissNotificationAsync(id);
      await library.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { type: library.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
      });
    },
    async cancel(id) {
      await library.cancelScheduledNotificationAsync(id);
      await library.dismissNotificationAsync(id);
    },
  };
}
