import {randomUUID} from 'node:crypto';

import {z} from 'zod';

import {doneSchema} from '../../models/account';
import {crashBatchSchema, eventBatchSchema} from '../../models/telemetry';
import {type Backend, describeFault} from '../backend';
import {type Api, ERRORS, OK} from '../http/api';
import {readHead} from '../reading/rows';
import {refusal} from '../refusal';

const done = {200: doneSchema, ...ERRORS};

/** Reports need no account and fill the disk, so they get a share of an address's requests. */
const REPORT_SHARE = {events: 1 / 40, crashes: 1 / 400};

export function addSiteRoutes(api: Api, backend: Backend): void {
  const {store} = backend;

  api.get(
    '/health',
    {schema: {summary: 'Whether the database answers', response: done}},
    async () => {
      await readHead(store.db, store.now()).catch((fault: unknown) => {
        backend.log(`The database does not answer: ${describeFault(fault)}`);
        throw refusal(503, 'server_trouble');
      });
      return OK;
    },
  );

  api.get(
    '/webcam',
    {
      schema: {
        summary: "The live stream's HLS address, or null if none is set up",
        response: {200: z.object({url: z.string().nullable()}), ...ERRORS},
      },
    },
    async () => ({url: backend.webcamUrl ?? null}),
  );

  function addReportRoute(
    table: keyof typeof REPORT_SHARE,
    summary: string,
    body: z.ZodType,
  ): void {
    const max = Math.ceil(backend.rateLimit * REPORT_SHARE[table]);
    api.post(
      `/${table}`,
      {config: {rateLimit: {max}}, schema: {summary, body, response: done}},
      async request => {
        await store.write(db =>
          db
            .insertInto(table)
            .values({
              id: randomUUID(),
              receivedAt: store.now(),
              body: JSON.stringify(body.encode(request.body)),
            })
            .execute(),
        );
        return OK;
      },
    );
  }
  addReportRoute('events', 'Anonymous usage events', eventBatchSchema);
  addReportRoute('crashes', 'Anonymous crash reports', crashBatchSchema);
}
