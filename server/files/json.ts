import {JSONParser, TokenType} from '@streamparser/json';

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

const textOf = (value: unknown): string =>
  Array.isArray(value)
    ? value.join(' ')
    : typeof value === 'object'
      ? value
        ? JSON.stringify(value)
        : ''
      : String(value);

/** The records of a JSON list, which is the whole file or stands under one of the layout's keys. */
export async function* jsonRows<Column extends string>(
  text: FileText,
  layout: Layout<Column>,
  {onUnusedColumns}: ReadOptions,
): AsyncGenerator<FileRow<Cells<Column>>> {
  const isBareList = text.head.trimStart().startsWith('[');
  const parser = new JSONParser({
    paths: isBareList ? ['$.*'] : layout.lists.map(key => `$.${key}.*`),
    keepStack: false,
    separator: '',
  });
  const ready: FileRow<Cells<Column>>[] = [];
  let known: {names: string; columns: Columns<Column>} | undefined;
  let line = 1;
  let startLine = 1;
  let count = 0;

  parser.onToken = ({token}) => {
    if (token === TokenType.LEFT_BRACE) {
      startLine = line;
    }
  };
  parser.onValue = ({value}) => {
    count += 1;
    if (typeof value !== 'object' || !value || Array.isArray(value)) {
      ready.push({
        place: `line ${line}, record ${count}`,
        problem: 'This is not a JSON object.',
      });
      return;
    }
    const names = Object.keys(value);
    if (known?.names !== names.join()) {
      known = {names: names.join(), columns: findColumns(names, layout)};
    }
    if (count === 1) {
      onUnusedColumns?.(known.columns.unused);
    }
    ready.push({
      place: `line ${startLine}, record ${count}`,
      value: cellsOf(Object.values(value).map(textOf), known.columns),
    });
  };
  parser.onError = cause => {
    throw new Error(
      `The JSON is broken or cut short at line ${line}, after record ${count}.`,
      {cause},
    );
  };

  for await (const chunk of chunksOf(text)) {
    for (const piece of chunk.split(/(?<=\n)/)) {
      parser.write(piece);
      line += piece.endsWith('\n') ? 1 : 0;
    }
    yield* ready.splice(0);
  }
  parser.end();
  if (count === 0 && !isBareList) {
    throw new Error(
      `The JSON has no rows under "${layout.lists.join('" or "')}".`,
    );
  }
}
