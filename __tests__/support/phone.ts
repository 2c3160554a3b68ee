import {randomUUID} from 'node:crypto';

import type {Ports} from '../../services/ports';
import {overSockets} from './phoneNetwork';
import {type NodeDriver, openDriver} from './sqliteDriver';

export function createSwitch(initial: boolean) {
  const listeners = new Set<(value: boolean) => void>();
  const control = {
    value: initial,
    set(value: boolean) {
      control.value = value;
      listeners.forEach(listener => listener(value));
    },
    watch(listener: (value: boolean) => void) {
      listeners.add(listener);
      listener(control.value);
      return () => void listeners.delete(listener);
    },
  };
  return control;
}

/** A phone's hardware: what outlasts a restart of the app. */
export function createDevice(overrides: Partial<Ports> & {file?: string} = {}) {
  const values = new Map<string, string>();
  let secret: string | null = null;
  return {
    keyValues: {
      getItem: async (key: string) => values.get(key) ?? null,
      setItem: async (key: string, value: string) =>
        void values.set(key, value),
    },
    secrets: {
      read: async () => secret,
      write: async (value: string) => void (secret = value),
      clear: async () => void (secret = null),
    },
    serverUrl: 'http://127.0.0.1',
    network: overSockets,
    build: {platform: 'ios', appVersion: '1.0.0'} as Ports['build'],
    now: Date.now,
    newId: (): string => randomUUID(),
    random: Math.random,
    ...overrides,
    driver: (overrides.driver as NodeDriver) ?? openDriver(overrides.file),
    online: createSwitch(true),
    foreground: createSwitch(true),
  };
}
export type Device = ReturnType<typeof createDevice>;
