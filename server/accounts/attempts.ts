import {sql} from 'kysely';

import {HOUR, MINUTE, SECOND} from '../../models/time';
import type {Backend} from '../backend';
import type {Db} from '../database/tables';
import {type Refused, tooManyAttempts} from '../refusal';
import {digest} from './secrets';

/** Limits on a network address are wide, since a whole lodge shares one. */
const ATTEMPT_LIMITS = {
  // One network runs out before the address does, so it cannot lock the owner out.
  signInFromNetwork: {most: 10, within: 15 * MINUTE},
  signIn: {most: 30, within: 15 * MINUTE},
  code: {most: 10, within: HOUR},
  mail: {most: 5, within: HOUR},
  networkAuth: {most: 1000, within: HOUR},
  networkMail: {most: 300, within: HOUR},
  networkFeedback: {most: 200, within: HOUR},
};

export interface Attempt {
  kind: keyof typeof ATTEMPT_LIMITS;
  /** An email address or a network. Only its digest is stored. */
  subject: string;
  /** Splits the subject's count by network. */
  from?: string;
}

/**
 * Counts the attempts in order, up to the first that is over its limit, and returns that refusal.
 * The counts are in the database, so that they hold across processes and restarts.
 */
export async function countAttempts(
  {store, rateLimit}: Backend,
  db: Db,
  attempts: Attempt[],
): Promise<Refused | undefined> {
  if (rateLimit === 0) {
    return undefined;
  }
  const now = store.now();
  const hasLapsed = sql<boolean>`attempts."expiresAt" <= ${now}`;
  for (const {kind, subject, from} of attempts) {
    const {most, within} = ATTEMPT_LIMITS[kind];
    const {count, expiresAt} = await db
      .insertInto('attempts')
      .values({
        subject: digest(subject),
        kind: from ? `${kind} ${digest(from)}` : kind,
        count: 1,
        expiresAt: now + within,
      })
      .onConflict(conflict =>
        conflict.columns(['subject', 'kind']).doUpdateSet({
          count: sql`case when ${hasLapsed} then 1 else attempts.count + 1 end`,
          expiresAt: sql`case when ${hasLapsed} then excluded."expiresAt" else attempts."expiresAt" end`,
        }),
      )
      .returning(['count', 'expiresAt'])
      .executeTakeFirstOrThrow();
    if (count > most) {
      return tooManyAttempts(Math.ceil((expiresAt - now) / SECOND));
    }
  }
  return undefined;
}

/** Call it before checking a secret, so that parallel guesses are counted too. */
export async function limitAttempts(
  backend: Backend,
  attempts: Attempt[],
): Promise<void> {
  const refused = await backend.store.write(db =>
    countAttempts(backend, db, attempts),
  );
  if (refused) {
    throw refused;
  }
}

/** For when the owner has proved who they are. Mail stays counted. */
export async function forgiveAttempts(db: Db, email: string): Promise<void> {
  await db
    .deleteFrom('attempts')
    .where('subject', '=', digest(email))
    .where('kind', '<>', 'mail')
    .execute();
}
