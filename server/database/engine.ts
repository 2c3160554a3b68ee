import type {RawBuilder} from 'kysely';

import type {Db} from './tables';

/** An aggregate that gives a column as the text of one JSON array, or null for no rows. */
export type JsonColumn = (
  column: RawBuilder<unknown>,
) => RawBuilder<string | null>;

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  reader: Db;
  writer: Db;
  jsonColumn: JsonColumn;
  /** Keeps other processes out until this transaction ends, even before any table exists. */
  lockSchema(db: Db): Promise<void>;
}
