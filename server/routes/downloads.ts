import {z} from 'zod';

import {geyserIdSchema} from '../../models/ids';
import {partNumberSchema} from '../../models/pageParts';
import {
  heldSchema,
  rangePositionSchema,
  syncPositionSchema,
} from '../../models/pages';
import {instantSchema, stampSchema} from '../../models/time';
import type {Backend} from '../backend';
import {type Api, ERRORS, TAKES_TOKEN, tokenOf} from '../http/api';
import {answerInLines} from '../http/lines';
import {formatSchema, JSON_TYPE, pageAnswer} from '../http/pages';
import {readChanges} from '../reading/changes';
import {allParts} from '../reading/parts';
import {readRange} from '../reading/range';
import {readStart, readStartInParts} from '../reading/start';

const MAX_PAGE_SIZE = 10_000;
const MAX_GEYSER_IDS = 500;
const MAX_DAYS = 366;
const MAX_PARTS = 16;

const countSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(MAX_PAGE_SIZE)
  .optional();

const geyserIdsSchema = z
  .codec(z.string(), z.array(geyserIdSchema).max(MAX_GEYSER_IDS), {
    decode: text => (text ? text.split(',') : []),
    encode: ids => ids.join(','),
  })
  .optional();

const daysSchema = z.coerce.number().int().min(0).max(MAX_DAYS).optional();

const partsSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(MAX_PARTS)
  .optional()
  .describe('The answer is then one JSON text on each line, newest part first');

const syncQuerySchema = z
  .object({
    since: stampSchema.optional(),
    held: heldSchema.optional(),
    days: daysSchema,
    slowDays: daysSchema,
    parts: partsSchema,
    limit: countSchema,
    format: formatSchema,
  })
  .refine(({since, days}) => since === undefined || days === undefined, {
    path: ['days'],
    error: 'It cannot go with "since"',
  })
  .refine(({days, slowDays}) => slowDays === undefined || days !== undefined, {
    path: ['slowDays'],
    error: 'It needs "days"',
  })
  .refine(({days, parts}) => parts === undefined || days !== undefined, {
    path: ['parts'],
    error: 'It needs "days"',
  });

const rangeQuerySchema = z
  .object({
    from: instantSchema,
    to: instantSchema,
    only: geyserIdsSchema,
    except: geyserIdsSchema,
    latest: countSchema,
    parts: partsSchema,
    limit: countSchema,
    format: formatSchema,
  })
  .refine(({from, to}) => from <= to, {
    path: ['to'],
    error: 'It must not be before "from"',
  })
  .refine(({only}) => only?.length !== 0, {
    path: ['only'],
    error: 'Name at least one geyser',
  })
  .refine(({latest, only}) => !latest || only?.length === 1, {
    path: ['latest'],
    error: 'It needs "only" with exactly one geyser',
  })
  .refine(({latest, parts}) => !latest || !parts, {
    path: ['parts'],
    error: 'It cannot go with "latest"',
  });

const syncAnswer = pageAnswer({
  ...syncPositionSchema.shape,
  part: partNumberSchema,
});
const rangeAnswer = pageAnswer({
  ...rangePositionSchema.shape,
  part: partNumberSchema,
});

export function addDownloadRoutes(api: Api, backend: Backend): void {
  const {store, pageSize} = backend;
  api.get(
    '/sync',
    {
      schema: {
        summary: 'What changed after a cursor; without one, the catalogue',
        security: TAKES_TOKEN,
        querystring: syncQuerySchema,
        response: {200: syncAnswer.schema, ...ERRORS},
      },
    },
    async (request, reply) => {
      const {format, since, limit = pageSize, ...rest} = request.query;
      const query = {...rest, limit, token: tokenOf(request)};
      const encode = syncAnswer.encoder(format);
      if (query.parts) {
        const parts = readStartInParts(store, query);
        return answerInLines(backend, reply, parts, encode);
      }
      const page = await (since === undefined
        ? readStart(store, query)
        : readChanges(store, {...query, since}));
      return reply.type(JSON_TYPE).send(encode(page));
    },
  );

  api.get(
    '/entries',
    {
      schema: {
        summary:
          'The entries and park predictions of a range, newest page first',
        security: TAKES_TOKEN,
        querystring: rangeQuerySchema,
        response: {200: rangeAnswer.schema, ...ERRORS},
      },
    },
    async (request, reply) => {
      const {format, limit = pageSize, ...query} = request.query;
      const token = tokenOf(request);
      const parts = readRange(store, {...query, limit, token});
      const encode = rangeAnswer.encoder(format);
      if (query.parts) {
        return answerInLines(backend, reply, parts, encode);
      }
      const [page] = await allParts(parts);
      return reply.type(JSON_TYPE).send(encode(page));
    },
  );
}
