import {z} from 'zod';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Milliseconds since 1970, UTC. */
export type Instant = number;

/** A park calendar day, `YYYY-MM-DD`. */
export type ParkDay = string;

/** A park calendar month, `YYYY-MM`. */
export type ParkMonth = string;

/** The end of a span that stays open. It is finite so that JSON and SQL carry it. */
export const FOREVER: Instant = Date.UTC(9999, 0, 1);

/** From `from` up to, but not including, `to`. */
export interface Span {
  from: Instant;
  to: Instant;
}

export const ALL_TIME: Span = {from: -FOREVER, to: FOREVER};

export const toIso = (instant: Instant): string =>
  new Date(instant).toISOString();

export const wholeSecond = (instant: Instant): Instant =>
  Math.floor(instant / SECOND) * SECOND;

const isoSchema = z.iso.datetime({offset: true});
const instantRange = z
  .number()
  .min(Date.UTC(1800, 0, 1))
  .max(FOREVER);

/** ISO text on the wire, an `Instant` in code. Observations are kept to the second. */
export const instantSchema = z.codec(isoSchema, instantRange, {
  decode: text => wholeSecond(Date.parse(text)),
  encode: toIso,
});

/** As `instantSchema`, but to the millisecond: sync cursors and the server's clock. */
export const stampSchema = z.codec(isoSchema, instantRange, {
  decode: text => Date.parse(text),
  encode: toIso,
});
