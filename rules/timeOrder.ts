import type {Instant} from '../models/time';

interface Timed {
  time: Instant;
  id: string;
}

/** Oldest first. Ids settle ties, so that every phone has the same order. */
export const byTime = (a: Timed, b: Timed): number =>
  a.time - b.time || (a.id < b.id ? -1 : 1);
