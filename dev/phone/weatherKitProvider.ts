import type { WeatherProvider, WeatherReading } from '../../src/services/weatherProvider';
import { HOUR_MS } from '../../src/time/localDate';

/** The functions of `modules/weather-kit`. */
export interface WeatherKit {
  hours(
    lat: number,
    lon: number,
    fromMs: number,
    toMs: number,
  ): Promise<{ startMs: number; tempC: number; condition: string; precipMm: number }[]>;
  attribution(): Promise<{ legalUrl: string; light: string; dark: string }>;
}

const CREDIT = {
  name: 'Apple Weather',
  legalUrl: 'https://weatherkit.apple.com/legal-attribution.html',
};

/** Matched against the names of `WeatherCondition`'s cases, such as `sunFlurries`. */
const CONDITION_NAMES: [WeatherReading['condition'], RegExp][] = [
  ['snow', /snow|flurries|blizzard|sleet|wintry/i],
  ['rain', /rain|drizzle|showers|storm/i],
  ['fog', /foggy|haze/i],
  ['wind', /windy|breezy/i],
  ['cloudy', /cloudy/i],
  ['clear', /clear/i],
];

/** `kit` is null in a build without the module, where the weather is unavailable. */
export function weatherKitProvider(kit: WeatherKit | null): WeatherProvider {
  if (!kit) return { weatherAt: async () => null };
  return {
    async weatherAt({ lat, lon }, t) {
      // In India and elsewhere, local hours don't start on the hour of UTC.
      const hours = await kit.hours(lat, lon, t - HOUR_MS, t + HOUR_MS);
      const hour = hours.find(({ startMs }) => t < startMs + HOUR_MS);
      if (!hour) throw new Error('WeatherKit has no data for that hour yet.');
      const condition = CONDITION_NAMES.find(([, names]) => names.test(hour.condition))?.[0];
      return { tempC: hour.tempC, precipMm: hour.precipMm, condition: condition ?? 'other' };
    },
    // The credit is owed offline too.
    credit: () =>
      kit.attribution().then(
        ({ legalUrl, ...markUrls }) => ({ ...CREDIT, legalUrl, markUrls }),
        () => CREDIT,
      ),
  };
}
