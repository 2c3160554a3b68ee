import {existsSync} from 'node:fs';

import {Argument, type Command, InvalidArgumentError} from 'commander';

import {hasControl, isLongerThan} from '../../rules/validation';
import {databaseFileIn, openStore} from '../database/store';
import {importEruptions} from '../importing/eruptions';
import {importGeysers} from '../importing/geysers';
import {importPredictions} from '../importing/predictions';
import type {ImportOptions, Summary} from '../importing/runImport';
import {keepHeapSmall, requireFile} from './bulkFiles';
import {dateOrderOption, encodingOption} from './options';
import {createProgressBar} from './progressBar';
import {print, tell} from './terminal';
import {storeOptionsOf} from './withStore';

const IMPORTERS = {
  geysers: importGeysers,
  eruptions: importEruptions,
  predictions: importPredictions,
};
const MAX_CREDIT_LENGTH = 300;

function parseCredit(typed: string): string {
  const credit = typed.trim();
  if (
    !credit ||
    hasControl(credit) ||
    isLongerThan(credit, MAX_CREDIT_LENGTH)
  ) {
    throw new InvalidArgumentError(
      `Use plain text of 1 to ${MAX_CREDIT_LENGTH} characters.`,
    );
  }
  return credit;
}

function describe({added, updated, present, skipped}: Summary): string {
  const changes =
    updated > 0 ? `${added} added, ${updated} updated` : `${added} added`;
  return `${changes}, ${present} already present, ${skipped} skipped`;
}

async function importFile(
  kind: keyof typeof IMPORTERS,
  path: string,
  options: ImportOptions,
  command: Command,
): Promise<void> {
  requireFile(path);
  keepHeapSmall();
  const where = storeOptionsOf(command);
  // A dry run creates no data folder. A new database in memory gives the same counts.
  const inMemory = options.dryRun && !existsSync(databaseFileIn(where.dataDir));
  const store = await openStore(
    inMemory ? {databaseUrl: where.databaseUrl} : where,
  );
  const bar = createProgressBar('Importing');
  const say = (line: string): void => {
    bar.clear();
    tell(line);
  };
  const summary = await IMPORTERS[kind](store, path, {
    ...options,
    onProgress: bar.show,
    onSkip: (place, cause) => say(`Skipped ${place}: ${cause}`),
    onUnusedColumns(names) {
      if (names.length > 0) {
        say(`Columns not used: ${names.join(', ')}`);
      }
    },
  }).finally(() => {
    bar.clear();
    return store.close();
  });
  print(
    `${kind}: ${describe(summary)}${options.dryRun ? ' (dry run: nothing was saved)' : ''}`,
  );
  if (
    summary.skipped > 0 &&
    summary.added + summary.updated + summary.present === 0
  ) {
    throw new Error('No row of the file could be used.');
  }
}

export function addImportCommand(program: Command): void {
  program
    .command('import')
    .description(
      'load a JSON, CSV or TSV file; importing it again adds nothing',
    )
    .addArgument(
      new Argument('<kind>', 'what the file holds').choices(
        Object.keys(IMPORTERS),
      ),
    )
    .argument('<file>')
    .option(
      '--credit <text>',
      'the source of the data, which the app shows',
      parseCredit,
    )
    .option('--dry-run', 'check the file and count its rows, but save nothing')
    .addOption(dateOrderOption())
    .addOption(encodingOption())
    .action(importFile);
}
