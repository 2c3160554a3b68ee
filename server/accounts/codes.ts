import {type Instant, MINUTE} from '../../models/time';
import type {CodeRow, Db} from '../database/tables';
import {CODE_MINUTES} from '../mail/messages';
import {type Refused, refusal} from '../refusal';
import {digest, newCode} from './secrets';

type CodeUse = Pick<CodeRow, 'email' | 'purpose'>;

export const codeWrong = (): Refused => refusal(422, 'code_wrong', 'code');

/** Earlier codes stay good until they expire, since mail can arrive out of order. */
export async function issueCode(
  db: Db,
  use: CodeUse & Pick<CodeRow, 'signUp'>,
  now: Instant,
): Promise<string> {
  const code = newCode();
  await db
    .insertInto('codes')
    .values({
      ...use,
      codeHash: digest(code),
      expiresAt: now + CODE_MINUTES * MINUTE,
    })
    .execute();
  return code;
}

/** Uses up the code, and with it every other code of the address. A later refusal rolls that back. */
export async function redeemCode(
  db: Db,
  {email, purpose}: CodeUse,
  code: string,
  now: Instant,
): Promise<CodeRow> {
  const redeemed = await db
    .deleteFrom('codes')
    .where('email', '=', email)
    .where('purpose', '=', purpose)
    .where('codeHash', '=', digest(code))
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
  if (!redeemed) {
    throw codeWrong();
  }
  await db.deleteFrom('codes').where('email', '=', email).execute();
  return redeemed;
}
