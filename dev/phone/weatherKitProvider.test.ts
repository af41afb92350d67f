import { expect, test } from 'vitest';
import { HOUR_MS } from '../../src/time/localDate';
import { weatherKitProvider } from './weatherKitProvider';

const DELHI = { lat: 28.61, lon: 77.21 };
const hour = (hours, condition) => ({
  startMs: hours * HOUR_MS,
  tempC: hours,
  condition,
  precipMm: 0,
});
const answering = (hours) =>
  weatherKitProvider({
    hours: async () => hours,
    attribution: () => Promise.reject(new Error('Offline')),
  });

test('takes the local hour that holds the moment', async () => {
  const provider = answering([hour(8.5, 'clear'), hour(9.5, 'drizzle'), hour(10.5, 'cloudy')]);
  expect(await provider.weatherAt(DELHI, 10 * HOUR_MS)).toEqual({
    tempC: 9.5,
    condition: 'rain',
    precipMm: 0,
  });
});

test.each(
  Object.entries({
    clear: 'clear mostlyClear',
    cloudy: 'cloudy mostlyCloudy partlyCloudy',
    rain: 'drizzle rain heavyRain sunShowers freezingRain freezingDrizzle thunderstorms strongStorms',
    snow: 'snow heavySnow flurries sunFlurries blizzard blowingSnow sleet wintryMix',
    fog: 'foggy haze',
    wind: 'windy breezy',
    other: 'hot frigid hail smoky blowingDust hurricane',
  }),
)('sorts WeatherKit’s conditions into %s', async (condition, names) => {
  for (const name of names.split(' '))
    expect(await answering([hour(0, name)]).weatherAt(DELHI, 0), name).toMatchObject({ condition });
});

test('an empty reply is worth a retry, and a missing module is not', async () => {
  await expect(answering([]).weatherAt(DELHI, 0)).rejects.toThrow('no data');
  expect(await weatherKitProvider(null).weatherAt(DELHI, 0)).toBeNull();
});

test('Apple is credited offline too', async () => {
  expect(await answering([]).credit()).toEqual({
    name: 'Apple Weather',
    legalUrl: expect.stringContaining('apple.com'),
  });
});
