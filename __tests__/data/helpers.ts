import {writeFileSync} from 'node:fs';
import {join} from 'node:path';

import type {FileRow} from '../../server/files/rows';
import {scratchFolders} from '../server/folders';

/** Gives a function that saves its content to a new file, and returns the path. */
export function scratchFiles() {
  const newFolder = scratchFolders();
  return (content: string | Buffer) => {
    const path = join(newFolder(), 'rows');
    writeFileSync(path, content);
    return path;
  };
}

export async function collect<Value>(rows: AsyncIterable<FileRow<Value>>) {
  const values: Value[] = [];
  const problems: string[] = [];
  for await (const row of rows) {
    if ('problem' in row) {
      problems.push(`${row.place}: ${row.problem}`);
    } else {
      values.push(row.value);
    }
  }
  return {values, problems};
}

export const summary = (counts: object) => ({
  added: 0,
  updated: 0,
  present: 0,
  skipped: 0,
  ...counts,
});
