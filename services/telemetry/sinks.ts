import {z} from 'zod';

import {doneSchema} from '../../models/account';
import {
  type CrashBatch,
  crashBatchSchema,
  type EventBatch,
  eventBatchSchema,
} from '../../models/telemetry';
import type {Api} from '../api/client';
import type {TelemetrySink} from '../ports';

export function createServerSink(api: Api): TelemetrySink {
  const post = async (path: string, body: unknown): Promise<void> => {
    await api.request({method: 'POST', path, body, answer: doneSchema});
  };
  return {
    sendEvents: batch => post('/events', z.encode(eventBatchSchema, batch)),
    sendCrashes: batch => post('/crashes', z.encode(crashBatchSchema, batch)),
  };
}

export interface MemorySink extends TelemetrySink {
  events: EventBatch['events'];
  crashes: CrashBatch['crashes'];
}

/** The local version, for development and tests: nothing leaves the device. */
export function createMemorySink(): MemorySink {
  const sink: MemorySink = {
    events: [],
    crashes: [],
    async sendEvents({events}) {
      sink.events.push(...events);
    },
    async sendCrashes({crashes}) {
      sink.crashes.push(...crashes);
    },
  };
  return sink;
}
