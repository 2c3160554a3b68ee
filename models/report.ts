import type {Entry} from './entry';

/** The part of an eruption entry that counts, intervals, charts and predictions are made from. */
export type Report = Pick<
  Entry,
  'time' | 'uncertaintyMin' | 'type' | 'durationSec' | 'authorId' | 'status'
> & {id: string};
