import type { Transaction } from '../../db/database';
import type { Signal } from '../../live/signal';
import type { WeatherReading } from '../../services/weatherProvider';

/** The one writer of the `weather` table. Its topic is 'weather'. */
export interface Weather {
  /** For a reading that came with an imported walk. */
  save(tx: Transaction, walkId: string, reading: WeatherReading): Promise<void>;
  of(walkId: string): Promise<WeatherReading | null>;
  arrived: Signal<{ walkId: string; reading: WeatherReading }>;
}

export function createWeather(_deps: object) {
  return {} as Weather;
}
