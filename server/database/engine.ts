import type {Db} from './tables';

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  reader: Db;
  writer: Db;
  /** Keeps other processes out until this transaction ends, even before any table exists. */
  lockSchema(db: Db): Promise<void>;
}
