import type { Fix } from '../../src/geo/route';
import { createSignal } from '../../src/live/signal';
import type { LocationAccess, LocationSource } from '../../src/services/location';
import { createGpsNoise } from './gpsNoise';
import { remembered, type Body, type World } from './world';

const BEST_ACCURACY_M = 4;
const APPROXIMATE = { gridDeg: 0.02, accuracyM: 3000 };

export function locationStandIn({ body, clock, foreground, memory }: World) {
  const permission = remembered<LocationAccess>(memory, 'location.permission', 'undetermined');
  const answer = remembered<LocationAccess>(memory, 'location.answer', 'granted');
  const noiseM = remembered(memory, 'location.noiseM', 0);
  const updating = remembered(memory, 'location.updating', false);
  const addNoise = createGpsNoise(clock.now() % 2 ** 31);
  const watched = createSignal<Fix>();
  let receive: ((fixes: readonly Fix[]) => Promise<void>) | undefined;

  const allowed = () => ['granted', 'approximate'].includes(permission.get());

  function measure(truth: Body): Fix {
    const { t } = truth;
    if (permission.get() === 'approximate') {
      const { gridDeg, accuracyM } = APPROXIMATE;
      const snap = (degrees: number) => Math.round(degrees / gridDeg) * gridDeg;
      return { t, lat: snap(truth.lat), lon: snap(truth.lon), accuracyM, altitudeM: null };
    }
    const accuracyM = Math.max(BEST_ACCURACY_M, noiseM.get());
    return { t, ...addNoise(truth, noiseM.get()), accuracyM, altitudeM: 20 };
  }

  /** Hands a batch to the recorder as it is, for fixes that no body would cause. */
  async function deliver(fixes: readonly Fix[]) {
    if (updating.get() && allowed()) await receive?.(fixes);
  }

  body.subscribe((truth) => {
    if (!allowed()) return;
    const fix = measure(truth);
    if (foreground.get()) watched.emit(fix);
    void deliver([fix]);
  });

  const source: LocationSource = {
    access: async () => permission.get(),
    async requestAccess() {
      if (permission.get() === 'undetermined') permission.set(answer.get());
      return permission.get();
    },
    requestAlways: async () => undefined,
    watch(listener) {
      if (allowed()) listener(measure({ ...body.get(), t: clock.now() }));
      return watched.subscribe(listener);
    },
    deliverTo(receiver) {
      receive = receiver;
    },
    async startUpdates() {
      if (!allowed()) throw new Error('Location access is not granted.');
      if (!foreground.get() && !updating.get())
        throw new Error('Location updates cannot start in the background.');
      updating.set(true);
    },
    stopUpdates: async () => updating.set(false),
  };

  // `answer` is what the simulated user taps in the system's prompt.
  return { ...source, permission, answer, noiseM, updating, deliver };
}
