import {FOREVER, type Instant, type ParkMonth, SECOND} from '../../models/time';
import {spanOfMonth} from '../../rules/parkTime';
import {type Coverage, coverageOf, overlaps} from '../../rules/spans';
import {
  type KeepReason,
  monthsIn,
  type Protections,
  reasonsToKeep,
} from '../../rules/storage';
import {secondsOf} from '../database/columns';
import {readFact} from '../database/facts';
import {Holdings} from '../database/holdings';
import type {Sql} from '../database/sql';
import {emptyJournal} from './purge';

export interface MonthUsage {
  month: ParkMonth;
  /** Its share of the file, by the size of its rows. */
  sizeBytes: number;
  entryCount: number;
  /** Never `none`: a month that is listed has something on the phone. */
  coverage: Coverage;
  downloadedAt: Instant | null;
  /** Empty when it can be deleted. */
  keptFor: KeepReason[];
}

export interface StorageUsage {
  /** The database's real size: the overhead and all months. */
  totalBytes: number;
  /** The geyser list, observers' names, the outbox and the tables themselves. */
  overheadBytes: number;
  /** Newest first. */
  months: MonthUsage[];
}

/** What a row takes besides its text, with its index entries. The browser's SQLite cannot say exactly. */
const ROW_BYTES = {
  entry: 80,
  comment: 55,
  prediction: 30,
  geyser: 110,
  author: 90,
};

/** The size of the file, once the journal is folded into it. */
export async function readFileSize(sql: Sql): Promise<number> {
  await emptyJournal(sql);
  const size = await sql.value<number>(
    'SELECT page_count * page_size FROM pragma_page_count, pragma_page_size',
  );
  return size ?? 0;
}

async function readOverheadEstimate(sql: Sql): Promise<number> {
  const bytes = await sql.value<number>(
    `SELECT page_size * (freelist_count + 2 + (SELECT count(*) FROM sqlite_schema WHERE rootpage))
      + (SELECT count(*) FROM geysers) * ${ROW_BYTES.geyser}
      + (SELECT count(*) FROM authors) * ${ROW_BYTES.author}
      + (SELECT total(octet_length(write)) FROM outbox)
      + (SELECT total(octet_length(entry)) FROM salvage)
    FROM pragma_page_size, pragma_freelist_count`,
  );
  return bytes ?? 0;
}

async function weighMonth(
  sql: Sql,
  month: ParkMonth,
): Promise<{entryCount: number; weight: number}> {
  const bounds = secondsOf(spanOfMonth(month));
  const [row] = await sql.all<{entryCount: number; weight: number}>(
    `SELECT count(*) AS entryCount,
      total(${ROW_BYTES.entry} + octet_length(e.text) + octet_length(e.attachments)
        + (SELECT total(${ROW_BYTES.comment} + octet_length(text)) FROM comments WHERE entry = e.id))
      + (SELECT count(*) * ${ROW_BYTES.prediction} FROM park_predictions WHERE centre >= ? AND centre < ?)
      AS weight
    FROM geysers g CROSS JOIN entries e ON e.geyser = g.key WHERE e.time >= ? AND e.time < ?`,
    ...bounds,
    ...bounds,
  );
  return row;
}

export async function readUsage(
  sql: Sql,
  protections: Protections,
): Promise<StorageUsage> {
  const {now} = protections;
  const totalBytes = await readFileSize(sql);
  const holdings = await Holdings.read(sql);
  const held = holdings.ofAny();
  const downloadedAt = await readFact(sql, 'downloadedAt');
  const [stored] = await sql.all<{first: number | null; last: number | null}>(
    `SELECT min((SELECT min(time) FROM entries WHERE geyser = key)) * 1000 AS first,
      max((SELECT max(time) FROM entries WHERE geyser = key)) * 1000 AS last FROM geysers`,
  );
  const everything = {
    from: Math.min(stored.first ?? FOREVER, held[0]?.from ?? FOREVER),
    to: Math.max(stored.last ?? now, now) + SECOND,
  };

  const weighed = [];
  for (const month of monthsIn(everything).reverse()) {
    const {entryCount, weight} = await weighMonth(sql, month);
    const span = spanOfMonth(month);
    if (weight > 0 || held.some(part => overlaps(part, span))) {
      const isWhole = coverageOf(span, holdings.of()) === 'whole';
      weighed.push({month, entryCount, weight, isWhole});
    }
  }

  const totalWeight = weighed.reduce((sum, {weight}) => sum + weight, 0);
  // Small tables fit in their first pages, and then the rows' own size is the best guess.
  const shared = Math.max(
    totalBytes - (await readOverheadEstimate(sql)),
    Math.min(totalWeight, totalBytes / 2),
  );
  const months = weighed.map(({month, entryCount, weight, isWhole}) => ({
    month,
    entryCount,
    sizeBytes: Math.floor((shared * weight) / (totalWeight || 1)),
    coverage: isWhole ? ('whole' as const) : ('partial' as const),
    downloadedAt: downloadedAt?.[month] ?? null,
    keptFor: reasonsToKeep(month, protections),
  }));
  const monthBytes = months.reduce((sum, {sizeBytes}) => sum + sizeBytes, 0);
  return {totalBytes, overheadBytes: totalBytes - monthBytes, months};
}
