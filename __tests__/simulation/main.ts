import {program} from 'commander';

import {wholeNumber} from '../../server/cli/options';
import {createSimulation} from './simulation';

const fromOne = wholeNumber(1, Number.MAX_SAFE_INTEGER);

program
  .name('npm run simulate --')
  .description(
    'Runs phones against the server under random faults, and judges the outcome.',
  )
  .option('--seeds <count>', 'how many seeds to run', fromOne, 200)
  .option('--first <seed>', 'the first seed', fromOne, 1)
  .option('--no-idempotency', 'make the server forget keys, which must fail')
  .action(async ({seeds, first, idempotency}) => {
    const simulation = await createSimulation({idempotency});
    const total = {seeds: 0, writes: 0, failed: 0};
    for (let seed = first; seed < first + seeds && !process.exitCode; seed++) {
      try {
        const {writes, failed} = await simulation.run(seed);
        total.seeds++;
        total.writes += writes;
        total.failed += failed;
      } catch (error) {
        const flag = idempotency ? '' : ' --no-idempotency';
        console.error(error);
        console.error(
          `Seed ${seed} failed. Repeat it: npm run simulate -- --first ${seed} --seeds 1${flag}`,
        );
        process.exitCode = 1;
      }
    }
    await simulation.close();
    console.log(
      `${total.seeds} seeds without a fault: ${total.writes} writes, ${total.failed} of them refused as the record predicts.`,
    );
  })
  .parseAsync();
