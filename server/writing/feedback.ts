import {randomUUID} from 'node:crypto';

import type {Feedback} from '../../models/writes';
import {checkFeedback, firstProblem, hasControl} from '../../rules/validation';
import type {Commit} from '../database/commit';
import {refuseIfBroken} from '../refusal';
import {DONE, type WriteResult} from './result';

/** Feedback is stored with no author, whoever sent it. */
export async function addFeedback(
  {db, now}: Commit,
  {text, deviceInfo}: Feedback,
): Promise<WriteResult> {
  refuseIfBroken([
    ...checkFeedback(text),
    ...firstProblem('deviceInfo', {
      text_has_control: hasControl(deviceInfo ?? ''),
    }),
  ]);
  await db
    .insertInto('feedback')
    .values({id: randomUUID(), receivedAt: now, text: text.trim(), deviceInfo})
    .execute();
  return DONE;
}
