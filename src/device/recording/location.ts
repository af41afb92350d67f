import type * as ExpoLocation from 'expo-location';
import type * as ExpoTaskManager from 'expo-task-manager';
import type { Fix } from '../../geo/route';
import type { LocationAccess, LocationSource } from '../../services/location';
import { lateSubscription } from '../lateSubscription';

/** The system remembers the task by this name across updates of the app. */
const TASK = 'record-walk';

type Library = Pick<
  typeof ExpoLocation,
  | 'Accuracy'
  | 'ActivityType'
  | 'hasServicesEnabledAsync'
  | 'getForegroundPermissionsAsync'
  | 'requestForegroundPermissionsAsync'
  | 'requestBackgroundPermissionsAsync'
  | 'watchPositionAsync'
  | 'startLocationUpdatesAsync'
  | 'hasStartedLocationUpdatesAsync'
  | 'stopLocationUpdatesAsync'
>;

function toFix({ timestamp, coords }: ExpoLocation.LocationObject): Fix {
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    altitudeM: (coords.altitudeAccuracy ?? 0) < 0 ? null : coords.altitude,
  };
}

/** Core Location marks a position that it doesn't have with a negative accuracy. */
const isValid = ({ coords }: ExpoLocation.LocationObject) => (coords.accuracy ?? 0) >= 0;

export function deviceLocation(
  library: Library,
  tasks: Pick<typeof ExpoTaskManager, 'defineTask'>,
  os: string,
): LocationSource {
  async function accessFrom(
    answer: ExpoLocation.LocationPermissionResponse,
  ): Promise<LocationAccess> {
    // With the system-wide switch off, iOS reports every app as denied.
    if (!(await library.hasServicesEnabledAsync())) return 'off';
    if (!answer.granted) return answer.status === 'undetermined' ? 'undetermined' : 'denied';
    const rough = answer.ios?.accuracy === 'reduced' || answer.android?.accuracy === 'coarse';
    return rough ? 'approximate' : 'granted';
  }

  return {
    access: async () => accessFrom(await library.getForegroundPermissionsAsync()),
    requestAccess: async () => accessFrom(await library.requestForegroundPermissionsAsync()),
    async requestAlways() {
      // Android records through a foreground service, and the app declares no background access.
      if (os === 'ios') await library.requestBackgroundPermissionsAsync();
    },
    watch(listener) {
      const options = { accuracy: library.Accuracy.High, distanceInterval: 2, timeInterval: 1000 };
      return lateSubscription<ExpoLocation.LocationObject>(
        (report) => library.watchPositionAsync(options, report),
        (location) => isValid(location) && listener(toFix(location)),
      );
    },
    deliverTo(receive) {
      tasks.defineTask<{ locations?: ExpoLocation.LocationObject[] } | null>(
        TASK,
        async ({ data }) => {
          // An error comes without data, and the system keeps trying, so the walk goes on.
          if (data?.locations) await receive(data.locations.filter(isValid).map(toFix));
        },
      );
    },
    startUpdates: () =>
      library.startLocationUpdatesAsync(TASK, {
        // At any lower accuracy Android may ignore the intervals and report only every 25 m or more.
        accuracy: library.Accuracy.BestForNavigation,
        distanceInterval: 0,
        timeInterval: 1000,
        activityType: library.ActivityType.Fitness,
        // Documented as the default, but the native default is true, and a pause never ends by itself.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: 'Recording your walk',
          notificationBody: 'Tap to pause or finish.',
        },
      }),
    async stopUpdates() {
      // Stopping a task that isn't running throws.
      if (await library.hasStartedLocationUpdatesAsync(TASK))
        await library.stopLocationUpdatesAsync(TASK);
    },
  };
}
