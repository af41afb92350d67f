import type { Live } from '../live/live';

export interface Clock {
  now(): number;
  /** The device's IANA time zone, which changes with travel. */
  timeZone(): string;
  /** Calls back once `now` has advanced by the delay. Returns a function that cancels it. */
  after(delayMs: number, callback: () => void): () => void;
}

export interface Lifecycle {
  /** False from the start where the system launched the app in the background. */
  foreground: Live<boolean>;
}

export interface Network {
  online: Live<boolean>;
}

export interface Haptics {
  tap(): void;
  success(): void;
}

export interface System {
  /** For the support mail, such as "1.0.0 on iOS 26.1". */
  description: string;
  usesMiles: boolean;
  randomUuid(): string;
  /** Opens the app's page in the system's settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export type Permission = 'undetermined' | 'granted' | 'denied';
