import {existsSync, statSync} from 'node:fs';
import {dirname, resolve} from 'node:path';

import type {Command} from 'commander';

import {toIso} from '../../models/time';
import {readBackup} from '../backup/readBackup';
import {restoreBackup} from '../backup/restore';
import {writeBackup} from '../backup/writeBackup';
import {databaseFileIn} from '../database/store';
import {keepHeapSmall, requireFile} from './bulkFiles';
import {print} from './terminal';
import {storeOptionsOf, withExistingStore, withStore} from './withStore';

interface Options {
  force?: boolean;
}

function checkTarget(path: string, {force}: Options, dataDir: string): void {
  if (!existsSync(dirname(path))) {
    throw new Error(`There is no folder ${dirname(path)}.`);
  }
  if (resolve(path).startsWith(resolve(databaseFileIn(dataDir)))) {
    throw new Error(
      `${path} is the name of the database's own file. Choose another.`,
    );
  }
  if (existsSync(path) && !statSync(path).isFile()) {
    throw new Error(`${path} is not a file. Name the file to write.`);
  }
  if (existsSync(path) && !force) {
    throw new Error(
      `${path} already exists. Choose another name, or add --force to replace it.`,
    );
  }
}

async function backUp(
  path: string,
  options: Options,
  command: Command,
): Promise<void> {
  checkTarget(path, options, storeOptionsOf(command).dataDir);
  const rowCount = await withExistingStore(command, store =>
    store.read(db => writeBackup(db, path, store.now())),
  );
  print(`Backed up ${rowCount} rows to ${path}`);
}

async function restore(
  path: string,
  {force = false}: Options,
  command: Command,
): Promise<void> {
  requireFile(path);
  keepHeapSmall();
  const header = await readBackup(path);
  const copyDir = storeOptionsOf(command).dataDir;
  const copy = await withStore(command, store =>
    restoreBackup(store, path, header, {force, copyDir}),
  ).catch((cause: NodeJS.ErrnoException) => {
    throw /^SQLITE_(CORRUPT|NOTADB)/.test(String(cause.code))
      ? new Error(
          `The database in ${copyDir} is damaged, so no copy of it can be kept. Restore into a new folder with --data.`,
          {cause},
        )
      : cause;
  });
  print(`Restored the backup made at ${toIso(header.madeAt)}`);
  if (copy) {
    print(`The data that it replaced is in ${copy}`);
  }
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('save the whole site to one file; the server may keep running')
    .argument('<file>')
    .option('--force', 'replace the file if it exists')
    .action(backUp);
  program
    .command('restore')
    .description('load a backup into SQLite or PostgreSQL')
    .argument('<file>')
    .option(
      '--force',
      'replace a database that holds data, and keep a copy of it',
    )
    .action(restore);
}
