import {z} from 'zod';

import {type Entry, ENTRY_KINDS, ENTRY_STATUSES, ERUPTION_TYPES} from './entry';
import {geyserIdSchema} from './ids';

const HEX_ID_LENGTH = 32;

/** A page has 100,000 values, and `z.array` would spend longer on them than parsing the JSON does. */
const columnOf = <Value>(type: string, fits: (value: unknown) => boolean) =>
  z
    .custom<Value[]>(column => Array.isArray(column) && column.every(fits))
    .meta({type: 'array', items: {type}});
const integers = columnOf<number>('integer', Number.isSafeInteger);
const texts = columnOf<string>('string', value => typeof value === 'string');
const isAuthor = (value: unknown): boolean =>
  Array.isArray(value) &&
  (value[0] === null || z.regexes.guid.test(value[0])) &&
  typeof value[1] === 'string';

const columnsShape = {
  /** Seconds after the entry before. The first counts from 1970. */
  timeStep: integers,
  /** Places in `geyserIds` and `authors`. */
  geyser: integers,
  author: integers,
  traits: integers,
  uncertaintyMin: integers,
  /** 0 for none. */
  durationSec: integers,
  /** Empty for none. */
  text: texts,
  /** Joined by line feeds, which a link cannot contain. */
  attachments: texts,
  confirmCount: integers,
  flagCount: integers,
  /** `rev` less 1. */
  edits: integers,
  /** Seconds from `time` to `createdAt`, and from `createdAt` to `updatedAt`. */
  createdAfter: integers,
  updatedAfter: integers,
};
const COLUMNS = Object.keys(columnsShape) as (keyof typeof columnsShape)[];

const isPlaceAmong = (count: number) => (place: number) =>
  place >= 0 && place < count;

/** Each column on its own. */
export const columnsSchema = z.object({
  /** Every id as 32 hex digits, end to end. */
  ids: z.string().regex(/^[0-9a-f]*$/),
  geyserIds: z.array(geyserIdSchema),
  authors: columnOf<[id: string | null, name: string]>('array', isAuthor),
  ...columnsShape,
});
export type PackedEntries = z.output<typeof columnsSchema>;

export const isWhole = (packed: PackedEntries, earlierAuthors = 0): boolean =>
  COLUMNS.every(
    column => packed[column].length * HEX_ID_LENGTH === packed.ids.length,
  ) &&
  packed.geyser.every(isPlaceAmong(packed.geyserIds.length)) &&
  packed.author.every(isPlaceAmong(earlierAuthors + packed.authors.length));

/** Entries as columns, which compress to less than half the size of rows. */
export const packedEntriesSchema = columnsSchema.refine(packed =>
  isWhole(packed),
);

export type Traits = Pick<Entry, 'kind' | 'type' | 'status'>;

/** Kind in bit 0, type in bits 1-3 and status in bits 4-5. One that is left out sets none. */
export function packTraits({
  kind = 'eruption',
  type = null,
  status = 'active',
}: Partial<Traits>): number {
  const typeCode = type === null ? 0 : ERUPTION_TYPES.indexOf(type) + 1;
  return (
    ENTRY_KINDS.indexOf(kind) |
    (typeCode << 1) |
    (ENTRY_STATUSES.indexOf(status) << 4)
  );
}

export const kindOf = (traits: number): Traits['kind'] =>
  ENTRY_KINDS[traits & 1];
export const typeOf = (traits: number): Traits['type'] =>
  ERUPTION_TYPES[((traits >> 1) & 7) - 1] ?? null;
export const statusOf = (traits: number): Traits['status'] =>
  ENTRY_STATUSES[traits >> 4];

export const uuidToHex = (uuid: string): string => uuid.replaceAll('-', '');

export const hexToUuid = (hex: string): string =>
  `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;

export const hexIdAt = ({ids}: {ids: string}, index: number): string =>
  ids.slice(index * HEX_ID_LENGTH, (index + 1) * HEX_ID_LENGTH);
