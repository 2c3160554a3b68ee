import type {FastifyReply, FastifyRequest} from 'fastify';
import {z} from 'zod';

import {doneSchema} from '../../models/account';
import {commentSchema, reactionSchema} from '../../models/entry';
import {uuidSchema} from '../../models/ids';
import {
  batchSchema,
  entryEditSchema,
  feedbackSchema,
  idempotencyKeySchema,
  newCommentSchema,
  newEntrySchema,
  newReactionSchema,
  outcomeSchema,
  type Write,
} from '../../models/writes';
import type {Backend} from '../backend';
import {
  type Api,
  ERRORS,
  NEEDS_TOKEN,
  networkOf,
  requireUser,
  TAKES_TOKEN,
  tokenOf,
} from '../http/api';
import {formatSchema, JSON_TYPE, pageAnswer} from '../http/pages';
import {plainEntrySchema} from '../reading/plain';
import {applyBatch, applyWrite} from '../writing/writer';

const headers = z.looseObject({
  'idempotency-key': idempotencyKeySchema.optional(),
});
const params = z.object({id: uuidSchema});
const batchAnswer = pageAnswer({outcomes: z.array(outcomeSchema)});

const described = (summary: string, answer: z.ZodType) => ({
  summary,
  headers,
  security: NEEDS_TOKEN,
  response: {'2xx': answer, ...ERRORS},
});

export function addUploadRoutes(api: Api, backend: Backend): void {
  /** A caller who is not signed in hears that first, and not what is wrong with the body. */
  async function onRequest(request: FastifyRequest): Promise<void> {
    await requireUser(backend.store, request);
  }

  async function answerWrite(
    request: FastifyRequest,
    reply: FastifyReply,
    write: Write,
  ): Promise<FastifyReply> {
    const token = write.op === 'feedback' ? undefined : tokenOf(request);
    const {status, answer} = await applyWrite(
      backend,
      {token, network: networkOf(request)},
      request.headers['idempotency-key']?.toString(),
      write,
    );
    return reply.code(status).type(JSON_TYPE).send(JSON.stringify(answer));
  }

  api.post(
    '/entries',
    {
      onRequest,
      schema: {
        ...described('Log an eruption or a note', plainEntrySchema),
        body: newEntrySchema,
      },
    },
    (request, reply) =>
      answerWrite(request, reply, {op: 'create', body: request.body}),
  );

  api.put(
    '/entries/:id',
    {
      onRequest,
      schema: {
        ...described("Replace the fields of one's own entry", plainEntrySchema),
        params,
        body: entryEditSchema,
      },
    },
    (request, reply) =>
      answerWrite(request, reply, {
        op: 'edit',
        entryId: request.params.id,
        body: request.body,
      }),
  );

  api.delete(
    '/entries/:id',
    {
      onRequest,
      schema: {...described("Delete one's own entry", doneSchema), params},
    },
    (request, reply) =>
      answerWrite(request, reply, {op: 'delete', entryId: request.params.id}),
  );

  api.post(
    '/entries/:id/comments',
    {
      onRequest,
      schema: {
        ...described('Comment on an entry', commentSchema),
        params,
        body: newCommentSchema,
      },
    },
    (request, reply) =>
      answerWrite(request, reply, {
        op: 'comment',
        entryId: request.params.id,
        body: request.body,
      }),
  );

  api.post(
    '/entries/:id/reactions',
    {
      onRequest,
      schema: {
        ...described("Confirm or flag someone else's entry", reactionSchema),
        params,
        body: newReactionSchema,
      },
    },
    (request, reply) =>
      answerWrite(request, reply, {
        op: 'react',
        entryId: request.params.id,
        body: request.body,
      }),
  );

  api.post(
    '/feedback',
    {
      schema: {
        ...described('Send feedback to the operator', doneSchema),
        security: [],
        body: feedbackSchema,
      },
    },
    (request, reply) =>
      answerWrite(request, reply, {op: 'feedback', body: request.body}),
  );

  api.post(
    '/batch',
    {
      schema: {
        summary: 'Many writes in order, with an outcome for each',
        security: TAKES_TOKEN,
        querystring: z.object({format: formatSchema}),
        body: batchSchema,
        response: {200: batchAnswer.schema, ...ERRORS},
      },
    },
    async (request, reply) => {
      const caller = {token: tokenOf(request), network: networkOf(request)};
      const answer = await applyBatch(backend, caller, request.body.writes);
      return reply
        .type(JSON_TYPE)
        .send(batchAnswer.encoder(request.query.format)(answer));
    },
  );
}
