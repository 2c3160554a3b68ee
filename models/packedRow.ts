import type {Entry} from './entry';
import {hexToUuid, kindOf, statusOf, typeOf} from './packedEntries';
import type {Report} from './report';
import {SECOND} from './time';

/** One entry's values as the packed columns spell them, which is also how the phone stores them. */
export type PackedRow = [
  ...PackedReport,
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
export type PackedReport = [
  hexId: string,
  seconds: number,
  traits: number,
  uncertaintyMin: number,
  durationSec: number,
  /** Empty for an observer without an account. */
  hexAuthorId: string,
];

const authorIdOf = (hex: string): string | null =>
  hex ? hexToUuid(hex) : null;

export function unpackEntry(row: PackedRow): Entry {
  const time = row[1] * SECOND;
  const createdAt = time + row[11] * SECOND;
  return {
    id: hexToUuid(row[0]),
    geyserId: row[7],
    kind: kindOf(row[2]),
    time,
    uncertaintyMin: row[3],
    type: typeOf(row[2]),
    durationSec: row[4] || null,
    text: row[13] || null,
    attachments: row[14] ? row[14].split('\n') : [],
    authorId: authorIdOf(row[5]),
    authorName: row[6],
    status: statusOf(row[2]),
    confirmCount: row[8],
    flagCount: row[9],
    rev: row[10] + 1,
    createdAt,
    updatedAt: createdAt + row[12] * SECOND,
  };
}

export function unpackReport(row: PackedReport): Report {
  return {
    id: hexToUuid(row[0]),
    time: row[1] * SECOND,
    type: typeOf(row[2]),
    status: statusOf(row[2]),
    uncertaintyMin: row[3],
    durationSec: row[4] || null,
    authorId: authorIdOf(row[5]),
  };
}
