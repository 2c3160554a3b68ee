import {nameKey} from '../../rules/geyserNames';

export type DateOrder = 'mdy' | 'dmy';

export interface ReadOptions {
  /** A name that `TextDecoder` knows. UTF-8 unless given. */
  encoding?: string;
  /** How to read a date such as 06/01/2023, which is refused without it. */
  dateOrder?: DateOrder;
  /** Told what share of the file has been read. */
  onProgress?: (fraction: number) => void;
  /** Told which of the file's columns mean nothing to the reader. */
  onUnusedColumns?: (names: string[]) => void;
}

/** `place` says where the row is, such as `line 12`. */
export type FileRow<Value> =
  {place: string; value: Value} | {place: string; problem: string};

/** Why one row cannot be used. The rest of the file is still read. */
export class RowProblem extends Error {}

/** A row's trimmed text by column. A column that the file lacks is undefined. */
export type Cells<Column extends string> = Partial<Record<Column, string>>;

export interface Layout<Column extends string> {
  /** The headings of each column as name keys, best first. */
  headings: Record<Column, string[]>;
  required: NoInfer<Column>[];
  /** The keys under which a JSON object may hold the rows. */
  lists: string[];
}

export interface Columns<Column extends string> {
  positions: [Column, number][];
  missing: Column[];
  repeated: string[];
  unused: string[];
}

export function findColumns<Column extends string>(
  names: string[],
  {headings, required}: Layout<Column>,
): Columns<Column> {
  const keys = names.map(nameKey);
  const positions = (Object.keys(headings) as Column[]).flatMap(
    (column): [Column, number][] => {
      const heading = headings[column].find(key => keys.includes(key));
      return heading ? [[column, keys.indexOf(heading)]] : [];
    },
  );
  const used = positions.map(([, index]) => index);
  return {
    positions,
    missing: required.filter(need => positions.every(([has]) => has !== need)),
    repeated: used
      .filter(index => keys.lastIndexOf(keys[index]) !== index)
      .map(index => names[index]),
    unused: names.filter((name, index) => name.trim() && !used.includes(index)),
  };
}

export function cellsOf<Column extends string>(
  values: string[],
  {positions}: Columns<Column>,
): Cells<Column> {
  const cells: Cells<Column> = {};
  for (const [column, index] of positions) {
    cells[column] = values[index]?.trim() ?? '';
  }
  return cells;
}

/** The row as `convert` makes it, or the `RowProblem` that it throws. */
export function convertRow<From, To>(
  row: FileRow<From>,
  convert: (value: From) => To,
): FileRow<To> {
  if ('problem' in row) {
    return row;
  }
  try {
    return {place: row.place, value: convert(row.value)};
  } catch (error) {
    if (error instanceof RowProblem) {
      return {place: row.place, problem: error.message};
    }
    throw error;
  }
}

/** A file's text. Its form is told from `head`, which is enough to hold the header. */
export interface FileText {
  head: string;
  rest: AsyncIterable<string>;
}

export async function* chunksOf({
  head,
  rest,
}: FileText): AsyncGenerator<string> {
  yield head;
  yield* rest;
}
