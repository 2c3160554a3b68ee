import type {Change} from '../changes';
import type {SqlDriver, SqlValue} from '../ports';

/** Statements on the connection, for as long as the caller has its turn. */
export class Sql {
  private readonly driver: SqlDriver;

  constructor(driver: SqlDriver) {
    this.driver = driver;
  }

  exec(script: string): Promise<void> {
    return this.driver.exec(script);
  }

  run(statement: string, ...params: SqlValue[]): Promise<number> {
    return this.driver.run(statement, params);
  }

  all<Row>(query: string, ...params: SqlValue[]): Promise<Row[]> {
    return this.driver.all<Row>(query, params);
  }

  /** The first column of the first row. */
  async value<Value>(
    query: string,
    ...params: SqlValue[]
  ): Promise<Value | undefined> {
    const [row] = await this.all<Record<string, Value>>(query, ...params);
    return row && Object.values(row)[0];
  }

  /** The result of a `json_group_array` query. One string crosses to JavaScript far faster than many rows. */
  async list<Item>(query: string, ...params: SqlValue[]): Promise<Item[]> {
    return JSON.parse((await this.value<string>(query, ...params)) ?? '[]');
  }
}

export class Transaction extends Sql {
  /** What to announce after the commit. Null when no screen is affected. */
  change: Change | null = null;

  touch(geyserIds: Change['geyserIds'] = []): void {
    const before = this.change?.geyserIds ?? [];
    this.change = {
      geyserIds:
        before === 'all' || geyserIds === 'all'
          ? 'all'
          : [...new Set([...before, ...geyserIds])],
    };
  }
}
