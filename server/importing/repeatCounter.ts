import Database from 'better-sqlite3';

export interface RepeatCounter {
  /** How often the key has been counted, this time included. */
  count(key: string): number;
  close(): void;
}

/** Counts in a temporary database that spills to disk, so that memory does not grow with the file. */
export function openRepeatCounter(): RepeatCounter {
  const database = new Database('');
  database.exec(`
    pragma journal_mode = OFF;
    pragma cache_size = -4000;
    create table seen (key text primary key, count integer) without rowid;
    begin`);
  const bump = database
    .prepare<[string], number>(
      'insert into seen values (?, 1) on conflict do update set count = count + 1 returning count',
    )
    .pluck();
  return {count: key => Number(bump.get(key)), close: () => database.close()};
}
