import {finished} from 'node:stream/promises';

import {CsvError, parse} from 'csv-parse';

import {quoted} from './cells';
import {
  cellsOf,
  type Cells,
  chunksOf,
  type Columns,
  type FileRow,
  type FileText,
  findColumns,
  type Layout,
  type ReadOptions,
} from './rows';

const DELIMITERS = ['\t', ';', ','];
const LINE_END = /\r\n|\r|\n/;
const HEADER_WITHIN_LINES = 50;
const MAX_ROW_LENGTH = 100_000;

interface Header<Column extends string> {
  line: number;
  /** Where the header starts in the text. */
  offset: number;
  delimiter: string;
  columns: Columns<Column>;
}

/** The first line that names the required columns. That also settles the delimiter. */
function findHeader<Column extends string>(
  head: string,
  layout: Layout<Column>,
): Header<Column> {
  const lines = [...head.matchAll(/([^\r\n]*)(?:\r\n|\r|\n|$)/g)].slice(
    0,
    HEADER_WITHIN_LINES,
  );
  const [best] = lines
    .flatMap((match, index) =>
      DELIMITERS.map(delimiter => ({
        line: index + 1,
        offset: match.index,
        delimiter,
        columns: findColumns(match[1].split(delimiter), layout),
      })),
    )
    .sort((a, b) => a.columns.missing.length - b.columns.missing.length);
  if (best.columns.missing.length > 0) {
    throw new Error(
      `The file does not start as JSON, and has no header row with these columns: ${layout.required.join(', ')}. Missing: ${best.columns.missing.join(', ')}.`,
    );
  }
  return best;
}

/** A stray opening quote makes one cell of the rows below it, up to the next quote. */
function holdsOtherRows<Column extends string>(
  values: string[],
  {delimiter, columns}: Header<Column>,
  {required}: Layout<Column>,
): boolean {
  const shapeOf = (row: string[]): string => {
    const cells = cellsOf(row, columns);
    return required
      .map(column =>
        cells[column]?.slice(0, 2).replace(/\d/g, '0').replace(/[^0]/g, 'a'),
      )
      .join();
  };
  return values.some((value, position) =>
    value
      .split(LINE_END)
      .slice(1)
      .map(line => line.split(delimiter))
      .some(row => row.length > position && shapeOf(row) === shapeOf(values)),
  );
}

/** The rows of a CSV or TSV file, numbered by the line on which each starts. */
export async function* tableRows<Column extends string>(
  {head, rest}: FileText,
  layout: Layout<Column>,
  {onUnusedColumns}: ReadOptions,
): AsyncGenerator<FileRow<Cells<Column>>> {
  const header = findHeader(head, layout);
  let names: string[] | undefined;
  let nextLine = header.line;

  function toRow(values: string[]): FileRow<Cells<Column>> | null {
    const place = `line ${nextLine}`;
    const lineCount = values.join().split(LINE_END).length;
    nextLine += lineCount;
    if (!names) {
      // Read again, since a quoted heading may hold the delimiter.
      names = values;
      header.columns = findColumns(names, layout);
      onUnusedColumns?.(header.columns.unused);
      const [repeated] = header.columns.repeated;
      if (repeated) {
        throw new Error(
          `The header on ${place} has two columns named ${quoted(repeated)}.`,
        );
      }
      return null;
    }
    if (values.every(value => !value.trim())) {
      return null;
    }
    if (lineCount > 1 && holdsOtherRows(values, header, layout)) {
      return {
        place: `${place} to ${nextLine - 1}`,
        problem: 'A stray quotation mark joins these rows into one.',
      };
    }
    if (values.slice(names.length).some(value => value.trim())) {
      return {
        place,
        problem: `The row has more cells than the header's ${names.length}. Put quotation marks around text that holds the separator.`,
      };
    }
    return {place, value: cellsOf(values, header.columns)};
  }

  const ready: FileRow<Cells<Column>>[] = [];
  const parser = parse({
    delimiter: header.delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: header.delimiter !== '\t',
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_ROW_LENGTH,
    // Rows are taken here, since a stream drops those that it holds when a later one fails.
    on_record(values) {
      const row = toRow(values);
      if (row) {
        ready.push(row);
      }
      return null;
    },
  });
  // The failure is read from `errored`.
  parser.resume().on('error', () => {});
  try {
    for await (const chunk of chunksOf({
      head: head.slice(header.offset),
      rest,
    })) {
      await new Promise(written => parser.write(chunk, written));
      yield* ready.splice(0);
      if (parser.errored) {
        throw parser.errored;
      }
    }
    await finished(parser.end());
    yield* ready;
  } catch (cause) {
    throw cause instanceof CsvError
      ? new Error(
          `The row on line ${nextLine} does not end: it has an unclosed quotation mark, or is over ${MAX_ROW_LENGTH} characters long.`,
          {cause},
        )
      : cause;
  }
}
