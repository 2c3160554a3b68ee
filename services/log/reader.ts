import type {EntryKind} from '../../models/entry';
import type {Geyser} from '../../models/geyser';
import type {Prediction} from '../../models/prediction';
import type {Report} from '../../models/report';
import {FOREVER, type Instant, type Span} from '../../models/time';
import type {EntryDetail, ShownEntry} from '../../models/views';
import {brokenAtUnsyncedDays, coverageAsOf} from '../../rules/sinceLastSync';
import {contains, type Coverage} from '../../rules/spans';
import type {Session} from '../account/session';
import type {Changes} from '../changes';
import {indexedAuthorKeyOf} from '../database/authors';
import type {Database} from '../database/database';
import {
  type GeyserSpan,
  mirroredByAuthor,
  mirroredGeyserIds,
  mirroredIn,
  mirroredLatest,
} from '../database/entryQueries';
import {readUpToDateAt} from '../database/facts';
import {readGeysers} from '../database/geysers';
import {Holdings} from '../database/holdings';
import {readParkPredictions} from '../database/parkPredictions';
import type {Sql} from '../database/sql';
import {layOver, type Overlay, readOverlay} from './overlay';
import {readEntryDetail, readReports} from './views';

/** What screens read: the mirror, with the signed-in user's outbox laid over it. */
export interface Reader {
  /** Alphabetical. */
  geysers(): Promise<Geyser[]>;
  /** Oldest first. */
  entriesIn(span: Span, geyserId?: string): Promise<ShownEntry[]>;
  entry(id: string): Promise<EntryDetail | null>;
  /** Newest first, hidden and failed ones included. */
  latestEntries(query: {
    geyserId: string;
    kind: EntryKind;
    limit: number;
    before?: Instant;
  }): Promise<ShownEntry[]>;
  /** Newest first. */
  ownEntries(query: {limit: number; since?: Instant}): Promise<ShownEntry[]>;
  /** Oldest first. Pending reports count. Hidden, failed and deleted ones do not. `limit` keeps the latest. */
  reports(query: GeyserSpan & {limit?: number}): Promise<Report[]>;
  /** The geysers that may have reports in the span. All others have none. */
  reportedGeyserIds(span: Span): Promise<string[]>;
  /** For this geyser, or for all. An interval counts only inside one span. The last one may end at `FOREVER`. */
  heldSpans(geyserId?: string): Promise<Span[]>;
  coverage(span: Span, geyserId?: string): Promise<Coverage>;
  /** Those whose centre is in the span, soonest first. */
  parkPredictions(span: Span): Promise<Prediction[]>;
}

const newestFirst = <Row>(rows: Row[], limit: number): Row[] =>
  rows.reverse().slice(0, limit);

export function createReader(
  db: Database,
  session: Session,
  changes: Changes,
  now: () => Instant,
): Reader {
  /** Recomputing predictions asks about every geyser in turn, and would read these each time. */
  function untilNextChange<Value>(
    read: (sql: Sql) => Promise<Value>,
  ): (sql: Sql) => Promise<Value> {
    let cache: {value?: Value} = {};
    changes.subscribe(() => (cache = {}));
    return async sql => {
      const filling = cache;
      return (filling.value ??= await read(sql));
    };
  }
  const overlayOf = untilNextChange(sql => readOverlay(sql, session.user));
  const heldOf = untilNextChange(async sql => ({
    holdings: await Holdings.read(sql),
    lastSync: (await readUpToDateAt(sql))?.serverTime ?? FOREVER,
  }));

  const withOverlay = <Result>(
    work: (sql: Sql, overlay: Overlay) => Promise<Result>,
  ): Promise<Result> => db.read(async sql => work(sql, await overlayOf(sql)));

  return {
    geysers: () => db.read(readGeysers),
    entry: id => db.read(sql => readEntryDetail(sql, session.user, id)),
    reports: query =>
      withOverlay(
        async (sql, overlay) =>
          (await readReports(sql, overlay, [query], query.limit))[0],
      ),
    parkPredictions: span => db.read(sql => readParkPredictions(sql, span)),

    reportedGeyserIds: span =>
      withOverlay(async (sql, overlay) => [
        ...new Set([
          ...(await mirroredGeyserIds(sql, span)),
          ...[...overlay.values()].flatMap(entry => entry?.geyserId ?? []),
        ]),
      ]),

    entriesIn: (span, geyserId) =>
      withOverlay(async (sql, overlay) =>
        layOver(
          await mirroredIn(sql, span, geyserId),
          overlay,
          entry =>
            contains(span, entry.time) &&
            (!geyserId || entry.geyserId === geyserId),
        ),
      ),

    latestEntries: ({geyserId, kind, limit, before = FOREVER}) =>
      withOverlay(async (sql, overlay) => {
        const query = {geyserId, kind, before, limit: limit + overlay.size};
        const entries = layOver(
          await mirroredLatest(sql, query),
          overlay,
          entry =>
            entry.geyserId === geyserId &&
            entry.kind === kind &&
            entry.time < before,
        );
        return newestFirst(entries, limit);
      }),

    ownEntries: ({limit, since = -FOREVER}) =>
      withOverlay(async (sql, overlay) => {
        const authorId = session.user?.id;
        if (!authorId) {
          return [];
        }
        const key = await indexedAuthorKeyOf(sql, authorId);
        const query = {since, limit: limit + overlay.size};
        const entries = layOver(
          await mirroredByAuthor(sql, key, query),
          overlay,
          entry => entry.authorId === authorId && entry.time >= since,
        );
        return newestFirst(entries, limit);
      }),

    async heldSpans(geyserId) {
      const {holdings, lastSync} = await db.read(heldOf);
      return brokenAtUnsyncedDays(holdings.of(geyserId), lastSync, now());
    },

    async coverage(span, geyserId) {
      const {holdings, lastSync} = await db.read(heldOf);
      return coverageAsOf(span, holdings.of(geyserId), lastSync);
    },
  };
}
