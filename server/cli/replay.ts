import type {Command} from 'commander';

import type {Estimate} from '../../models/prediction';
import type {Report} from '../../models/report';
import {ALL_TIME, DAY, toIso} from '../../models/time';
import {nameKey} from '../../rules/geyserNames';
import {HISTORY} from '../../rules/predictions/forecast';
import {forecastAfter} from '../../rules/predictions/replay';
import {type FileEruption, readEruptions} from '../files/eruptions';
import type {ReadOptions} from '../files/rows';
import {dateOrderOption, encodingOption, wholeNumber} from './options';
import {print, tell} from './terminal';

const MOST_DAYS = HISTORY.within / DAY;

const written = (estimate: Estimate | null) =>
  estimate && {
    windowStart: toIso(estimate.windowStart),
    centre: toIso(estimate.centre),
    windowEnd: toIso(estimate.windowEnd),
    basisCount: estimate.basisCount,
  };

/** One line of JSON for each report, in time order, made from that report and earlier ones. */
function* replayLines(
  eruptions: readonly FileEruption[],
  days: number,
): Generator<string> {
  const geysers = new Map<string, {name: string; reports: Report[]}>();
  const shown = eruptions.filter(({status}) => status !== 'hidden');
  for (const row of shown.sort((a, b) => a.time - b.time)) {
    const key = nameKey(row.geyser);
    const {name, reports} = geysers.get(key) ?? {name: row.geyser, reports: []};
    geysers.set(key, {name, reports});
    // As after an import, a file's observers have no accounts and count as unknown.
    reports.push({
      id: String(reports.length),
      time: row.time,
      uncertaintyMin: row.uncertaintyMin,
      type: row.type,
      durationSec: row.durationSec,
      authorId: null,
      status: row.status,
    });
    const last = reports.length - 1;
    const forecast = forecastAfter(reports, last, [ALL_TIME], days * DAY);
    yield JSON.stringify({
      geyser: name,
      after: toIso(row.time),
      standard: written(forecast.standard),
      adjusted: written(forecast.adjusted),
    });
  }
}

async function replay(
  file: string,
  {days, ...reading}: ReadOptions & {days: number},
): Promise<void> {
  const eruptions: FileEruption[] = [];
  for await (const row of readEruptions(file, reading)) {
    if ('problem' in row) {
      tell(`Skipped ${row.place}: ${row.problem}`);
    } else {
      eruptions.push(row.value);
    }
  }
  if (eruptions.length === 0) {
    throw new Error(`${file} holds no eruption that can be read.`);
  }
  for (const line of replayLines(eruptions, days)) {
    print(line);
  }
}

export function addReplayCommand(program: Command): void {
  program
    .command('replay')
    .description(
      'print what the app would have predicted after each report of a file',
    )
    .argument('<file>', 'eruptions as JSON, CSV or TSV')
    .option(
      '--days <n>',
      'days of history to learn from',
      wholeNumber(1, MOST_DAYS),
      MOST_DAYS,
    )
    .addOption(dateOrderOption())
    .addOption(encodingOption())
    .action(replay);
}
