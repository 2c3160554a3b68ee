import type {ApiError} from '../../models/problem';
import type {QueuedWrite} from '../../models/views';
import {entryIdOf, type Outcome, type Write} from '../../models/writes';
import {tidyEntry} from '../../rules/validation';
import {
  markFailed,
  readWritesBy,
  readWritesOnEntry,
  removeWrites,
  replaceWrite,
} from '../database/outbox';
import type {Transaction} from '../database/sql';

/** Statuses that the same write would get again. Any other leaves it pending. */
const FINAL_REFUSALS = [400, 403, 404, 409, 422];

/** What the user did to the entry during the upload decides what becomes of a refused write. */
async function settleRefusal(
  tx: Transaction,
  item: QueuedWrite,
  {status, error}: {status: number; error: ApiError},
  newKey: string,
): Promise<void> {
  const {write} = item;
  const onEntry = await readWritesOnEntry(
    tx,
    item.userId,
    entryIdOf(write) ?? '',
  );
  const next = onEntry.find(
    later =>
      later.seq > item.seq &&
      !later.error &&
      (later.write.op === 'edit' || later.write.op === 'delete'),
  );
  if (write.op === 'create' && next?.write.op === 'delete') {
    // The delete still goes, in case the refusal was of a repeat.
    return removeWrites(tx, [item]);
  }
  if (
    (write.op !== 'create' && write.op !== 'edit') ||
    next?.write.op !== 'edit'
  ) {
    return markFailed(tx, item.seq, error);
  }
  // The later edit is the user's whole draft. It takes the refused write's place and its base.
  const fields = tidyEntry(next.write.body);
  await removeWrites(tx, [next]);
  const body = {...write.body, ...fields};
  await replaceWrite(tx, item.seq, newKey, {...write, body} as Write);
  if (status === 409) {
    await markFailed(tx, item.seq, error);
  }
}

/** Records what the server made of one user's writes. */
export async function settleOutcomes(
  tx: Transaction,
  userId: string | null,
  outcomes: readonly Outcome[],
  newId: () => string,
): Promise<void> {
  // Read afresh: the user may have withdrawn a write during the upload.
  const queue = await readWritesBy(tx, userId);
  const byKey = new Map(queue.map(item => [item.key, item]));
  const accepted: QueuedWrite[] = [];
  for (const {key, status, error} of outcomes) {
    const item = byKey.get(key);
    if (!item) {
      continue;
    }
    const wasAlreadyGone = item.write.op === 'delete' && status === 404;
    if ((status >= 200 && status < 300) || wasAlreadyGone) {
      accepted.push(item);
    } else if (error && FINAL_REFUSALS.includes(status)) {
      await settleRefusal(tx, item, {status, error}, newId());
      tx.touch('all');
    }
  }
  await removeWrites(tx, accepted);
  tx.touch();
}
