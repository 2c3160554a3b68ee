import type {Write} from '../../models/writes';
import {digest} from '../accounts/secrets';
import type {Commit} from '../database/commit';
import {Refused} from '../refusal';
import {DONE, type WriteResult} from './result';

const keyReused = (): Refused =>
  new Refused(422, {
    code: 'key_reused',
    message: 'This idempotency key was already used for a different write.',
  });

/** Runs `perform` the first time that its owner sends the key, and repeats that result from then on. */
export async function onlyOnce(
  {db, now}: Commit,
  {owner, key, write}: {owner: string; key: string; write: Write},
  perform: () => Promise<WriteResult>,
): Promise<WriteResult> {
  const fingerprint = digest(JSON.stringify(write));
  const receipt = await db
    .selectFrom('receipts')
    .select(['fingerprint', 'status', 'answer'])
    .where('owner', '=', owner)
    .where('key', '=', key)
    .executeTakeFirst();
  if (receipt) {
    if (receipt.fingerprint !== fingerprint) {
      throw keyReused();
    }
    return {status: receipt.status, answer: JSON.parse(receipt.answer)};
  }
  const result = await perform();
  await db
    .insertInto('receipts')
    .values({
      owner,
      key,
      fingerprint,
      status: result.status,
      answer: JSON.stringify(result.answer),
      createdAt: now,
    })
    .execute();
  return result;
}

/** Answers quote the entry, and must not outlast it. A late repeat still gets its first status. */
export async function forgetAnswersAbout(
  {db}: Commit,
  owner: string,
  entryId: string,
): Promise<void> {
  await db
    .updateTable('receipts')
    .set({answer: JSON.stringify(DONE.answer)})
    .where('owner', '=', owner)
    .where('answer', 'like', `%${entryId}%`)
    .execute();
}
