import type { Transaction } from '../../db/database';

export interface HeartRateSample {
  t: number;
  bpm: number;
}

export interface HeartRate {
  /** Adds to a finished walk's series, by time, and updates its average and zones. */
  save(tx: Transaction, walkId: string, samples: readonly HeartRateSample[]): Promise<void>;
  series(walkId: string): Promise<HeartRateSample[]>;
}

export function createHeartRate(_deps: object) {
  return {} as HeartRate;
}
