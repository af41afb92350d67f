import { expect, test } from 'vitest';
import { createTestWalker, START_AT, straightRoute } from '../../../test/support/createTestWalker';
import { HOUR_MS, MINUTE_MS } from '../../time/localDate';
import { describeWeather } from './describeWeather';

const RAIN = { condition: 'rain', tempC: 9, precipMm: 2.4 };

async function walkOffline() {
  const w = await createTestWalker();
  w.standIns.weatherProvider.condition.set('rain');
  w.world.online.set(false);
  const { id } = await w.walk(straightRoute({ lengthM: 100 }));
  expect(await w.features.weather.status(id)).toBe('due');
  expect(w.features.weather.stalled.get()).toBe(true);
  return { w, id };
}

test('the provider is asked once, for the midpoint to about a kilometre', async () => {
  const w = await createTestWalker();
  const startedAt = START_AT - 2 * HOUR_MS;
  const path = [
    { lat: 53.5012, lon: 13.2634 },
    { lat: 53.5412, lon: 13.2634 },
  ];
  const walk = await w.importWalk(path, { startedAt });
  expect(w.standIns.weatherProvider.lastRequest.get()).toEqual({
    lat: 53.52,
    lon: 13.26,
    t: expect.closeTo((startedAt + walk.endedAt) / 2, -4.5),
  });
  expect(walk.weatherId).not.toBeNull();

  await w.relaunch();
  await w.features.walks.setCuts(walk.id, [{ startedAt, endedAt: startedAt + MINUTE_MS }]);
  await w.importWalk(undefined, { startedAt: START_AT - 50 * HOUR_MS });
  expect(w.standIns.weatherProvider.lastRequest.get()).toBeNull();
});

test('weather arrives on reconnecting, 47 hours and a relaunch later', async () => {
  const { w, id } = await walkOffline();
  await w.relaunch({ afterMs: 47 * HOUR_MS });
  const arrivals = [];
  w.features.weather.arrived.subscribe((arrival) => arrivals.push(arrival));
  w.world.online.set(true);
  await w.settle();
  expect(await w.features.weather.of(id)).toEqual(RAIN);
  expect(arrivals).toEqual([{ walkId: id, reading: RAIN }]);
});

test('after 48 hours the weather is unavailable for good', async () => {
  const { w, id } = await walkOffline();
  await w.relaunch({ afterMs: 48 * HOUR_MS });
  w.world.online.set(true);
  await w.settle();
  expect(await w.features.weather.status(id)).toBe('unavailable');
  expect(w.standIns.weatherProvider.lastRequest.get()).toBeNull();
});

test('a provider that fails on reconnecting is asked again within the minute', async () => {
  const { w, id } = await walkOffline();
  w.standIns.weatherProvider.condition.set('failing');
  w.world.online.set(true);
  await w.settle();
  expect(await w.features.weather.status(id)).toBe('due');

  w.standIns.weatherProvider.condition.set('rain');
  await w.wait(MINUTE_MS);
  expect(await w.features.weather.of(id)).toEqual(RAIN);
});

test('an answer for a walk that was deleted meanwhile is dropped', async () => {
  const weatherAt = () => w.features.walks.delete('gone').then(() => RAIN);
  const w = await createTestWalker({ services: () => ({ weatherProvider: { weatherAt } }) });
  await w.importWalk(undefined, { id: 'gone' });
  expect(await w.features.walks.get('gone')).toBeNull();
  expect(await w.features.weather.of('gone')).toBeNull();
});

test.each([undefined, { weatherAt: async () => null }])(
  'a build that can never tell says so at once',
  async (weatherProvider) => {
    const w = await createTestWalker({ services: () => ({ weatherProvider }) });
    expect(await w.features.weather.status((await w.importWalk()).id)).toBe('unavailable');
  },
);

test('weather is worded in the user’s units', () => {
  expect(describeWeather(RAIN, 'km')).toEqual({ temperature: '9°C', sky: 'Rain · 2.4 mm/h' });
  expect(describeWeather(RAIN, 'mi')).toEqual({
    temperature: '48°F',
    sky: 'Rain · 0.09 in/h',
  });
  expect(describeWeather({ tempC: -0.2, condition: 'fog', precipMm: 0.01 }, 'km')).toEqual({
    temperature: '0°C',
    sky: 'Fog',
  });
});
