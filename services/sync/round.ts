import type {Instant} from '../../models/time';
import {ApiRefusal} from '../api/client';
import {writeFact} from '../database/facts';
import {Refusal} from '../refusal';
import type {SyncContext} from './context';
import {
  closeLongAbsence,
  downloadRecent,
  downloadSlowGeysers,
  refreshStale,
} from './essentials';
import {syncOwnData} from './ownData';
import {pullPage} from './pull';
import type {RangeOptions} from './ranges';
import type {SyncStep, SyncTrouble} from './status';
import {uploadOutbox} from './upload';

export function troubleOf(error: unknown): SyncTrouble {
  if (error instanceof ApiRefusal) {
    return error.failure.status === null ? 'unreachable' : 'server';
  }
  const code = error instanceof Refusal ? error.problems[0].code : null;
  return code === 'server_trouble' ? 'server' : 'storage';
}

/** Returns what went wrong. Reading goes on after a failed upload, unless there is no signal for it either. */
async function upload(context: SyncContext): Promise<SyncTrouble | null> {
  try {
    return (await uploadOutbox(context)) ? 'server' : null;
  } catch (error) {
    if (troubleOf(error) === 'unreachable') {
      throw error;
    }
    return troubleOf(error);
  }
}

/** One whole sync. Returns the trouble that it could work around, and throws any other. */
export async function syncRound(
  context: SyncContext,
  now: () => Instant,
  report: (step: SyncStep, fraction: number) => void,
): Promise<SyncTrouble | null> {
  const step = (name: SyncStep): RangeOptions => {
    report(name, 0);
    return {onProgress: fraction => report(name, fraction)};
  };

  step('upload');
  const uploadTrouble = await upload(context);

  const recent = step('recent');
  await closeLongAbsence(context, now());
  let hasMore = await pullPage(context, recent);
  await downloadRecent(context, recent);
  while (hasMore) {
    hasMore = await pullPage(context, recent);
  }
  await context.db.writeDownloaded(async tx => {
    const serverTime = context.link.serverNow();
    await writeFact(tx, 'lastSync', {phoneTime: now(), serverTime});
    tx.touch();
  });

  const history = step('history');
  await refreshStale(context, history);
  await downloadSlowGeysers(context, history);
  await syncOwnData(context);
  return uploadTrouble;
}
