import {Mutex} from 'async-mutex';
import {z} from 'zod';

import {type Crash, crashSchema} from '../../models/telemetry';
import type {KeyValueStore} from '../ports';

const KEY = 'unsentCrashes';
const storedSchema = z.array(crashSchema);

export interface CrashStore {
  read(): Promise<Crash[]>;
  change(next: (crashes: Crash[]) => Crash[]): Promise<void>;
}

/**
 * Crashes wait on disk, since the app may not live until the next signal. It never
 * throws: a failure while reporting one error would be reported as another.
 */
export function createCrashStore(keyValues: KeyValueStore): CrashStore {
  const access = new Mutex();

  async function load(): Promise<Crash[]> {
    try {
      return storedSchema.parse(
        JSON.parse((await keyValues.getItem(KEY)) ?? '[]'),
      );
    } catch {
      return [];
    }
  }

  return {
    read: () => access.runExclusive(load),
    change: next =>
      access
        .runExclusive(async () => {
          const crashes = z.encode(storedSchema, next(await load()));
          await keyValues.setItem(KEY, JSON.stringify(crashes));
        })
        .catch(() => undefined),
  };
}
