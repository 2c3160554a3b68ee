import type {ServerResponse} from 'node:http';

import type {FastifyInstance} from 'fastify';

import {SECOND} from '../../models/time';

const GRACE = 25 * SECOND;

/**
 * Returns a close that finishes the requests in flight and then ends at once.
 * `app.close()` alone would also wait for every connection that a client keeps open.
 */
export function closeWhenAnswered(app: FastifyInstance): () => Promise<void> {
  const {server} = app;
  let inFlight = 0;
  let isClosing = false;
  const cutIfDone = (): void => {
    if (isClosing && inFlight === 0) {
      server.closeAllConnections();
    }
  };
  server.on('request', (_request, response: ServerResponse) => {
    inFlight++;
    response.once('close', () => {
      inFlight--;
      cutIfDone();
    });
  });
  return async () => {
    const deadline = setTimeout(() => server.closeAllConnections(), GRACE);
    isClosing = true;
    cutIfDone();
    await app.close();
    clearTimeout(deadline);
  };
}
