import Sqlite from 'better-sqlite3';

import type {SqlDriver} from '../../services/ports';

export interface NodeDriver extends SqlDriver {
  raw: Sqlite.Database;
  /** Runs before each statement. A test throws here to fill the disk or to kill the app. */
  before: (sql: string) => void;
}

/** Real SQLite behind the interface that expo-sqlite has on the phone. A buffer is a serialised database. */
export function openDriver(source: string | Buffer = ':memory:'): NodeDriver {
  const raw = new Sqlite(source);
  const statements = new Map<string, Sqlite.Statement>();
  const prepared = (sql: string) => {
    driver.before(sql);
    const statement = statements.get(sql) ?? raw.prepare(sql);
    statements.set(sql, statement);
    return statement;
  };
  const driver: NodeDriver = {
    raw,
    before: () => undefined,
    async exec(sql) {
      driver.before(sql);
      raw.exec(sql);
    },
    run: async (sql, params) => prepared(sql).run(params).changes,
    all: async (sql, params) => prepared(sql).all(params) as never,
    close: async () => void raw.close(),
  };
  return driver;
}
