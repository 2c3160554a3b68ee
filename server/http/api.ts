import type {IncomingMessage, ServerResponse} from 'node:http';

import {normalizeIP} from '@fastify/rate-limit';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';

import type {User} from '../../models/account';
import {errorAnswerSchema} from '../../models/problem';
import {userOfToken} from '../accounts/sessions';
import type {Store} from '../database/store';
import {refusal} from '../refusal';

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const OK = {ok: true} as const;

/** For a route's `schema`. */
export const ERRORS = {'4xx': errorAnswerSchema, '5xx': errorAnswerSchema};
export const NEEDS_TOKEN = [{bearer: []}];
export const TAKES_TOKEN: Record<string, string[]>[] = [{}, ...NEEDS_TOKEN];

/** Undefined with no `Authorization` header. A header of another form gives a token that nobody has. */
export const tokenOf = ({headers}: FastifyRequest): string | undefined =>
  headers.authorization?.replace(/^Bearer +/i, '');

/** The client's address. One IPv6 customer has a whole /64, which counts as one. */
export const networkOf = (request: FastifyRequest): string =>
  normalizeIP(request.ip ?? '');

export async function requireUser(
  store: Store,
  request: FastifyRequest,
): Promise<User> {
  const user = await userOfToken(store.db, tokenOf(request), store.now());
  if (!user) {
    throw refusal(401, 'sign_in_needed');
  }
  return user;
}
