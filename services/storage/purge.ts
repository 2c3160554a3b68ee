import {DAY, SECOND, type Span} from '../../models/time';
import {secondsOf} from '../database/columns';
import type {Transact} from '../database/database';
import {removeSpan} from '../database/entryStorage';
import {cutFromFact, readFact} from '../database/facts';
import {removeOrphanReactions} from '../database/reactions';
import type {Sql, Transaction} from '../database/sql';
import {Refusal} from '../refusal';

const LONGEST_SLICE = 32 * DAY;
const MOST_PAGES_AT_ONCE = 2048;
/** Indexing this many rows takes about as long as deleting one. */
const ROWS_INDEXED_PER_DELETED = 16;

export async function emptyJournal(sql: Sql): Promise<void> {
  await sql.all('PRAGMA wal_checkpoint(TRUNCATE)');
}

const isDiskFull = (error: unknown): boolean =>
  error instanceof Refusal && error.problems[0].code === 'storage_full';

/** The first part of `span` that reaches `length` past its first entry. Empty time costs nothing to clear. */
async function sliceOf(sql: Sql, span: Span, length: number): Promise<Span> {
  const first = await sql.value<number | null>(
    `SELECT min((SELECT min(time) FROM entries WHERE geyser = key AND time >= ? AND time < ?))
    FROM geysers`,
    ...secondsOf(span),
  );
  const end = typeof first === 'number' ? first * SECOND + length : span.to;
  return {from: span.from, to: Math.min(span.to, end)};
}

/** Returns false once nothing is left to remove or to hand back. */
async function purgeStep(tx: Transaction, share: number): Promise<boolean> {
  if (await tx.value<number>('PRAGMA freelist_count')) {
    const pages = Math.ceil(MOST_PAGES_AT_ONCE * share);
    await tx.exec(`PRAGMA incremental_vacuum(${pages})`);
    return true;
  }
  const [span] = (await readFact(tx, 'purgeSpans')) ?? [];
  if (!span) {
    return false;
  }
  const slice = await sliceOf(
    tx,
    span,
    Math.ceil((LONGEST_SLICE * share) / SECOND) * SECOND,
  );
  await removeSpan(tx, slice);
  await removeOrphanReactions(tx);
  await cutFromFact(tx, 'purgeSpans', slice);
  return true;
}

/**
 * Deleting needs journal space first, so on a nearly full disk it takes ever smaller steps,
 * each of which makes room for the next.
 */
async function purgeInSteps(sql: Sql, transact: Transact): Promise<void> {
  let share = 1;
  for (let hasMore = true; hasMore; await emptyJournal(sql)) {
    try {
      hasMore = await transact(tx => purgeStep(tx, share));
      share = Math.min(1, share * 1.25);
    } catch (error) {
      if (!isDiskFull(error) || LONGEST_SLICE * share < SECOND) {
        throw error;
      }
      share /= 4;
    }
  }
}

/** Ids are random, so a deletion thins every page of their index and empties none. */
async function repackIdIndex(sql: Sql, transact: Transact): Promise<void> {
  try {
    await transact(tx => tx.exec('REINDEX sqlite_autoindex_entries_1'));
  } catch (error) {
    // The months are gone either way, and later downloads fill the gaps.
    if (!isDiskFull(error)) {
      throw error;
    }
  }
  await emptyJournal(sql);
  await purgeInSteps(sql, transact);
}

const countEntries = async (sql: Sql): Promise<number> =>
  (await sql.value<number>('SELECT count(*) FROM entries')) ?? 0;

/** Removes the rows of months that are recorded as deleted, and shrinks the file. */
export async function purge(sql: Sql, transact: Transact): Promise<void> {
  const before = await countEntries(sql);
  await purgeInSteps(sql, transact);
  const left = await countEntries(sql);
  if ((before - left) * ROWS_INDEXED_PER_DELETED > left) {
    await repackIdIndex(sql, transact);
  }
}
