import type {Command} from 'commander';

import {parkClockOf} from '../../rules/parkTime';
import {readCatalogue} from '../importing/catalogue';
import {announce, toAnnounced} from '../importing/predictions';
import {parseTypedWindow, type TypedWindow} from '../importing/typedPrediction';
import {parkMoment, print, tell} from './terminal';
import {withExistingStore} from './withStore';

export function addPredictCommand(program: Command): void {
  program
    .command('predict')
    .description("enter one of the park service's predictions")
    .argument('<geyser>', 'its name, such as "Old Faithful"')
    .argument(
      '<time>',
      'park time (14:05 or "2025-06-01 14:05"), or ISO with a zone',
    )
    .option('--window <minutes>', 'minutes either side of the time')
    .option('--from <time>', 'the start of the window, in place of --window')
    .option('--to <time>', 'the end of the window, in place of --window')
    .action(
      (geyser: string, time: string, typed: TypedWindow, command: Command) =>
        withExistingStore(command, async store => {
          const now = store.now();
          const times = parseTypedWindow(time, typed, now);
          const catalogue = await readCatalogue(store.db);
          await announce(store, [
            toAnnounced({geyser, ...times, computedAt: null}, catalogue, now),
          ]);
          print(
            `${catalogue.require(geyser).name}: ${parkMoment(times.centre)} park time, window ${parkClockOf(times.windowStart)} to ${parkClockOf(times.windowEnd)}`,
          );
          if (times.windowEnd < now) {
            tell(
              'This window has already passed, so the app shows it only as history.',
            );
          }
        }),
    );
}
