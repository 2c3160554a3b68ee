import type {RawBuilder} from 'kysely';

import type {Db} from './tables';

/** An aggregate that gives all rows as the text of one JSON array of arrays, or null for no rows. */
export type JsonRows = (
  columns: RawBuilder<unknown>,
) => RawBuilder<string | null>;

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  reader: Db;
  writer: Db;
  jsonRows: JsonRows;
  /** Keeps other processes out until this transaction ends, even before any table exists. */
  lockSchema(db: Db): Promise<void>;
}
