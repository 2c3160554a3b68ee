import {setTimeout as pause} from 'node:timers/promises';

import {addCredit} from '../database/site';
import type {Store} from '../database/store';
import {convertRow, type FileRow, type ReadOptions} from '../files/rows';

const ROWS_PER_COMMIT = 1000;
/** Long enough for a running server, which polls for the write lock, to take its turn. */
const PAUSE_MS = 5;

export interface Summary {
  added: number;
  updated: number;
  present: number;
  skipped: number;
}

export type Saved = Pick<Summary, 'added' | 'updated'>;

export interface ImportOptions extends ReadOptions {
  credit?: string;
  /** Counts as usual, and writes nothing. */
  dryRun?: boolean;
  onSkip?: (place: string, cause: string) => void;
}

export type Importer = (
  store: Store,
  path: string,
  options?: ImportOptions,
) => Promise<Summary>;

interface Steps<Value, Item> {
  rows: AsyncIterable<FileRow<Value>>;
  /** Throws a `RowProblem` to skip the row. */
  prepare: (value: Value) => Item;
  save: (items: Item[]) => Promise<Saved>;
}

/** Saves in short transactions. After a fault half-way, running it again adds just the rest. */
export async function runImport<Value, Item>(
  store: Store,
  {credit, dryRun, onSkip}: ImportOptions,
  {rows, prepare, save}: Steps<Value, Item>,
): Promise<Summary> {
  const summary = {added: 0, updated: 0, present: 0, skipped: 0};
  const batch: Item[] = [];
  let owedCredit = dryRun ? undefined : credit;

  async function saveBatch(): Promise<void> {
    // The credit goes first, so that no row is ever served without it.
    const text = owedCredit;
    if (text) {
      await store.write(db => addCredit(db, text));
      owedCredit = undefined;
    }
    const items = batch.splice(0);
    const {added, updated} = await save(items);
    summary.added += added;
    summary.updated += updated;
    summary.present += items.length - added - updated;
  }

  try {
    for await (const fileRow of rows) {
      const row = convertRow(fileRow, prepare);
      if ('problem' in row) {
        summary.skipped += 1;
        onSkip?.(row.place, row.problem);
      } else if (batch.push(row.value) === ROWS_PER_COMMIT) {
        await saveBatch();
        await pause(PAUSE_MS);
      }
    }
    if (batch.length > 0) {
      await saveBatch();
    }
  } catch (cause) {
    const saved = summary.added + summary.updated;
    if (dryRun || saved === 0 || !(cause instanceof Error)) {
      throw cause;
    }
    throw new Error(
      `${cause.message} The import stopped after saving ${saved} rows. They stay, and another run will not add them twice.`,
      {cause},
    );
  }
  return summary;
}
