import {PassThrough} from 'node:stream';
import {setImmediate as nextTurn} from 'node:timers/promises';

import type {FastifyReply} from 'fastify';

import type {Backend} from '../backend';
import type {PartSource} from '../reading/parts';
import {logFault} from './errors';

export const LINES_TYPE = 'application/x-ndjson';

/**
 * Answers with a line for each part, as soon as it is read. Reading never waits for the client,
 * so that a slow one cannot keep a transaction open.
 */
export async function answerInLines<Part>(
  backend: Backend,
  reply: FastifyReply,
  read: PartSource<Part>,
  encode: (part: Part & {part: number}) => string,
): Promise<FastifyReply> {
  const body = new PassThrough();
  let sent = 0;
  try {
    // In these turns, earlier lines go to another thread to be compressed, and from there to the client.
    await read(async part => {
      await nextTurn();
      body.write(`${encode({...part, part: sent})}\n`);
      if (sent++ === 0) {
        reply.type(`${LINES_TYPE}; charset=utf-8`).send(body);
      }
      await nextTurn();
    });
    body.end();
  } catch (fault) {
    if (sent === 0) {
      throw fault;
    }
    // The status has gone out, so only a cut can tell the client.
    logFault(backend, reply.request, fault);
    reply.raw.destroy();
  }
  return reply;
}
