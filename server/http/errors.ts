import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';

import {MAX_BODY_BYTES} from '../../models/writes';
import {type Backend, describeFault} from '../backend';
import {malformed, refusal, Refused} from '../refusal';

export const notFound = (): Refused =>
  new Refused(404, {
    code: 'not_found',
    message:
      'There is nothing at this address. /openapi.json lists the routes.',
  });

/** Undefined when the fault is the server's own. */
function refusalFor(error: FastifyError): Refused | undefined {
  if (error instanceof Refused) {
    return error;
  }
  if (error.validation) {
    const [{instancePath, message = ''}] = error.validation;
    return malformed(instancePath.slice(1).replaceAll('/', '.'), message);
  }
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return new Refused(413, {
      code: 'too_large',
      message: `A request can be at most ${MAX_BODY_BYTES / 1024 / 1024} MB.`,
    });
  }
  if (status === 415) {
    return new Refused(415, {
      code: 'malformed',
      message: 'Send JSON, with "Content-Type: application/json".',
    });
  }
  return status < 500
    ? new Refused(status, {
        code: 'malformed',
        message:
          'The request could not be read. Check its address and its JSON.',
      })
    : undefined;
}

export const logFault = (
  {log}: Backend,
  {method, routeOptions}: FastifyRequest,
  fault: unknown,
): void => log(`${method} ${routeOptions.url} failed: ${describeFault(fault)}`);

export const errorHandler =
  (backend: Backend) =>
  (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    let refused = refusalFor(error);
    if (!refused) {
      logFault(backend, request, error);
      refused = refusal(500, 'server_trouble');
    }
    if (refused.retryAfterSec) {
      reply.header('retry-after', refused.retryAfterSec);
    }
    if (refused.status === 401) {
      reply.header('www-authenticate', 'Bearer');
    }
    reply.code(refused.status).send({error: refused.error});
  };
