import type {SignedIn, User} from '../../models/account';
import {DAY, type Instant} from '../../models/time';
import type {Db} from '../database/tables';
import {digest, newToken} from './secrets';

const SESSION_LENGTH = 180 * DAY;

export async function beginSession(
  db: Db,
  {id, fullName, email}: User,
  now: Instant,
): Promise<SignedIn> {
  const accessToken = newToken();
  await db
    .insertInto('sessions')
    .values({
      tokenHash: digest(accessToken),
      userId: id,
      expiresAt: now + SESSION_LENGTH,
    })
    .execute();
  return {user: {id, fullName, email}, accessToken};
}

/** Undefined unless the token is live. */
export async function userOfToken(
  db: Db,
  token: string | undefined,
  now: Instant,
): Promise<User | undefined> {
  if (token === undefined) {
    return undefined;
  }
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'fullName', 'email'])
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', now)
    .where('isSuspended', '=', 0)
    .executeTakeFirst();
}

export async function endSession(db: Db, token: string): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('tokenHash', '=', digest(token))
    .execute();
}

export async function endSessionsOf(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}
