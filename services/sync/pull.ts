import {z} from 'zod';

import {syncPartsSchema} from '../../models/pageParts';
import {
  heldSchema,
  MAX_HELD_SPANS,
  type PackedSyncPage,
  packedSyncPageSchema,
} from '../../models/pages';
import {FOREVER, type Span, toIso} from '../../models/time';
import {BASIS_DAYS, RECENT_DAYS} from '../../rules/firstDownload';
import {startOfDaysAgo} from '../../rules/parkTime';
import {atMostSpans} from '../../rules/spans';
import {readFact, type SyncPosition, writeFact} from '../database/facts';
import {Holdings} from '../database/holdings';
import type {Transaction} from '../database/sql';
import type {SyncContext} from './context';
import {admitAnswer} from './epoch';
import {applyChanges, applyRanges} from './mirror';
import {type RangeOptions, smallPage} from './ranges';

const SYNC = {method: 'GET', path: '/sync'} as const;

/** It has no changes, so it cannot move a cursor that earlier rows have set. Returns whether that is behind. */
async function admitCatalogue(
  tx: Transaction,
  page: PackedSyncPage,
): Promise<boolean> {
  const position = await admitAnswer(tx, page);
  if (!position.hasCatalogue) {
    await writeFact(tx, 'site', page.site);
    await writeFact(tx, 'position', {...position, hasCatalogue: true});
  }
  return position.cursor < page.cursor;
}

/** The catalogue, the recent days and the slow geysers in one request, whose parts are stored as they come. */
async function pullFirstDownload(
  {db, link, session, frequentGeysers}: SyncContext,
  {onProgress}: RangeOptions,
): Promise<boolean> {
  const authorKeys: number[] = [];
  let to = FOREVER;
  let isBehind = false;
  const {slow} = await link.request(session.credentials, {
    ...SYNC,
    params: {days: RECENT_DAYS, slowDays: BASIS_DAYS, ...smallPage(link)},
    answer: syncPartsSchema(),
    async onPart(part) {
      const now = link.serverNow();
      const from = part.coveredFrom ?? to;
      const ranges = [
        ...(from < to ? [{from, to}] : []),
        ...(part.slow ? [{...part.slow, to: from}] : []),
      ];
      await db.writeDownloaded(async tx => {
        isBehind = await admitCatalogue(tx, part);
        await applyRanges(tx, ranges, part, now, authorKeys);
      });
      to = from;
      onProgress?.(
        Math.max(0, now - from) / (now - startOfDaysAgo(now, RECENT_DAYS)),
      );
    },
  });
  slow?.except.forEach(id => frequentGeysers.add(id));
  return isBehind;
}

async function pullCatalogue({
  db,
  link,
  session,
}: SyncContext): Promise<boolean> {
  const page = await link.request(session.credentials, {
    ...SYNC,
    answer: packedSyncPageSchema,
  });
  return db.writeDownloaded(async tx => {
    const isBehind = await admitCatalogue(tx, page);
    await applyChanges(tx, page, 'sync');
    return isBehind;
  });
}

async function pullChanges(
  {db, link, session}: SyncContext,
  asked: SyncPosition,
  held: Span[],
): Promise<boolean> {
  const page = await link.request(session.credentials, {
    ...SYNC,
    params: {since: toIso(asked.cursor), held: z.encode(heldSchema, held)},
    answer: packedSyncPageSchema,
  });
  return db.writeDownloaded(async tx => {
    const position = await admitAnswer(tx, page);
    if (asked.epoch !== page.epoch) {
      // The cursor meant nothing to the restored server.
      return true;
    }
    await applyChanges(tx, page, 'sync');
    await writeFact(tx, 'site', page.site);
    await writeFact(tx, 'position', {...position, cursor: page.cursor});
    return page.hasMore;
  });
}

/** Fetches and stores one page of `/sync`. Returns whether there is more. */
export function pullPage(
  context: SyncContext,
  options: RangeOptions,
): Promise<boolean> {
  return context.link.inTurn(async () => {
    const {position, held} = await context.db.read(async sql => ({
      position: await readFact(sql, 'position'),
      // One list serves all geysers. The few rows that it brings in excess are dropped on arrival.
      held: atMostSpans((await Holdings.read(sql)).ofAny(), MAX_HELD_SPANS),
    }));
    if (position?.hasCatalogue) {
      return pullChanges(context, position, held);
    }
    return held.length === 0
      ? pullFirstDownload(context, options)
      : pullCatalogue(context);
  });
}
