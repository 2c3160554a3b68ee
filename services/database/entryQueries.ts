import type {EntryKind} from '../../models/entry';
import {
  hexToUuid,
  kindOf,
  packTraits,
  statusOf,
  typeOf,
} from '../../models/packedEntries';
import type {Report} from '../../models/report';
import {type Instant, SECOND, type Span} from '../../models/time';
import type {ShownEntry} from '../../models/views';
import type {SqlValue} from '../ports';
import {authorIdFromHex} from './authors';
import {ID_LIST, idList, IF_ANY, secondsOf, toSeconds} from './columns';
import type {Sql} from './sql';

type ReportRow = [
  id: string,
  time: number,
  traits: number,
  uncertaintyMin: number,
  durationSec: number,
  authorId: string,
];
type EntryRow = [
  ...ReportRow,
  authorName: string,
  geyserId: string,
  confirmCount: number,
  flagCount: number,
  edits: number,
  createdAfter: number,
  updatedAfter: number,
  text: string,
  attachments: string,
];

const REPORT_COLUMNS =
  'lower(hex(e.id)), e.time, e.traits, e.uncertainty_min, e.duration_sec, lower(hex(a.id))';
const ENTRY_COLUMNS = `${REPORT_COLUMNS}, a.name, g.id, e.confirm_count, e.flag_count,
  e.edits, e.created_after, e.updated_after, e.text, e.attachments`;

/** CROSS JOIN fixes the order: one seek for each geyser, however many years are stored. */
const BY_GEYSER = `geysers g CROSS JOIN entries e ON e.geyser = g.key
  CROSS JOIN authors a ON a.key = e.author`;
const BY_ID = `entries e CROSS JOIN geysers g ON g.key = e.geyser
  CROSS JOIN authors a ON a.key = e.author`;

const HIDDEN = packTraits({kind: 'eruption', type: null, status: 'hidden'});
const NOTE = packTraits({kind: 'note', type: null, status: 'active'});

function toEntry(row: EntryRow): ShownEntry {
  const id = hexToUuid(row[0]);
  const time = row[1] * SECOND;
  const createdAt = time + row[11] * SECOND;
  return {
    id,
    serverId: id,
    geyserId: row[7],
    kind: kindOf(row[2]),
    time,
    uncertaintyMin: row[3],
    type: typeOf(row[2]),
    durationSec: row[4] || null,
    text: row[13] || null,
    attachments: row[14] ? row[14].split('\n') : [],
    authorId: authorIdFromHex(row[5]),
    authorName: row[6],
    status: statusOf(row[2]),
    confirmCount: row[8],
    flagCount: row[9],
    rev: row[10] + 1,
    createdAt,
    updatedAt: createdAt + row[12] * SECOND,
    syncState: 'synced',
  };
}

function toReport(row: ReportRow): Report {
  return {
    id: hexToUuid(row[0]),
    time: row[1] * SECOND,
    type: typeOf(row[2]),
    status: statusOf(row[2]),
    uncertaintyMin: row[3],
    durationSec: row[4] || null,
    authorId: authorIdFromHex(row[5]),
  };
}

const jsonRows = (columns: string, source: string): string =>
  `SELECT '[' || group_concat(row) || ']'
  FROM (SELECT json_array(${columns}) AS row FROM ${source}) ${IF_ANY}`;

async function selectEntries(
  sql: Sql,
  source: string,
  ...params: SqlValue[]
): Promise<ShownEntry[]> {
  const rows = await sql.list<EntryRow>(
    jsonRows(ENTRY_COLUMNS, source),
    ...params,
  );
  return rows.map(toEntry);
}

// These read the mirror alone, in no promised order. `services/log` lays the outbox over it and sorts.

export const mirroredIn = (sql: Sql, span: Span): Promise<ShownEntry[]> =>
  selectEntries(
    sql,
    `${BY_GEYSER} WHERE e.time >= ? AND e.time < ?`,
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
  const lists = await sql.list<ReportRow[]>(
    REPORTS_OF_EACH,
    limit,
    JSON.stringify(
      queries.map(({geyserId, span}) => [geyserId, ...secondsOf(span)]),
    ),
  );
  return lists.map(rows => rows.map(toReport));
}

export const mirroredGeyserIds = (sql: Sql, span: Span): Promise<string[]> =>
  sql.list(
    `SELECT json_group_array(id) FROM geysers WHERE EXISTS (SELECT 1 FROM entries
      WHERE geyser = key AND time >= ? AND time < ? AND (traits & ${NOTE | HIDDEN}) = 0)`,
    ...secondsOf(span),
  );
