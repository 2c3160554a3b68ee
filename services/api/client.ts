import axios, {type AxiosResponse, type Method} from 'axios';
import type {z} from 'zod';

import {type ApiError, errorAnswerSchema} from '../../models/problem';
import {SECOND} from '../../models/time';
import type {Ports} from '../ports';
import {describeProblem, Refusal} from '../refusal';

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
}

export interface Api {
  /** Rejects with an `ApiRefusal`. */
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
      ? errorAnswerSchema.safeParse(response.data).data?.error
      : undefined;
  return new ApiRefusal(error ?? CONNECTION_NEEDED, {
    status: error ? response.status : null,
    retryAfter: retryAfterOf(response),
    isOversized: response.status === 413,
  });
}

export function createApi(
  ports: Pick<Ports, 'serverUrl' | 'httpAdapter'>,
): Api {
  const http = axios.create({
    baseURL: ports.serverUrl,
    allowAbsoluteUrls: false,
    adapter: ports.httpAdapter,
    timeout: TIMEOUT,
    transitional: {clarifyTimeoutError: true},
    validateStatus: null,
  });

  return {
    async request({method, path, params, body, token, signal, answer}) {
      const response = await http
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
        })
        .catch((error: unknown) => {
          throw new ApiRefusal(CONNECTION_NEEDED, {
            status: null,
            retryAfter: 0,
            isOversized:
              axios.isAxiosError(error) && error.code === 'ETIMEDOUT',
          });
        });
      const parsed = answer.safeParse(response.data);
      if (response.status >= 300 || !parsed.success) {
        throw refusalFor(response);
      }
      return parsed.data;
    },
  };
}
