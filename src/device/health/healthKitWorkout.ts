import type { WorkoutProxyTyped, WorkoutRouteLocation } from '@kingstinct/react-native-healthkit';
import { z } from 'zod';
import type { Fix, TimeRange } from '../../geo/route';
import type { OutgoingWorkout, Workout } from '../../services/healthStore';
import { healthWeather } from '../../services/healthWeather';
import { withoutGaps } from '../../time/ranges';

const EVENT = { pause: 1, resume: 2 };

const pausesSchema = z.array(z.object({ startedAt: z.number(), endedAt: z.number() }));

/** The library can't write pause events, so the app's own workouts carry theirs as metadata. */
export function metadataFor({ walkId, stretches }: OutgoingWorkout, whole: TimeRange) {
  return {
    HKExternalUUID: walkId,
    HKIndoorWorkout: false,
    WalkSteps: stretches.reduce((sum, { steps }) => sum + steps, 0),
    WalkPauses: JSON.stringify(withoutGaps([whole], stretches)),
  };
}

function pausesOf({ events = [], endDate }: WorkoutProxyTyped): TimeRange[] {
  const timesOf = (type: number) =>
    events.filter((event) => event.type === type).map(({ startDate }) => startDate.getTime());
  const resumes = timesOf(EVENT.resume);
  return timesOf(EVENT.pause).map((startedAt) => ({
    startedAt,
    endedAt: Math.min(endDate.getTime(), ...resumes.filter((t) => t >= startedAt)),
  }));
}

/** Apps that copy routes in from elsewhere state no accuracy, as 0 or -1. */
const fixOf = (location: WorkoutRouteLocation): Fix => ({
  t: location.date.getTime(),
  lat: location.latitude,
  lon: location.longitude,
  accuracyM: location.horizontalAccuracy > 0 ? location.horizontalAccuracy : null,
  altitudeM: location.verticalAccuracy >= 0 ? location.altitude : null,
});

export function workoutFrom(proxy: WorkoutProxyTyped, ownBundleId: string): Workout {
  // Each read of a proxy's property crosses into Swift and serialises it afresh.
  const { metadata } = proxy;
  const temperature = metadata.HKWeatherTemperature;
  // Other apps set an external UUID too.
  const walkId =
    proxy.sourceRevision.source.bundleIdentifier === ownBundleId && metadata.HKExternalUUID;
  return {
    id: proxy.uuid,
    startedAt: proxy.startDate.getTime(),
    endedAt: proxy.endDate.getTime(),
    own: walkId ? { walkId, steps: Number(metadata.WalkSteps ?? 0) } : null,
    pauses: walkId
      ? pausesSchema.parse(JSON.parse(String(metadata.WalkPauses ?? '[]')))
      : pausesOf(proxy),
    weather:
      temperature?.unit === 'degC'
        ? healthWeather(temperature.quantity, metadata.HKWeatherCondition)
        : null,
    fixes: async () =>
      (await proxy.getWorkoutRoutes())
        .flatMap(({ locations }) => locations.map(fixOf))
        .sort((a, b) => a.t - b.t),
  };
}
