import {Mutex} from 'async-mutex';

import type {Changes} from '../changes';
import type {SqlDriver} from '../ports';
import {Refusal, refusalOf} from '../refusal';
import {Sql, Transaction} from './sql';

export type Transact = <Result>(
  work: (tx: Transaction) => Promise<Result>,
) => Promise<Result>;

/** SQLite's own words, and the browser's for a full quota. */
const DISK_FULL = /disk is full|SQLITE_FULL|quota/i;

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  const isFull = DISK_FULL.test(String(error));
  return refusalOf({code: isFull ? 'storage_full' : 'storage_failed'}, error);
}

/**
 * The one connection, used in turns. Statements that overlap on a connection share its
 * transaction, so a sync's rollback could otherwise undo a user's save.
 */
export class Database {
  private readonly turns = new Mutex();
  private readonly driver: SqlDriver;
  private readonly changes: Changes;

  constructor(driver: SqlDriver, changes: Changes) {
    this.driver = driver;
    this.changes = changes;
  }

  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.inOneTurn(work);
  }

  /** Resolves only after the commit. Rejects with a `Refusal`, having changed nothing. */
  readonly write: Transact = work =>
    this.inOneTurn((_sql, transact) => transact(work));

  /**
   * For what the server can send again. The commit does not wait for the disk, so a flat battery may
   * undo it, whole and only together with everything after it. The next `write` makes it last.
   */
  readonly writeDownloaded: Transact = work =>
    this.inOneTurn(() => this.transact(work, 'NORMAL'));

  /** For several transactions, or statements outside of one, with nothing in between. */
  inOneTurn<Result>(
    work: (sql: Sql, transact: Transact) => Promise<Result>,
  ): Promise<Result> {
    return this.turns.runExclusive(() =>
      work(new Sql(this.driver), this.transact),
    );
  }

  close(): Promise<void> {
    return this.turns.runExclusive(() => this.driver.close());
  }

  /** FULL, because "Saved" must outlast a flat battery. */
  private readonly transact = async <Result>(
    work: (tx: Transaction) => Promise<Result>,
    synchronous: 'FULL' | 'NORMAL' = 'FULL',
  ): Promise<Result> => {
    const tx = new Transaction(this.driver);
    let result;
    try {
      await tx.exec(`PRAGMA synchronous = ${synchronous}; BEGIN IMMEDIATE`);
      result = await work(tx);
      await tx.exec('COMMIT');
    } catch (error) {
      // On a full disk SQLite may already have rolled back, and then refuses to again.
      await tx.exec('ROLLBACK').catch(() => undefined);
      throw asRefusal(error);
    }
    if (tx.change) {
      this.changes.announce(tx.change);
    }
    return result;
  };
}
