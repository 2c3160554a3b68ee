import {pipeline} from 'node:stream/promises';

import {Argument, type Command} from 'commander';

import {readSite} from '../database/site';
import {eruptionsAsCsv} from '../importing/exportEruptions';
import {tell} from './terminal';
import {withExistingStore} from './withStore';

export function addExportCommand(program: Command): void {
  program
    .command('export')
    .description('write CSV that import reads back to standard output')
    .addArgument(
      new Argument('<kind>', 'what to export').choices(['eruptions']),
    )
    .option(
      '--bom',
      'start with a byte-order mark, which Excel needs to show accents',
    )
    .action((_kind: string, {bom}: {bom?: boolean}, command: Command) =>
      withExistingStore(command, store =>
        store.read(async db => {
          const {credits} = await readSite(db);
          credits.forEach(credit =>
            tell(`Keep this credit with the data: ${credit}`),
          );
          if (bom) {
            process.stdout.write('\ufeff');
          }
          await pipeline(eruptionsAsCsv(db), process.stdout, {end: false});
        }),
      ),
    );
}
