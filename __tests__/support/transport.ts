import axios, {AxiosError} from 'axios';
import type {FastifyInstance, InjectOptions} from 'fastify';

import type {Network} from '../../services/ports';

export interface Request {
  method: string;
  /** The path with its query. */
  url: string;
  headers: Record<string, string>;
  body?: string;
}

export interface Answer {
  status: number;
  headers: Record<string, string>;
  body: string;
  /** The connection fails once the body has arrived. */
  cutBy?: AxiosError;
}

export type Transport = (request: Request) => Promise<Answer>;

export const NO_SIGNAL = new AxiosError('Network Error', 'ERR_NETWORK');
export const TIMED_OUT = new AxiosError('timeout', 'ETIMEDOUT');
export const PORTAL_PAGE: Answer = {
  status: 200,
  headers: {'content-type': 'text/html'},
  body: '<!doctype html><title>Lodge Wi-Fi</title><p>Accept the terms to continue.',
};

/** Hands requests to the real server without a socket. */
export const injectInto =
  (app: Pick<FastifyInstance, 'inject'>): Transport =>
  async request => {
    const answer = await app.inject(request as InjectOptions);
    return {
      status: answer.statusCode,
      headers: answer.headers as Answer['headers'],
      body: answer.body,
    };
  };

export const networkOf =
  (transport: Transport): Network =>
  onText =>
  async config => {
    const {status, headers, body, cutBy} = await transport({
      method: config.method!.toUpperCase(),
      url: axios.getUri({...config, baseURL: undefined}),
      headers: config.headers.toJSON(true) as Request['headers'],
      body: config.data,
    });
    if (status === 200) {
      onText?.(body);
    }
    if (cutBy) {
      throw cutBy;
    }
    return {status, statusText: '', headers, data: body, config};
  };

export const refusalAnswer = (status: number, headers = {}): Answer => ({
  status,
  headers,
  body: JSON.stringify({
    error: {code: 'server_trouble', message: 'Try later.'},
  }),
});

/** The server does its work, and the phone never hears of it. */
export async function loseAnswer(
  _request: Request,
  forward: () => Promise<Answer>,
): Promise<Answer> {
  await forward();
  throw TIMED_OUT;
}
