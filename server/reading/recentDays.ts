import type {SyncPlace} from '../../models/pages';
import {FOREVER, type Instant, type Span} from '../../models/time';
import {startOfDaysAgo} from '../../rules/parkTime';
import {joinColumns, NO_ENTRIES} from './entryColumns';
import {frequentGeysersIn} from './frequentGeysers';
import {readRangeParts, readRangeRows} from './range';
import type {Reading, Rows} from './rows';

export interface DaysRequest {
  /** The newest page of today and so many park days before it. */
  days?: number;
  /** Fills the page with up to so many days of the geysers that erupt seldom. */
  slowDays?: number;
  parts?: number;
  limit: number;
}

type Part = Rows & Pick<SyncPlace, 'coveredFrom' | 'slow'>;

async function withSlowGeysers(
  reading: Reading,
  part: Part,
  request: Span & {except: string[]; limit: number},
): Promise<Part> {
  const earlier = await readRangeRows(reading, request);
  return {
    ...part,
    entries: joinColumns(earlier.entries, part.entries),
    comments: earlier.comments.concat(part.comments),
    reactions: earlier.reactions.concat(part.reactions),
    predictions: earlier.predictions.concat(part.predictions),
    slow: {from: earlier.coveredFrom, except: request.except},
  };
}

/** The newest part comes first, and the slow geysers with the last. */
export async function* readDays(
  reading: Reading,
  {days, slowDays = 0, parts, limit}: DaysRequest,
  now: Instant,
): AsyncGenerator<Part> {
  if (days === undefined) {
    return;
  }
  const from = startOfDaysAgo(now, days);
  const range = {from, to: FOREVER, parts, limit};
  let recent = NO_ENTRIES;
  for await (const part of readRangeParts(reading, range)) {
    recent = joinColumns(part.entries, recent);
    const room = limit - recent.seconds.length;
    yield slowDays > days && !part.hasMore && room > 0
      ? withSlowGeysers(reading, part, {
          from: startOfDaysAgo(now, slowDays),
          to: from,
          except: frequentGeysersIn(recent),
          limit: room,
        })
      : part;
  }
}
