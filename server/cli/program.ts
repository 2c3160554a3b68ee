import {Command} from 'commander';

import {description, version} from '../../package.json';
import {addBackupCommands} from './backup';
import {addCurateCommand} from './curate';
import {addExportCommand} from './export';
import {addImportCommand} from './import';
import {addInboxCommand} from './inbox';
import {addPredictCommand} from './predict';
import {addReplayCommand} from './replay';
import {addServeCommand} from './serve';
import {DEFAULT_DATA_DIR} from './withStore';

export function createProgram(): Command {
  const program = new Command('geyser')
    .description(description)
    .version(version)
    .option(
      '--data <dir>',
      `folder of the embedded database (default: ${DEFAULT_DATA_DIR}); DATABASE_URL switches to PostgreSQL`,
    )
    .configureHelp({showGlobalOptions: true})
    .showHelpAfterError('Add --help for usage.');
  addServeCommand(program);
  addImportCommand(program);
  addExportCommand(program);
  addPredictCommand(program);
  addCurateCommand(program);
  addInboxCommand(program);
  addBackupCommands(program);
  addReplayCommand(program);
  return program;
}
