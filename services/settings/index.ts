import {Mutex} from 'async-mutex';
import {createStore, type StoreApi} from 'zustand/vanilla';

import {type Settings, settingsSchema} from '../../models/settings';
import type {KeyValueStore} from '../ports';

export const SETTINGS_KEY = 'settings';

export interface SettingsService {
  store: StoreApi<Settings>;
  /** Takes effect at once. The promise tells whether it also reached the disk. */
  update(patch: Partial<Settings>): Promise<void>;
}

async function readSettings(keyValues: KeyValueStore): Promise<Settings> {
  try {
    const stored = await keyValues.getItem(SETTINGS_KEY);
    return settingsSchema.parse(JSON.parse(stored ?? '{}'));
  } catch {
    // What was lost may have held an opt-out.
    return settingsSchema.parse({analyticsOn: false, crashOn: false});
  }
}

export async function loadSettings(
  keyValues: KeyValueStore,
): Promise<SettingsService> {
  const initial = await readSettings(keyValues);
  const store = createStore<Settings>(() => initial);
  const writing = new Mutex();
  return {
    store,
    update(patch) {
      store.setState(patch);
      return writing.runExclusive(() =>
        keyValues.setItem(SETTINGS_KEY, JSON.stringify(store.getState())),
      );
    },
  };
}
