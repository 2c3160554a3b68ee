import {z} from 'zod';

import {geyserIdSchema} from '../../models/ids';
import {
  heldSchema,
  rangePositionSchema,
  syncPositionSchema,
} from '../../models/pages';
import {instantSchema, stampSchema} from '../../models/time';
import type {Backend} from '../backend';
import {type Api, ERRORS, TAKES_TOKEN, tokenOf} from '../http/api';
import {formatSchema, JSON_TYPE, pageAnswer} from '../http/pages';
import {readChanges} from '../reading/changes';
import {readRange} from '../reading/range';

const MAX_PAGE_SIZE = 10_000;
const MAX_GEYSER_IDS = 500;
const MAX_DAYS = 366;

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

const syncQuerySchema = z
  .object({
    since: stampSchema.optional(),
    held: heldSchema.optional(),
    days: daysSchema,
    slowDays: daysSchema,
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
  });

const rangeQuerySchema = z
  .object({
    from: instantSchema,
    to: instantSchema,
    only: geyserIdsSchema,
    except: geyserIdsSchema,
    latest: countSchema,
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
  });

const syncAnswer = pageAnswer(syncPositionSchema.shape);
const rangeAnswer = pageAnswer(rangePositionSchema.shape);

export function addDownloadRoutes(api: Api, {store, pageSize}: Backend): void {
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
      const {format, limit = pageSize, ...query} = request.query;
      const token = tokenOf(request);
      const page = await readChanges(store, {...query, limit, token});
      return reply.type(JSON_TYPE).send(syncAnswer.encode(page, format));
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
      const page = await readRange(store, {...query, limit, token});
      return reply.type(JSON_TYPE).send(rangeAnswer.encode(page, format));
    },
  );
}
