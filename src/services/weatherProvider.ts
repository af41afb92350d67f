import type { LatLon } from '../geo/coordinates';

export const CONDITIONS = ['clear', 'cloudy', 'rain', 'snow', 'fog', 'wind', 'other'] as const;

export interface WeatherReading {
  tempC: number;
  condition: (typeof CONDITIONS)[number];
  precipMm: number;
}

/** What a provider's terms require beside its data. */
interface WeatherCredit {
  name: string;
  legalUrl: string;
  /** Missing while they can't be fetched, when the name is shown instead. */
  markUrls?: { light: string; dark: string };
}

export interface WeatherProvider {
  credit?(): Promise<WeatherCredit>;
  /** Null if this provider can never tell. Rejects if it can't tell now. */
  weatherAt(point: LatLon, t: number): Promise<WeatherReading | null>;
}
