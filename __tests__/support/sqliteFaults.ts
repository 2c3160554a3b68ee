import type {NodeDriver} from './sqliteDriver';

/** SQLite's real "disk is full" error, from the first page that the file would grow by. */
export function fillDisk({raw}: NodeDriver) {
  raw.pragma(`max_page_count = ${raw.pragma('page_count', {simple: true})}`);
  return () => raw.pragma('max_page_count = 1000000');
}

/** From the first statement that matches, nothing more reaches the database. Returns how to power it up again. */
export function killAt(driver: NodeDriver, isFatal: (sql: string) => boolean) {
  let isDead = false;
  driver.before = sql => {
    isDead ||= isFatal(sql);
    if (isDead) {
      throw new Error('The app was killed');
    }
  };
  return () => {
    driver.before = () => undefined;
    if (driver.raw.inTransaction) {
      driver.raw.exec('ROLLBACK');
    }
    return isDead;
  };
}
