import {z} from 'zod';

import {
  doneSchema,
  emailOnlySchema,
  resetPasswordSchema,
  signedInSchema,
  signInSchema,
  signUpSchema,
  verifySchema,
} from '../../models/account';
import {endSession} from '../accounts/sessions';
import {requestReset, resetPassword, signIn} from '../accounts/signIn';
import {confirmSignUp, resendCode, signUp} from '../accounts/signUp';
import type {Backend} from '../backend';
import {
  type Api,
  ERRORS,
  NEEDS_TOKEN,
  networkOf,
  OK,
  tokenOf,
} from '../http/api';

const done = {200: doneSchema, ...ERRORS};
const signedIn = {200: signedInSchema, ...ERRORS};

export function addAuthRoutes(api: Api, backend: Backend): void {
  api.post(
    '/auth/signup',
    {
      schema: {
        summary: 'Start an account, and mail its 8-digit code',
        body: signUpSchema,
        response: done,
      },
    },
    async request => {
      await signUp(backend, request.body, networkOf(request));
      return OK;
    },
  );

  api.post(
    '/auth/resend',
    {
      schema: {
        summary: 'Mail another code for a sign-up',
        body: emailOnlySchema,
        response: done,
      },
    },
    async request => {
      await resendCode(backend, request.body.email, networkOf(request));
      return OK;
    },
  );

  api.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Confirm the address with its code, and sign in',
        body: verifySchema.extend({password: z.string().optional()}),
        response: signedIn,
      },
    },
    request => confirmSignUp(backend, request.body, networkOf(request)),
  );

  api.post(
    '/auth/signin',
    {schema: {summary: 'Sign in', body: signInSchema, response: signedIn}},
    request => signIn(backend, request.body, networkOf(request)),
  );

  api.post(
    '/auth/signout',
    {
      schema: {
        summary: 'End this sign-in',
        security: NEEDS_TOKEN,
        response: done,
      },
    },
    async request => {
      const token = tokenOf(request);
      if (token) {
        await backend.store.write(db => endSession(db, token));
      }
      return OK;
    },
  );

  api.post(
    '/auth/forgot',
    {
      schema: {
        summary: 'Mail a code for a password reset',
        body: emailOnlySchema,
        response: done,
      },
    },
    async request => {
      await requestReset(backend, request.body.email, networkOf(request));
      return OK;
    },
  );

  api.post(
    '/auth/reset',
    {
      schema: {
        summary: 'Set a new password, end other sign-ins, and sign in',
        body: resetPasswordSchema,
        response: signedIn,
      },
    },
    request => resetPassword(backend, request.body, networkOf(request)),
  );
}
