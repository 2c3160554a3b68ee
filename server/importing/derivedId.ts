import {createHash} from 'node:crypto';

import type {Instant} from '../../models/time';

const ORIGIN = Date.UTC(1800, 0, 1);

/**
 * A version 8 UUID that is always the same for the same time and content.
 * It starts with the time, so that rows in time order fill the id index from one end.
 */
export function derivedId(time: Instant, content: string): string {
  const clock = (time - ORIGIN).toString(16).padStart(12, '0');
  const hash = createHash('sha256').update(content).digest('hex');
  return `${clock.slice(0, 8)}-${clock.slice(8)}-8${hash.slice(0, 3)}-8${hash.slice(3, 6)}-${hash.slice(6, 18)}`;
}
