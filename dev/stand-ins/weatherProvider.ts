import type { LatLon } from '../../src/geo/coordinates';
import { createLive } from '../../src/live/live';
import type { WeatherProvider, WeatherReading } from '../../src/services/weatherProvider';
import { remembered, type World } from './world';

export type Sky = WeatherReading['condition'] | 'unavailable' | 'failing';

const TEMPS_C = { clear: 18, cloudy: 13, rain: 9, snow: -3, fog: 5, wind: 11, other: 12 };
const PRECIP_MM: Partial<Record<Sky, number>> = { rain: 2.4, snow: 1.1 };

export function weatherProviderStandIn({ memory, online }: World) {
  const condition = remembered<Sky>(memory, 'weather.condition', 'clear');
  const lastRequest = createLive<(LatLon & { t: number }) | null>(null);

  const provider: WeatherProvider = {
    async weatherAt(point, t) {
      lastRequest.set({ ...point, t });
      const sky = condition.get();
      if (!online.get() || sky === 'failing')
        throw new Error('The weather service did not answer.');
      if (sky === 'unavailable') return null;
      return { condition: sky, tempC: TEMPS_C[sky], precipMm: PRECIP_MM[sky] ?? 0 };
    },
  };

  return { ...provider, condition, lastRequest };
}
