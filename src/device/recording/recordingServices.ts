import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import type { Services } from '../../services/services';
import { deviceLocation } from './location';
import { deviceNotifier } from './notifier';

export function recordingServices(): Pick<Services, 'location' | 'notifier'> {
  return {
    location: deviceLocation(Location, TaskManager, Platform.OS),
    notifier: deviceNotifier(Notifications, Platform.OS),
  };
}
