import axios, {type AxiosResponse, type Method} from 'axios';
import type {z} from 'zod';

import {type ApiError, errorAnswerSchema} from '../../models/problem';
import {SECOND} from '../../models/time';
import type {Ports} from '../ports';
import {describeProblem, Refusal} from '../refusal';
import {Lines} from './lines';

/** Long enough for a full page on a weak signal. */
const TIMEOUT = 45 * SECOND;

export interface ApiRequest<Answer> {
  method: Method;
  path: string;
  params?: Record<string, string | number | undefined>;
  body?: unknown;
  token?: string | null;
  signal?: AbortSignal;
  /** An answer of any other shape, such as a hotel portal's page, counts as no answer. */
  answer: z.ZodType<Answer>;
  /**
   * For an answer that has a part on each line. It is handed each while the next travels, and has dealt
   * with all that arrived before the request resolves with the last, or rejects.
   */
  onPart?(part: Answer): Promise<void>;
}

export interface Api {
  /** Rejects with an `ApiRefusal`, or with what `onPart` threw. */
  request<Answer>(request: ApiRequest<Answer>): Promise<Answer>;
}

interface Failure {
  /** Null unless our own API answered. */
  status: number | null;
  /** How long the server asked us to stay away. */
  retryAfter: number;
  /** The request or its answer may have been too large for the link. */
  isOversized: boolean;
}

export class ApiRefusal extends Refusal {
  readonly failure: Failure;

  constructor(error: ApiError, failure: Failure) {
    super([error]);
    this.failure = failure;
  }
}

const CONNECTION_NEEDED = describeProblem({code: 'connection_needed'});

const noAnswer = (isOversized: boolean): ApiRefusal =>
  new ApiRefusal(CONNECTION_NEEDED, {status: null, retryAfter: 0, isOversized});

function jsonOf(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** `Retry-After` is either seconds or a date, which is by the sender's clock. */
function retryAfterOf({headers}: AxiosResponse): number {
  const value = String(headers['retry-after'] ?? '');
  const wait = /^\d+$/.test(value)
    ? Number(value) * SECOND
    : Date.parse(value) - Date.parse(String(headers.date));
  return wait > 0 ? wait : 0;
}

function refusalFor(response: AxiosResponse): ApiRefusal {
  const error =
    response.status >= 400
      ? errorAnswerSchema.safeParse(jsonOf(response.data)).data?.error
      : undefined;
  return new ApiRefusal(error ?? CONNECTION_NEEDED, {
    status: error ? response.status : null,
    retryAfter: retryAfterOf(response),
    isOversized: response.status === 413,
  });
}

export function createApi(ports: Pick<Ports, 'serverUrl' | 'network'>): Api {
  const http = axios.create({
    baseURL: ports.serverUrl,
    allowAbsoluteUrls: false,
    timeout: TIMEOUT,
    transitional: {clarifyTimeoutError: true},
    validateStatus: null,
    responseType: 'text',
  });

  const send = (
    {method, path, params, body, token, signal}: ApiRequest<unknown>,
    onText?: (text: string) => void,
  ): Promise<AxiosResponse> =>
    http
      .request({
        method,
        url: path,
        params,
        data: body,
        signal,
        headers: {
          ...(token && {Authorization: `Bearer ${token}`}),
          ...(body === undefined && {'Content-Type': false}),
        },
        adapter: ports.network(onText),
      })
      .catch((error: unknown) => {
        throw noAnswer(axios.isAxiosError(error) && error.code === 'ETIMEDOUT');
      });

  async function requestWhole<Answer>(
    request: ApiRequest<Answer>,
  ): Promise<Answer> {
    const response = await send(request);
    const parsed = request.answer.safeParse(jsonOf(response.data));
    if (response.status >= 300 || !parsed.success) {
      throw refusalFor(response);
    }
    return parsed.data;
  }

  async function requestParts<Answer>(
    request: ApiRequest<Answer>,
  ): Promise<Answer> {
    let last: Answer | undefined;
    let response: AxiosResponse;
    const lines = new Lines(async line => {
      const parsed = request.answer.safeParse(jsonOf(line));
      if (!parsed.success) {
        throw noAnswer(false);
      }
      last = parsed.data;
      await request.onPart?.(last);
    });
    try {
      response = await send(request, lines.add);
      // The last line need not end in a line feed.
      lines.add('\n');
    } finally {
      await lines.done();
    }
    if (last === undefined) {
      throw refusalFor(response);
    }
    return last;
  }

  return {
    request: request => (request.onPart ? requestParts : requestWhole)(request),
  };
}
