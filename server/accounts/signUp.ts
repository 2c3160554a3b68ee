import {randomUUID} from 'node:crypto';

import type {SignedIn, SignUp, Verify} from '../../models/account';
import type {Instant} from '../../models/time';
import {checkSignUp, checkVerify} from '../../rules/accountValidation';
import type {Backend} from '../backend';
import type {Db, SignUpRow} from '../database/tables';
import {findUser, insertUser} from '../database/users';
import type {Mail} from '../mail/mailer';
import {accountExistsMail, confirmationMail} from '../mail/messages';
import {Refused, refuseIfBroken} from '../refusal';
import {forgiveAttempts, limitAttempts} from './attempts';
import {codeWrong, issueCode, redeemCode} from './codes';
import {deliver, mailAttempts, mailDiscreetly} from './mailing';
import {hashPassword, newSalt} from './secrets';
import {beginSession} from './sessions';

// Anyone can sign up with any address, so sign-ups never replace each other: each password has
// its own row and its own codes. One is stored even when the address has an account, so that
// signing in with it afterwards answers the same in both cases.

/** Newest first. */
export const signUpsOf = (db: Db, email: string): Promise<SignUpRow[]> =>
  db
    .selectFrom('signUps')
    .selectAll()
    .where('email', '=', email)
    .orderBy('createdAt', 'desc')
    .execute();

/** An address's sign-ups share a salt, so that one hash finds the match however many there are. */
export async function matchSignUp(
  db: Db,
  email: string,
  password: string,
): Promise<{salt: string; passwordHash: string; match?: SignUpRow}> {
  const signUps = await signUpsOf(db, email);
  const salt = signUps[0]?.salt ?? newSalt();
  const passwordHash = await hashPassword(password, salt);
  const match = signUps.find(row => row.passwordHash === passwordHash);
  return {salt, passwordHash, match};
}

export async function composeConfirmation(
  db: Db,
  {email, passwordHash}: Pick<SignUpRow, 'email' | 'passwordHash'>,
  now: Instant,
): Promise<Mail> {
  const use = {email, purpose: 'confirm', signUp: passwordHash} as const;
  const code = await issueCode(db, use, now);
  return (await findUser(db, email))
    ? accountExistsMail(email)
    : confirmationMail(email, code);
}

export async function signUp(
  backend: Backend,
  form: SignUp,
  network: string,
): Promise<void> {
  refuseIfBroken(checkSignUp(form));
  const {store} = backend;
  const {email, fullName, password} = form;
  await limitAttempts(backend, mailAttempts(email, network));
  const {salt, passwordHash} = await matchSignUp(store.db, email, password);
  const mail = await store.write(async db => {
    const createdAt = store.now();
    await db
      .insertInto('signUps')
      .values({email, passwordHash, salt, fullName, createdAt})
      .onConflict(conflict =>
        conflict
          .columns(['email', 'passwordHash'])
          .doUpdateSet({fullName, createdAt}),
      )
      .execute();
    return composeConfirmation(db, {email, passwordHash}, createdAt);
  });
  if (!(await deliver(backend, mail))) {
    throw new Refused(503, {
      code: 'mail_failed',
      message: 'The email with your code could not be sent. Try again later.',
    });
  }
}

export const resendCode = (
  backend: Backend,
  email: string,
  network: string,
): Promise<void> =>
  mailDiscreetly(backend, email, network, async (db, now) => {
    const signUps = await signUpsOf(db, email);
    if (signUps.length === 0) {
      return undefined;
    }
    // With several sign-ups there is no telling whose request this is.
    const passwordHash = signUps.length === 1 ? signUps[0].passwordHash : '';
    return composeConfirmation(db, {email, passwordHash}, now);
  });

/** Turns the address's sign-ups into its account. */
export async function openAccount(
  db: Db,
  {email, fullName}: SignUpRow,
  passwordHash: string | null,
  now: Instant,
): Promise<SignedIn> {
  const user = {id: randomUUID(), email, fullName};
  await insertUser(db, {...user, passwordHash}, now);
  await db.deleteFrom('signUps').where('email', '=', email).execute();
  await forgiveAttempts(db, email);
  return beginSession(db, user, now);
}

export const limitCodeAttempts = (
  backend: Backend,
  email: string,
  network: string,
): Promise<void> =>
  limitAttempts(backend, [
    {kind: 'networkAuth', subject: network},
    {kind: 'code', subject: email},
  ]);

/**
 * The code proves the address. The password, if sent, says which sign-up is the caller's.
 * Otherwise it is the code's own, and with none the account has no password until a reset.
 */
export async function confirmSignUp(
  backend: Backend,
  form: Verify & {password?: string},
  network: string,
): Promise<SignedIn> {
  refuseIfBroken(checkVerify(form));
  const {store} = backend;
  const {email, code, password} = form;
  await limitCodeAttempts(backend, email, network);
  const typed = password && (await matchSignUp(store.db, email, password));
  return store.write(async db => {
    const now = store.now();
    const use = {email, purpose: 'confirm'} as const;
    const redeemed = await redeemCode(db, use, code, now);
    const chosenHash = typed ? typed.passwordHash : redeemed.signUp;
    const signUps = await signUpsOf(db, email);
    const chosen = chosenHash
      ? signUps.find(row => row.passwordHash === chosenHash)
      : signUps[0];
    if (!chosen || (await findUser(db, email))) {
      throw codeWrong();
    }
    return openAccount(db, chosen, chosenHash || null, now);
  });
}
