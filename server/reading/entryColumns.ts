import {type RawBuilder, type SelectQueryBuilder, sql} from 'kysely';

import {ENTRY_KINDS, ENTRY_STATUSES, ERUPTION_TYPES} from '../../models/entry';
import {
  hexIdAt,
  type PackedEntries,
  packTraits,
  type Traits,
} from '../../models/packedEntries';
import type {JsonColumn} from '../database/engine';
import type {Tables} from '../database/tables';
import {publicColumn} from './publicEntry';

/** As the packed encoding, before times become steps and names become places in a list. */
export type EntryColumns = Omit<
  PackedEntries,
  'timeStep' | 'geyserIds' | 'geyser' | 'authors' | 'author'
> & {
  seconds: number[];
  geyserId: string[];
  authorId: (string | null)[];
  authorName: string[];
};
type ListName = Exclude<keyof EntryColumns, 'ids'>;

function bitsOf<Name extends keyof Traits>(
  name: Name,
  values: readonly Traits[Name][],
): string {
  const cases = values.map(
    value => `when '${value}' then ${packTraits({[name]: value})}`,
  );
  return `case ${name} ${cases.join(' ')} else 0 end`;
}

const LISTS: Record<ListName, string> = {
  seconds: 'time / 1000',
  geyserId: '"geyserId"',
  authorId: '"authorId"',
  authorName: '"authorName"',
  traits: [
    bitsOf('kind', ENTRY_KINDS),
    bitsOf('type', ERUPTION_TYPES),
    bitsOf('status', ENTRY_STATUSES),
  ].join(' + '),
  uncertaintyMin: '"uncertaintyMin"',
  durationSec: 'coalesce("durationSec", 0)',
  text: publicColumn('text'),
  attachments: publicColumn('attachments'),
  confirmCount: '"confirmCount"',
  flagCount: '"flagCount"',
  edits: 'rev - 1',
  createdAfter: '("createdAt" - time) / 1000',
  updatedAfter: '("updatedAt" - "createdAt") / 1000',
};
const LIST_NAMES = Object.keys(LISTS) as ListName[];

const columnsOf = (ids: string, listOf: (name: ListName) => unknown[]) =>
  ({
    ids,
    ...Object.fromEntries(LIST_NAMES.map(name => [name, listOf(name)])),
  }) as EntryColumns;

export const NO_ENTRIES: EntryColumns = columnsOf('', () => []);

export const joinColumns = (a: EntryColumns, b: EntryColumns): EntryColumns =>
  columnsOf(a.ids + b.ids, name => (a[name] as unknown[]).concat(b[name]));

/** Sorted here, since `order by` could tempt the planner away from the condition's index. */
function inTimeOrder(columns: EntryColumns): EntryColumns {
  const {seconds} = columns;
  if (seconds.every((time, row) => row === 0 || seconds[row - 1] <= time)) {
    return columns;
  }
  const rows = [...seconds.keys()].sort((a, b) => seconds[a] - seconds[b]);
  return columnsOf(rows.map(row => hexIdAt(columns, row)).join(''), name => {
    const list = columns[name];
    return rows.map(row => list[row]);
  });
}

const idsWhere = (condition: string): RawBuilder<string | null> =>
  sql.raw(`string_agg(id, ',') filter (where ${condition})`);

interface FoundEntries {
  entries: EntryColumns;
  withComments: string[];
  withReactions: string[];
}

/**
 * The entries as the public sees them, in time order. Each column crosses from the driver as
 * one text, which is several times as fast as value by value.
 */
export async function readEntryColumns(
  matching: SelectQueryBuilder<Tables, 'entries', object>,
  jsonColumn: JsonColumn,
): Promise<FoundEntries> {
  const texts = await matching
    .select([
      sql<string | null>`replace(string_agg(id, ''), '-', '')`.as('ids'),
      idsWhere(`"commentCount" > 0 and status <> 'hidden'`).as('withComments'),
      idsWhere('"confirmCount" + "flagCount" > 0').as('withReactions'),
      ...LIST_NAMES.map(name => jsonColumn(sql.raw(LISTS[name])).as(name)),
    ])
    .executeTakeFirstOrThrow();
  return {
    entries: inTimeOrder(
      columnsOf(texts.ids ?? '', name => JSON.parse(texts[name] ?? '[]')),
    ),
    withComments: texts.withComments?.split(',') ?? [],
    withReactions: texts.withReactions?.split(',') ?? [],
  };
}
