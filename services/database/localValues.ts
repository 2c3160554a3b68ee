import type {z} from 'zod';

import type {Database} from './database';
import {readFact, writeFact} from './facts';

/**
 * JSON that stays on this phone, such as stopwatches and a half-filled form.
 * A value whose key contains a user's id is erased with that account.
 */
export interface LocalValues {
  /** Null when there is none, or when it does not fit the schema. */
  get<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null>;
  set(key: string, value: unknown): Promise<void>;
}

export function createLocalValues(db: Database): LocalValues {
  return {
    async get(key, schema) {
      const stored = await db.read(sql => readFact(sql, `local:${key}`));
      return schema.safeParse(stored).data ?? null;
    },
    set: (key, value) => db.write(tx => writeFact(tx, `local:${key}`, value)),
  };
}
