import type {SpacedEruption} from '../../models/eruption';
import type {
  Forecast,
  GeyserForecast,
  Outcome,
  TrackRecord,
} from '../../models/forecast';
import type {Prediction} from '../../models/prediction';
import {DAY, FOREVER, type Instant, MINUTE, type Span} from '../../models/time';
import {historySpan} from '../../rules/predictions/forecast';
import type {CoreServices} from '../createCore';
import {readForecast} from './forecasts';
import {type RangeHistory, readLatestEruptions, readRange} from './history';
import {readForecastAfter, readOutcomes, readTrackRecord} from './past';

const FRESH_FOR = 5 * MINUTE;
const PARK_LOOKBACK = 2 * DAY;

/** Reports age out of a forecast's basis, so one is kept only while this number stays the same. */
export const forecastPeriod = (now: Instant): number =>
  Math.floor(now / FRESH_FOR);

/** Everything here is computed on the phone, from what it stores. */
export interface Predictions {
  forGeyser(geyserId: string): Promise<GeyserForecast>;
  /** Every geyser with a report in the last 90 days or a current park prediction. */
  forAll(): Promise<GeyserForecast[]>;
  /** The forecast as it stood just after the eruption at `time`. */
  after(geyserId: string, time: Instant): Promise<Forecast>;
  /** The day's predictions that are over, with what happened. */
  outcomes(day: Span): Promise<Outcome[]>;
  trackRecord(geyserId: string): Promise<TrackRecord>;
  latestEruptions(geyserId: string, count: number): Promise<SpacedEruption[]>;
  range(geyserId: string, days: number): Promise<RangeHistory>;
}

/** Keeps each key's read, finished or under way, until it is dropped, fails or its period ends. */
function createCache<Value>(now: () => Instant) {
  const reads = new Map<string, {period: number; value: Promise<Value>}>();
  function get(key: string, read: () => Promise<Value>): Promise<Value> {
    const period = forecastPeriod(now());
    const kept = reads.get(key);
    if (kept?.period === period) {
      return kept.value;
    }
    const value = read();
    reads.set(key, {period, value});
    value.catch(() => reads.delete(key));
    return value;
  }
  return {
    get,
    drop: (key: string) => reads.delete(key),
    clear: () => reads.clear(),
  };
}

export function createPredictions({
  reader,
  changes,
  now,
}: Pick<CoreServices, 'reader' | 'changes' | 'now'>): Predictions {
  const forecasts = createCache<Forecast>(now);
  const parks = createCache<Prediction[]>(now);
  changes.subscribe(({geyserIds}) => {
    parks.clear();
    if (geyserIds === 'all') {
      forecasts.clear();
    } else {
      geyserIds.forEach(forecasts.drop);
    }
  });

  const readPark = (): Promise<Prediction[]> =>
    parks.get('', () =>
      reader.parkPredictions({from: now() - PARK_LOOKBACK, to: FOREVER}),
    );

  async function forGeyser(geyserId: string): Promise<GeyserForecast> {
    const forecast = await forecasts.get(geyserId, () =>
      readForecast(reader, geyserId, historySpan(now()), now()),
    );
    const park = (await readPark()).filter(row => row.geyserId === geyserId);
    return {...forecast, geyserId, park};
  }

  return {
    forGeyser,
    async forAll() {
      const geyserIds = new Set([
        ...(await reader.reportedGeyserIds(historySpan(now()))),
        ...(await readPark()).map(({geyserId}) => geyserId),
      ]);
      const all: GeyserForecast[] = [];
      // One at a time: each waits for the database, which frees the thread and lets a save go between.
      for (const geyserId of geyserIds) {
        all.push(await forGeyser(geyserId));
      }
      return all;
    },
    after: (geyserId, time) => readForecastAfter(reader, geyserId, time),
    outcomes: day => readOutcomes(reader, day, now()),
    trackRecord: geyserId => readTrackRecord(reader, geyserId, now()),
    latestEruptions: (geyserId, count) =>
      readLatestEruptions(reader, {geyserId, count, now: now()}),
    range: (geyserId, days) => readRange(reader, {geyserId, days, now: now()}),
  };
}
