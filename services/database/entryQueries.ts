import type {EntryKind} from '../../models/entry';
import {packTraits} from '../../models/packedEntries';
import {
  type PackedReport,
  type PackedRow,
  unpackEntry,
  unpackReport,
} from '../../models/packedRow';
import type {Report} from '../../models/report';
import {type Instant, type Span} from '../../models/time';
import type {ShownEntry} from '../../models/views';
import type {SqlValue} from '../ports';
import {ID_LIST, idList, IF_ANY, secondsOf, toSeconds} from './columns';
import type {Sql} from './sql';

const REPORT_COLUMNS =
  'lower(hex(e.id)), e.time, e.traits, e.uncertainty_min, e.duration_sec, lower(hex(a.id))';
const ENTRY_COLUMNS = `${REPORT_COLUMNS}, a.name, g.id, e.confirm_count, e.flag_count,
  e.edits, e.created_after, e.updated_after, e.text, e.attachments`;

/** CROSS JOIN fixes the order: one seek for each geyser, however many years are stored. */
const BY_GEYSER = `geysers g CROSS JOIN entries e ON e.geyser = g.key
  CROSS JOIN authors a ON a.key = e.author`;
const BY_ID = `entries e CROSS JOIN geysers g ON g.key = e.geyser
  CROSS JOIN authors a ON a.key = e.author`;

const HIDDEN = packTraits({status: 'hidden'});
const NOTE = packTraits({kind: 'note'});

function toEntry(row: PackedRow): ShownEntry {
  const entry = unpackEntry(row);
  return Object.assign(entry, {
    serverId: entry.id,
    syncState: 'synced' as const,
  });
}

const jsonRows = (columns: string, source: string): string =>
  `SELECT '[' || group_concat(row) || ']'
  FROM (SELECT json_array(${columns}) AS row FROM ${source}) ${IF_ANY}`;

async function selectEntries(
  sql: Sql,
  source: string,
  ...params: SqlValue[]
): Promise<ShownEntry[]> {
  const rows = await sql.list<PackedRow>(
    jsonRows(ENTRY_COLUMNS, source),
    ...params,
  );
  return rows.map(toEntry);
}

// These read the mirror alone, in no promised order. `services/log` lays the outbox over it and sorts.

export const mirroredIn = (
  sql: Sql,
  span: Span,
  geyserId?: string,
): Promise<ShownEntry[]> =>
  selectEntries(
    sql,
    `${BY_GEYSER} WHERE ifnull(g.id = ?, true) AND e.time >= ? AND e.time < ?`,
    geyserId ?? null,
    ...secondsOf(span),
  );

export const mirroredWithIds = (
  sql: Sql,
  ids: readonly string[],
): Promise<ShownEntry[]> =>
  selectEntries(sql, `${BY_ID} WHERE e.id IN ${ID_LIST}`, idList(ids));

export const mirroredLatest = (
  sql: Sql,
  query: {geyserId: string; kind: EntryKind; before: Instant; limit: number},
): Promise<ShownEntry[]> =>
  selectEntries(
    sql,
    `${BY_GEYSER} WHERE g.id = ? AND e.time < ? AND (e.traits & ${NOTE}) = ?
    ORDER BY e.time DESC, e.id DESC LIMIT ?`,
    query.geyserId,
    toSeconds(query.before),
    query.kind === 'note' ? NOTE : 0,
    query.limit,
  );

/** The latest `limit`. A negative limit is none. */
export async function mirroredByAuthor(
  sql: Sql,
  key: number | undefined,
  {since, limit}: {since: Instant; limit: number},
): Promise<ShownEntry[]> {
  // The key is written out, since only then does SQLite plan with the author's own index.
  return key === undefined
    ? []
    : selectEntries(
        sql,
        `${BY_ID} WHERE e.author = ${key} AND e.time >= ?
        ORDER BY e.time DESC LIMIT ?`,
        toSeconds(since),
        limit,
      );
}

export interface GeyserSpan {
  geyserId: string;
  span: Span;
}

const REPORTS_OF_EACH = `SELECT '[' || group_concat(ifnull((${jsonRows(
  REPORT_COLUMNS,
  `${BY_GEYSER} WHERE g.id = q.value ->> 0 AND e.time >= q.value ->> 1 AND e.time < q.value ->> 2
    AND (e.traits & ${NOTE | HIDDEN}) = 0
  ORDER BY e.time DESC, e.id DESC LIMIT ?`,
)}), '[]') ORDER BY q.key) || ']' FROM json_each(?) q`;

/** For each query, the latest `limit` eruption reports that are not hidden. A negative limit is none. */
export async function mirroredReports(
  sql: Sql,
  queries: readonly GeyserSpan[],
  limit: number,
): Promise<Report[][]> {
  const lists = await sql.list<PackedReport[]>(
    REPORTS_OF_EACH,
    limit,
    JSON.stringify(
      queries.map(({geyserId, span}) => [geyserId, ...secondsOf(span)]),
    ),
  );
  return lists.map(rows => rows.map(unpackReport));
}

export const mirroredGeyserIds = (sql: Sql, span: Span): Promise<string[]> =>
  sql.list(
    `SELECT json_group_array(id) FROM geysers WHERE EXISTS (SELECT 1 FROM entries
      WHERE geyser = key AND time >= ? AND time < ? AND (traits & ${NOTE | HIDDEN}) = 0)`,
    ...secondsOf(span),
  );
