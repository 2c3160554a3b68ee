import type {AddressInfo} from 'node:net';

import type {FastifyInstance} from 'fastify';

import {createApp} from './app';
import {type Backend, BACKEND_DEFAULTS} from './backend';
import {openStore, type Store, type StoreOptions} from './database/store';
import {closeWhenAnswered} from './http/shutdown';
import {scheduleUpkeep} from './upkeep';

export interface ServerOptions
  extends StoreOptions, Partial<Omit<Backend, 'store'>> {
  mailer: Backend['mailer'];
  /** 0, the default, takes any free port. */
  port?: number;
  host?: string;
  /** Runs on the open database before the first request. */
  prepare?(store: Store): Promise<void>;
}

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  store: Store;
  /** Finishes the requests in flight, then closes the database. */
  close(): Promise<void>;
}

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const {port = 0, host = '127.0.0.1', log = console.error} = options;
  const store = await openStore(options);
  let stopUpkeep: (() => void) | undefined;
  try {
    await options.prepare?.(store);
    stopUpkeep = await scheduleUpkeep(store, log);
    const app = await createApp({...BACKEND_DEFAULTS, ...options, store, log});
    const closeApp = closeWhenAnswered(app);
    await app.listen({port, host});
    const bound = app.server.address() as AddressInfo;
    return {
      url: `http://${host.includes(':') ? `[${host}]` : host}:${bound.port}`,
      app,
      store,
      async close() {
        stopUpkeep?.();
        await closeApp();
        await store.close();
      },
    };
  } catch (error) {
    stopUpkeep?.();
    await store.close();
    throw error;
  }
}
