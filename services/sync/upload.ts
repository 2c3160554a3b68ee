import {z} from 'zod';

import type {QueuedWrite} from '../../models/views';
import {
  MAX_BATCH_WRITES,
  MAX_BODY_BYTES,
  packedBatchAnswerSchema,
  writeSchema,
} from '../../models/writes';
import {heldBack} from '../../rules/uploadOrder';
import {type Credentials, isUnauthorised} from '../account/session';
import {markAttempted, readWritesBy} from '../database/outbox';
import type {Transaction} from '../database/sql';
import type {SyncContext} from './context';
import {admitAnswer} from './epoch';
import {applyChanges} from './mirror';
import {settleOutcomes} from './outcomes';

/** A character of JSON is at most 3 bytes. The rest is room for keys. */
const MAX_BATCH_CHARACTERS = MAX_BODY_BYTES / 4;

function sendableOf(queue: QueuedWrite[]): QueuedWrite[] {
  const waiting = heldBack(queue);
  return queue.filter(item => !item.error && !waiting.has(item));
}

/** Marks them as attempted in the same transaction, so that no edit can change one after it was read. */
async function takeBatch(
  tx: Transaction,
  {link}: SyncContext,
  userId: string | null,
  sentKeys: Set<string>,
): Promise<QueuedWrite[]> {
  let room = link.portionOf(MAX_BATCH_CHARACTERS);
  const batch = sendableOf(await readWritesBy(tx, userId))
    .filter(item => !sentKeys.has(item.key))
    .slice(0, link.portionOf(MAX_BATCH_WRITES))
    .filter((item, index) => {
      room -= JSON.stringify(item.write).length;
      return index === 0 || room >= 0;
    });
  await markAttempted(tx, batch);
  return batch;
}

/** Returns false when there was nothing to send. */
async function uploadBatch(
  context: SyncContext,
  credentials: Credentials | null,
  sentKeys: Set<string>,
): Promise<boolean> {
  const {db, link, newId} = context;
  const userId = credentials?.userId ?? null;
  const batch = await db.write(tx => takeBatch(tx, context, userId, sentKeys));
  if (batch.length === 0) {
    return false;
  }
  batch.forEach(({key}) => sentKeys.add(key));
  const answer = await link.request(credentials, {
    method: 'POST',
    path: '/batch',
    body: {
      writes: batch.map(({key, write}) => ({
        key,
        write: z.encode(writeSchema, write),
      })),
    },
    answer: packedBatchAnswerSchema,
  });
  await db.write(async tx => {
    await admitAnswer(tx, answer);
    await settleOutcomes(tx, userId, answer.outcomes, newId);
    await applyChanges(tx, answer, 'upload');
  });
  return true;
}

/** Sends each sendable write once. Returns whether the server left any of them unsettled. */
async function uploadAs(
  context: SyncContext,
  credentials: Credentials | null,
): Promise<boolean> {
  const {db, link, session} = context;
  const readQueue = (): Promise<QueuedWrite[]> =>
    db.read(sql => readWritesBy(sql, credentials?.userId ?? null));
  if ((await readQueue()).length === 0) {
    return false;
  }
  const sentKeys = new Set<string>();
  const isCurrent = (): boolean =>
    credentials === null || credentials === session.credentials;
  while (
    await link.inTurn(
      async () => isCurrent() && uploadBatch(context, credentials, sentKeys),
    )
  );
  return (await readQueue()).some(
    item => !item.error && sentKeys.has(item.key),
  );
}

/** Returns whether the server left any write unsettled. */
export async function uploadOutbox(context: SyncContext): Promise<boolean> {
  const {credentials} = context.session;
  const ownStuck =
    credentials !== null &&
    (await uploadAs(context, credentials).catch((error: unknown) => {
      // An expired sign-in pauses this user's uploads, and nothing else.
      if (isUnauthorised(error)) {
        return false;
      }
      throw error;
    }));
  // Always without a token: keys are per user, so a retry under another account would double it.
  const feedbackStuck = await uploadAs(context, null);
  return ownStuck || feedbackStuck;
}
