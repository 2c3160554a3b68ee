import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';

import {jsonRows} from './json';
import {
  type Cells,
  convertRow,
  type FileRow,
  type Layout,
  type ReadOptions,
} from './rows';
import {tableRows} from './table';

const HEAD_LENGTH = 16_000;
const STARTS_AS_JSON = /^\s*(\{|\[\s*[{\]])/;

async function* readText(
  path: string,
  {encoding = 'utf-8', onProgress}: ReadOptions,
): AsyncGenerator<string> {
  const {size} = await stat(path);
  const decoder = new TextDecoder(encoding, {fatal: true});
  const decode = (bytes?: Buffer): string => {
    try {
      return decoder.decode(bytes, {stream: bytes !== undefined});
    } catch (cause) {
      throw new Error(
        `The file is not ${encoding} text. Save it as "CSV UTF-8", or name its encoding, as in --encoding windows-1252 or --encoding utf-16le.`,
        {cause},
      );
    }
  };
  const file = createReadStream(path);
  for await (const bytes of file) {
    onProgress?.(size ? file.bytesRead / size : 0);
    yield decode(bytes);
  }
  yield decode();
}

/** Streams a JSON, CSV or TSV file. A bad row comes with its cause, and a bad file throws. */
export async function* readRecords<Column extends string, Value>(
  path: string,
  layout: Layout<Column>,
  options: ReadOptions,
  convert: (cells: Cells<Column>) => Value,
): AsyncGenerator<FileRow<Value>> {
  const rest = readText(path, options);
  try {
    let head = '';
    while (head.length < HEAD_LENGTH) {
      const chunk = await rest.next();
      if (chunk.done) {
        break;
      }
      head += chunk.value;
    }
    if (!head.trim()) {
      throw new Error('The file is empty.');
    }
    const read = STARTS_AS_JSON.test(head) ? jsonRows : tableRows;
    for await (const row of read({head, rest}, layout, options)) {
      yield convertRow(row, convert);
    }
  } finally {
    await rest.return(undefined);
  }
}
