import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** Gives new, empty folders, and removes them after the enclosing tests. */
export function scratchFolders(): () => string {
  const root = mkdtempSync(join(tmpdir(), 'geyser-test-'));
  afterAll(() => rmSync(root, {recursive: true}));
  return () => mkdtempSync(join(root, 'site-'));
}
