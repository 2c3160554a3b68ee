import type {ResetPassword, SignedIn, SignIn} from '../../models/account';
import type {Instant} from '../../models/time';
import {checkResetPassword, checkSignIn} from '../../rules/accountValidation';
import type {Backend} from '../backend';
import type {Db, SignUpRow, UserRow} from '../database/tables';
import {findUser} from '../database/users';
import {resetMail} from '../mail/messages';
import {refusal, refuseIfBroken} from '../refusal';
import {countAttempts, forgiveAttempts, limitAttempts} from './attempts';
import {codeWrong, issueCode, redeemCode} from './codes';
import {deliver, mailAttempts, mailDiscreetly} from './mailing';
import {hashPassword, matchesPassword} from './secrets';
import {beginSession, endSessionsOf} from './sessions';
import {
  composeConfirmation,
  limitCodeAttempts,
  matchSignUp,
  openAccount,
  signUpsOf,
} from './signUp';

async function admit(db: Db, user: UserRow, now: Instant): Promise<SignedIn> {
  if (user.isSuspended) {
    throw refusal(403, 'account_suspended');
  }
  await forgiveAttempts(db, user.email);
  return beginSession(db, user, now);
}

async function remindToConfirm(
  backend: Backend,
  pending: SignUpRow,
  network: string,
): Promise<void> {
  const {store} = backend;
  const mail = await store.write(async db =>
    (await countAttempts(backend, db, mailAttempts(pending.email, network)))
      ? undefined
      : composeConfirmation(db, pending, store.now()),
  );
  if (mail) {
    await deliver(backend, mail);
  }
}

export async function signIn(
  backend: Backend,
  form: SignIn,
  network: string,
): Promise<SignedIn> {
  refuseIfBroken(checkSignIn(form));
  const {store} = backend;
  const {email, password} = form;
  await limitAttempts(backend, [
    {kind: 'networkAuth', subject: network},
    {kind: 'signInFromNetwork', subject: email, from: network},
    {kind: 'signIn', subject: email},
  ]);
  const checkedHash = (await findUser(store.db, email))?.passwordHash;
  if (await matchesPassword(checkedHash, password)) {
    // A commit queues behind a reset, which may have changed the password during the check.
    return store.commit(async ({db, now}) => {
      const user = await findUser(db, email);
      if (!user || user.passwordHash !== checkedHash) {
        throw refusal(401, 'credentials_wrong');
      }
      return admit(db, user, now);
    });
  }
  const {match} = await matchSignUp(store.db, email, password);
  if (!match) {
    throw refusal(401, 'credentials_wrong');
  }
  await remindToConfirm(backend, match, network);
  throw refusal(403, 'email_unconfirmed');
}

export const requestReset = (
  backend: Backend,
  email: string,
  network: string,
): Promise<void> =>
  mailDiscreetly(backend, email, network, async (db, now) => {
    const isKnown =
      (await findUser(db, email)) ?? (await signUpsOf(db, email))[0];
    const use = {email, purpose: 'reset', signUp: ''} as const;
    return isKnown && resetMail(email, await issueCode(db, use, now));
  });

/** Ends every other sign-in. The code proves the address, so it also completes a sign-up. */
export async function resetPassword(
  backend: Backend,
  form: ResetPassword,
  network: string,
): Promise<SignedIn> {
  refuseIfBroken(checkResetPassword(form));
  const {email, code, password} = form;
  await limitCodeAttempts(backend, email, network);
  const passwordHash = await hashPassword(password);
  return backend.store.commit(async ({db, now}) => {
    await redeemCode(db, {email, purpose: 'reset'}, code, now);
    const user = await findUser(db, email);
    if (!user) {
      const [pending] = await signUpsOf(db, email);
      if (!pending) {
        throw codeWrong();
      }
      return openAccount(db, pending, passwordHash, now);
    }
    await db
      .updateTable('users')
      .set({passwordHash})
      .where('id', '=', user.id)
      .execute();
    await endSessionsOf(db, user.id);
    return admit(db, user, now);
  });
}
