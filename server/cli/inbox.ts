import {Argument, type Command} from 'commander';

import {crashBatchSchema, eventBatchSchema} from '../../models/telemetry';
import {DAY} from '../../models/time';
import type {Store} from '../database/store';
import {limitOption} from './options';
import {parkMoment, print, quoted} from './terminal';
import {withExistingStore} from './withStore';

const USAGE_DAYS = 7;

async function printFeedback({db}: Store, limit: number): Promise<void> {
  const rows = await db
    .selectFrom('feedback')
    .selectAll()
    .orderBy('receivedAt', 'desc')
    .limit(limit)
    .execute();
  for (const {receivedAt, text, deviceInfo} of rows) {
    print(`Feedback, ${parkMoment(receivedAt)}`);
    print(quoted(text));
    if (deviceInfo) {
      print(`Device\n${quoted(deviceInfo)}`);
    }
    print('');
  }
  if (rows.length === 0) {
    print('No feedback.');
  }
}

async function printCrashes({db}: Store, limit: number): Promise<void> {
  const rows = await db
    .selectFrom('crashes')
    .select('body')
    .orderBy('receivedAt', 'desc')
    .limit(limit)
    .execute();
  for (const {body} of rows) {
    const {platform, appVersion, crashes} = crashBatchSchema.parse(
      JSON.parse(body),
    );
    for (const {fatal, errorName, time, screen, frames} of crashes) {
      print(
        `${fatal ? 'Crash' : 'Error'}, ${parkMoment(time)}, ${platform} ${appVersion}`,
      );
      print(
        quoted(
          [`${errorName} on ${screen ?? 'no screen'}`, ...frames].join('\n'),
        ),
      );
      print('');
    }
  }
  if (rows.length === 0) {
    print('No crashes.');
  }
}

async function printUsage({db, now}: Store, limit: number): Promise<void> {
  const rows = await db
    .selectFrom('events')
    .select('body')
    .where('receivedAt', '>', now() - USAGE_DAYS * DAY)
    .execute();
  const views = new Map<string, number>();
  for (const {body} of rows) {
    for (const {screen} of eventBatchSchema.parse(JSON.parse(body)).events) {
      views.set(screen, (views.get(screen) ?? 0) + 1);
    }
  }
  print(`Screen views in the last ${USAGE_DAYS} days`);
  for (const [screen, count] of [...views]
    .sort((a, b) => b[1] - a[1])
    .slice(0, limit)) {
    print(`${String(count).padStart(8)}  ${screen}`);
  }
}

const PARTS = {
  feedback: printFeedback,
  crashes: printCrashes,
  usage: printUsage,
};
type Part = keyof typeof PARTS;

export function addInboxCommand(program: Command): void {
  program
    .command('inbox')
    .description('read feedback and crash reports, newest first')
    .addArgument(
      new Argument('[part]', 'show only this').choices(Object.keys(PARTS)),
    )
    .addOption(limitOption())
    .action(
      (part: Part | undefined, {limit}: {limit: number}, command: Command) =>
        withExistingStore(command, async store => {
          for (const name of part
            ? [part]
            : (['feedback', 'crashes'] as const)) {
            await PARTS[name](store, limit);
          }
        }),
    );
}
