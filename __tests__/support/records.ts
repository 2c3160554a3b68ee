import {existsSync} from 'node:fs';
import path from 'node:path';

/** Real records are not part of the project. They are read in place, beside the checkout. */
const RECORDS = path.resolve(__dirname, '../../../shared/data');

export const hasRecords = existsSync(RECORDS);

export const NO_RECORDS = 'skipped: the real records are not in ../shared/data';

/** For example `recordPath('eruptions/daisy-2009-2019.tsv')`. */
export const recordPath = (name: string) => path.join(RECORDS, name);

/** Jest's `test`, reported as skipped when the records are absent. Read them inside `body`. */
export function testOnRecords(
  name: string,
  body: () => void | Promise<void>,
  timeout?: number,
) {
  if (hasRecords) {
    test(name, body, timeout);
  } else {
    process.stderr.write(`${name} (${NO_RECORDS})\n`);
    test.skip(name, body);
  }
}
