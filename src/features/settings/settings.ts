import { z } from 'zod';
import type { Database } from '../../db/database';
import type { Ledger } from '../../db/ledger';
import { createLive } from '../../live/live';
import type { KeyValueStore } from '../../services/keyValueStore';
import type { System } from '../../services/system';
import type { Eraser } from './eraser';

const KEY = 'settings';

/** The user's choices, which follow them to other devices. */
export const preferenceSchemas = {
  units: z.enum(['km', 'mi']),
  stepGoal: z.int().min(500).max(100_000),
  maxHr: z.int().min(100).max(230),
};

export type Preferences = z.infer<z.ZodObject<typeof preferenceSchemas>>;
export type Units = Preferences['units'];

/** What is true of this phone alone. */
interface DeviceSettings {
  supportId: string;
  onboarded: boolean;
  syncEnabled: boolean;
  /** Whether reading was asked for: iOS never says whether it was granted. */
  healthRead: boolean;
  healthWrite: boolean;
  importDoneAt: number | null;
}

export type SettingValues = Preferences & DeviceSettings;
export type Settings = ReturnType<typeof createSettings>;

interface Deps {
  settingsStore: KeyValueStore;
  system: System;
  db: Database;
  ledger: Ledger;
  eraser: Eraser;
}

export function createSettings({ settingsStore, system, db, ledger, eraser }: Deps) {
  const defaults: Preferences = {
    units: system.usesMiles ? 'mi' : 'km',
    stepGoal: 8000,
    maxHr: 190,
  };
  const stored = settingsStore.getString(KEY);
  const values = createLive<SettingValues>({
    ...defaults,
    supportId: system.randomUuid(),
    onboarded: false,
    syncEnabled: false,
    healthRead: false,
    healthWrite: false,
    importDoneAt: null,
    ...(JSON.parse(stored ?? '{}') as Partial<SettingValues>),
  });

  function save(patch: Partial<SettingValues>) {
    const next = { ...values.get(), ...patch };
    settingsStore.set(KEY, JSON.stringify(next));
    values.set(next);
  }

  // The support ID must be the same at the next launch.
  if (!stored) save({});

  for (const name of Object.keys(preferenceSchemas) as (keyof Preferences)[]) {
    ledger.register<Preferences[typeof name]>({
      name,
      schema: preferenceSchemas[name],
      read: async () => ({ value: values.get()[name] }),
      write: async (_tx, _id, body) => save({ [name]: body?.value ?? defaults[name] }),
    });
  }
  eraser.register({ forget: () => save({ ...defaults, importDoneAt: null }) });

  return {
    get: values.get,
    subscribe: values.subscribe,
    update: (patch: Partial<DeviceSettings>) => save(patch),
    prefer: <Name extends keyof Preferences>(name: Name, value: Preferences[Name]) =>
      db.transaction(async (tx) => {
        const chosen = preferenceSchemas[name].parse(value);
        await ledger.edited(tx, name, 'preference');
        // In this order, a kill in between can't leave a change that never syncs.
        tx.afterCommit(() => save({ [name]: chosen }));
      }),
  };
}
