import type { Signal } from '../live/signal';

export interface CloudEntry {
  key: string;
  size: number;
  /** A write lands on the phone first. `no-room` means that the account's storage is full. */
  upload: 'done' | 'waiting' | 'no-room';
}

/** A key-value store in the user's private cloud. Other devices' keys show late, in any order. */
export interface CloudStore {
  /** Tells one account from another, and says nothing else about it. Null when signed out. */
  account(): Promise<string | null>;
  /** Every key, whether or not its value has been downloaded. */
  list(): Promise<CloudEntry[]>;
  /** Downloads the value if need be. Rejects if it can't be had now. */
  read(key: string): Promise<Uint8Array>;
  write(key: string, bytes: Uint8Array): Promise<void>;
  remove(key: string): Promise<void>;
  /** The account, or what `list` gives, may have changed. */
  changed: Signal<void>;
}
