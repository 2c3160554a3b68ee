import type {Store} from './database/store';
import type {Mailer} from './mail/mailer';
import type {StandIn} from './standIn';

/** All that the routes take from outside. The clock is the store's. */
export interface Backend {
  store: Store;
  mailer: Mailer;
  /** Hears of faults. No password, token, code or address is ever passed to it. */
  log(line: string): void;
  /** Requests a minute from one network address. 0 turns every limit on rate and attempts off. */
  rateLimit: number;
  /** How many rows make a page when the request does not say. */
  pageSize: number;
  /** How long a request that may or may not send mail takes, whichever it does. */
  mailCoverMs: number;
  webcamUrl?: string;
  /** The browser build. */
  webDir?: string;
  /** Addresses of proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: string;
  standIn?: StandIn;
}

export const BACKEND_DEFAULTS = {
  rateLimit: 12_000,
  pageSize: 5000,
  mailCoverMs: 250,
};

/** Only the stack: a driver's error has other fields, which quote the row. */
export const describeFault = (fault: unknown): string =>
  (fault as Error | undefined)?.stack ?? String(fault);
