import type { LatLon } from '../geo/coordinates';

export const CONDITIONS = ['clear', 'cloudy', 'rain', 'snow', 'fog', 'wind', 'other'] as const;

export interface WeatherReading {
  tempC: number;
  condition: (typeof CONDITIONS)[number];
  precipMm: number;
}

export interface WeatherProvider {
  /** Null if this provider can never tell. Rejects if it can't tell now. */
  weatherAt(point: LatLon, t: number): Promise<WeatherReading | null>;
}
