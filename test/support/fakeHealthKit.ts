const OWN = { bundleIdentifier: 'app.walk-tracking-map' };
export const TYPES = {
  workout: 'HKWorkoutTypeIdentifier',
  route: 'HKWorkoutRouteTypeIdentifier',
  steps: 'HKQuantityTypeIdentifierStepCount',
  heartRate: 'HKQuantityTypeIdentifierHeartRate',
};

const healthError = (code, text) =>
  new Error(`Error Domain=com.apple.healthkit Code=${code} "${text}"`);

function matches(object, filter) {
  const { date, metadata, sources, uuids, workout, workoutActivityType, OR, NOT } = filter;
  return [
    !date?.startDate ||
      (date.strictStartDate ? object.startDate : object.endDate) >= date.startDate,
    !date?.endDate || object.startDate < date.endDate,
    !metadata || object.metadata[metadata.withMetadataKey] === metadata.value,
    !sources || sources.includes(object.sourceRevision.source),
    !uuids || uuids.includes(object.uuid),
    !workout || object.workoutUuid === workout.uuid,
    !workoutActivityType || object.workoutActivityType === workoutActivityType,
    !OR || OR.some((part) => matches(object, part)),
    !NOT || !NOT.every((part) => matches(object, part)),
  ].every(Boolean);
}

/** Follows the Swift source of @kingstinct/react-native-healthkit 16.2, over a list of objects. */
export function fakeHealthKit() {
  const state = {
    objects: [],
    locked: false,
    readable: true,
    asked: false,
    refused: [],
    failing: null,
  };
  const stored = (type, filter = {}) =>
    state.objects.filter(
      (object) => object.type === type && !object.deleted && matches(object, filter),
    );

  function visible(objects) {
    if (!state.asked) throw healthError(5, 'Authorization not determined');
    if (state.locked) throw healthError(6, 'Protected health data is inaccessible');
    return objects.filter((object) => state.readable || object.sourceRevision.source === OWN);
  }

  function add(type, fields, source = { bundleIdentifier: 'com.apple.health' }) {
    const object = { type, uuid: crypto.randomUUID(), metadata: {}, sourceRevision: { source } };
    if (type === TYPES.workout)
      Object.assign(object, {
        workoutActivityType: 52,
        getWorkoutRoutes: async () => visible(stored(TYPES.route, { workout: object })),
        saveWorkoutRoute: async (locations) =>
          !!write(TYPES.route, { locations, workoutUuid: object.uuid }),
      });
    state.objects.push(Object.assign(object, fields));
    return object;
  }

  function write(type, fields) {
    if (state.refused.includes(type)) throw healthError(4, 'Not authorized');
    if (state.failing === type) throw new Error('The connection to healthd was interrupted');
    return add(type, fields, OWN);
  }

  const kit = {
    currentAppSource: () => OWN,
    isProtectedDataAvailableAsync: async () => !state.locked,
    authorizationStatusFor: (type) => (!state.asked ? 0 : state.refused.includes(type) ? 1 : 2),
    requestAuthorization: async () => (state.asked = true),
    queryWorkoutSamples: async ({ filter }) => visible(stored(TYPES.workout, filter)),
    queryQuantitySamples: async (type, { filter }) => visible(stored(type, filter)),
    async queryWorkoutSamplesWithAnchor({ anchor = '0', limit, filter }) {
      const page = visible(state.objects.slice(Number(anchor)))
        .filter((object) => object.type === TYPES.workout && matches(object, filter))
        .slice(0, limit > 0 ? limit : undefined);
      return {
        workouts: page.filter(({ deleted }) => !deleted),
        deletedSamples: page.filter(({ deleted }) => deleted),
        newAnchor: String(state.objects.indexOf(page.at(-1)) + 1 || state.objects.length),
      };
    },
    async queryStatisticsForQuantity(type, _statistics, { filter, unit }) {
      const samples = visible(stored(type, filter));
      const quantity = samples.reduce((sum, sample) => sum + sample.quantity, 0);
      return samples.length > 0 ? { sumQuantity: { unit, quantity } } : {};
    },
    queryStatisticsCollectionForQuantity: async (
      type,
      _statistics,
      _anchor,
      _interval,
      { filter },
    ) =>
      visible(stored(type, filter))
        .flatMap((sample) => sample.minutes ?? sample)
        .map(({ startDate, quantity }) => ({ startDate, averageQuantity: { quantity } })),
    async saveWorkoutSample(workoutActivityType, quantities, startDate, endDate, totals, metadata) {
      const workout = write(TYPES.workout, {
        workoutActivityType,
        startDate,
        endDate,
        totals,
        metadata,
      });
      for (const sample of quantities)
        write(sample.quantityType, { ...sample, metadata, workoutUuid: workout.uuid });
      return workout;
    },
    async deleteObjects(type, filter) {
      if (state.refused.includes(type)) throw healthError(4, 'Not authorized');
      const own = stored(type, { ...filter, sources: [OWN] });
      if (own.length === 0) throw healthError(11, 'No data available for the specified predicate.');
      for (const object of own) object.deleted = true;
      return own.length;
    },
  };

  return { kit, state, add, stored };
}
