import type {StoreApi} from 'zustand/vanilla';

import {
  doneSchema,
  type OwnEntries,
  ownEntriesSchema,
  type ResetPassword,
  signedInSchema,
  type SignIn,
  type SignUp,
  type Verify,
} from '../../models/account';
import type {Problem} from '../../models/problem';
import {
  checkEmail,
  checkResetPassword,
  checkSignIn,
  checkSignUp,
  checkVerify,
} from '../../rules/accountValidation';
import type {Api} from '../api/client';
import {eraseAccount} from '../database/accounts';
import type {Database} from '../database/database';
import {refuseIfAny} from '../refusal';
import type {Session, SessionState} from './session';

export interface Account {
  session: StoreApi<SessionState>;
  /** Mails a code. `verify` then signs the user in. */
  signUp(form: SignUp): Promise<void>;
  verify(form: Verify): Promise<void>;
  resendCode(email: string): Promise<void>;
  signIn(form: SignIn): Promise<void>;
  requestReset(email: string): Promise<void>;
  resetPassword(form: ResetPassword): Promise<void>;
  /** Works offline, and keeps the user's unsent writes for their return. */
  signOut(): Promise<void>;
  /** Needs a connection. The user's unsent writes go too. */
  deleteAccount(): Promise<void>;
  entriesPage(after?: string): Promise<OwnEntries>;
}

interface Parts {
  api: Api;
  db: Database;
  session: Session;
  syncSoon(): void;
  betweenDownloads(work: () => Promise<void>): Promise<void>;
}

export function createAccount({
  api,
  db,
  session,
  syncSoon,
  betweenDownloads,
}: Parts): Account {
  // A stranger can sign up with the same address. The password tells the server which sign-up a code confirms.
  let unconfirmed: SignIn | null = null;
  const passwordFor = (email: string): string | undefined =>
    unconfirmed?.email.trim().toLowerCase() === email.trim().toLowerCase()
      ? unconfirmed.password
      : undefined;

  async function mailCode(
    path: string,
    body: {email: string},
    problems: Problem[],
  ): Promise<void> {
    refuseIfAny(problems);
    await api.request({method: 'POST', path, body, answer: doneSchema});
  }

  async function enter(
    path: string,
    body: Partial<ResetPassword>,
    problems: Problem[],
  ): Promise<void> {
    refuseIfAny(problems);
    await session.begin(
      await api.request({method: 'POST', path, body, answer: signedInSchema}),
    );
    unconfirmed = null;
    syncSoon();
  }

  return {
    session: session.store,
    signUp(form) {
      unconfirmed = form;
      return mailCode('/auth/signup', form, checkSignUp(form));
    },
    signIn(form) {
      unconfirmed = form;
      return enter('/auth/signin', form, checkSignIn(form));
    },
    resendCode: email => mailCode('/auth/resend', {email}, checkEmail(email)),
    requestReset: email => mailCode('/auth/forgot', {email}, checkEmail(email)),
    verify: form =>
      enter(
        '/auth/verify',
        {...form, password: passwordFor(form.email)},
        checkVerify(form),
      ),
    resetPassword: form => enter('/auth/reset', form, checkResetPassword(form)),

    async signOut() {
      const token = session.credentials?.token;
      await session.end();
      if (token) {
        // Without signal the token stays valid until it expires, but no copy of it is left.
        api
          .request({
            method: 'POST',
            path: '/auth/signout',
            token,
            answer: doneSchema,
          })
          .catch(() => undefined);
      }
    },

    async deleteAccount() {
      const {id} = session.requireUser();
      await session.request(session.credentials, {
        method: 'DELETE',
        path: '/account',
        answer: doneSchema,
      });
      // The parts of a download share their authors, so none may vanish between two of them.
      await betweenDownloads(() => db.write(tx => eraseAccount(tx, id)));
      await session.endIfErased();
      syncSoon();
    },

    entriesPage: after =>
      session.request(session.credentials, {
        method: 'GET',
        path: '/account/entries',
        params: {after},
        answer: ownEntriesSchema,
      }),
  };
}
