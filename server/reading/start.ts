import type {SyncPlace} from '../../models/pages';
import type {Prediction} from '../../models/prediction';
import {DAY, FOREVER, type Instant} from '../../models/time';
import {startOfDaysAgo} from '../../rules/parkTime';
import {readGeysers} from '../database/geysers';
import {joinColumns} from './entryColumns';
import {frequentGeysersIn} from './frequentGeysers';
import {readRangeRows} from './range';
import {NO_ROWS, type Reading, readPredictions, type Rows} from './rows';

export interface StartRequest {
  /** Also the newest page of today and so many park days before it. */
  days?: number;
  /** With `days`: fills the page with up to so many days of the geysers that erupt seldom. */
  slowDays?: number;
  limit: number;
}

export type StartRows = Rows & Pick<SyncPlace, 'coveredFrom' | 'slow'>;

async function readDays(
  reading: Reading,
  {days, slowDays = 0, limit}: StartRequest,
  now: Instant,
): Promise<StartRows> {
  if (days === undefined) {
    return NO_ROWS;
  }
  const from = startOfDaysAgo(now, days);
  const recent = await readRangeRows(reading, {from, to: FOREVER, limit});
  const room = limit - recent.entries.seconds.length;
  if (slowDays <= days || recent.hasMore || room <= 0) {
    return recent;
  }
  const except = frequentGeysersIn(recent.entries);
  const earlier = await readRangeRows(reading, {
    from: startOfDaysAgo(now, slowDays),
    to: from,
    except,
    limit: room,
  });
  return {
    ...recent,
    entries: joinColumns(earlier.entries, recent.entries),
    comments: earlier.comments.concat(recent.comments),
    reactions: earlier.reactions.concat(recent.reactions),
    predictions: earlier.predictions.concat(recent.predictions),
    slow: {from: earlier.coveredFrom, except},
  };
}

const isSameAs = (one: Prediction) => (other: Prediction) =>
  one.centre === other.centre && one.geyserId === other.geyserId;

/** What `/sync` answers without a cursor. */
export async function readStart(
  reading: Reading,
  request: StartRequest,
  now: Instant,
): Promise<StartRows> {
  const {db} = reading;
  const rows = await readDays(reading, request, now);
  const current = await readPredictions(
    db.selectFrom('predictions').where('windowEnd', '>', now - DAY),
  );
  return {
    ...rows,
    geysers: await readGeysers(db),
    predictions: current
      .filter(prediction => !rows.predictions.some(isSameAs(prediction)))
      .concat(rows.predictions),
  };
}
