import {DAY, HOUR} from '../models/time';
import {LIMITS} from '../rules/validation';
import {describeFault} from './backend';
import {refreshActiveGeysers} from './database/geysers';
import type {Store} from './database/store';

const KEPT_FOR = {
  /** A phone may repeat a write for as long as its queue may wait. */
  receipts: LIMITS.queueAge + 20 * DAY,
  signUps: 7 * DAY,
  reports: 90 * DAY,
};

export async function runUpkeep(store: Store): Promise<void> {
  await store.commit(async commit => {
    const {db, now} = commit;
    await refreshActiveGeysers(commit);
    for (const table of ['sessions', 'codes', 'attempts'] as const) {
      await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
    }
    for (const table of ['receipts', 'signUps'] as const) {
      const oldest = now - KEPT_FOR[table];
      await db.deleteFrom(table).where('createdAt', '<', oldest).execute();
    }
    for (const table of ['events', 'crashes'] as const) {
      const oldest = now - KEPT_FOR.reports;
      await db.deleteFrom(table).where('receivedAt', '<', oldest).execute();
    }
  });
}

/** Runs the upkeep now and every hour, until the returned function is called. */
export async function scheduleUpkeep(
  store: Store,
  log: (line: string) => void,
): Promise<() => void> {
  const run = (): Promise<void> =>
    runUpkeep(store).catch((fault: unknown) =>
      log(`The upkeep failed: ${describeFault(fault)}`),
    );
  await run();
  const timer = setInterval(run, HOUR).unref();
  return () => clearInterval(timer);
}
