import type {GeyserFilter} from '../../models/pages';
import {
  DAY,
  FOREVER,
  type Instant,
  type Span,
  wholeSecond,
} from '../../models/time';
import {
  BASIS_DAYS,
  hasEnoughMajors,
  RECENT_DAYS,
  TELLING_REPORTS,
} from '../../rules/firstDownload';
import {startOfDaysAgo} from '../../rules/parkTime';
import {gapsIn, joinSpans} from '../../rules/spans';
import type {Changes} from '../changes';
import {readFact, readUpToDateAt} from '../database/facts';
import {readGeyserIds} from '../database/geysers';
import {Holdings} from '../database/holdings';
import type {Sql} from '../database/sql';
import {readEruptionsUntil} from '../log/views';
import type {SyncContext} from './context';
import {downloadSpans, type RangeOptions} from './ranges';

/**
 * After more than a week away, sync stops at where the phone left off, and the last days are
 * downloaded afresh. Otherwise months of changes would stand between the user and today.
 */
export async function closeLongAbsence(
  {db, link}: SyncContext,
  now: Instant,
): Promise<void> {
  const lastSync = await db.read(readUpToDateAt);
  if (!lastSync || now - lastSync.phoneTime <= (RECENT_DAYS + 1) * DAY) {
    return;
  }
  await link.inTurn(() =>
    db.write(async tx => {
      const holdings = await Holdings.read(tx);
      const open = holdings.of().find(({to}) => to === FOREVER);
      // A span that began later is the fresh download itself, cut short and now resuming.
      if (open && open.from <= lastSync.serverTime) {
        holdings.remove({from: wholeSecond(lastSync.serverTime), to: FOREVER});
        await holdings.write(tx);
        tx.touch('all');
      }
    }),
  );
}

/** Makes sure of the last 7 days, and of everything from now on. */
export async function downloadRecent(
  context: SyncContext,
  options: RangeOptions,
): Promise<void> {
  const from = startOfDaysAgo(context.link.serverNow(), RECENT_DAYS);
  const held = (await context.db.read(Holdings.read)).of();
  await downloadSpans(context, gapsIn({from, to: FOREVER}, held), {}, options);
}

/** A set of geysers, which each of them leaves when its data changes. */
export function untilTheyChange(changes: Changes): Set<string> {
  const ids = new Set<string>();
  changes.subscribe(({geyserIds}) =>
    geyserIds === 'all' ? ids.clear() : geyserIds.forEach(id => ids.delete(id)),
  );
  return ids;
}

async function findShortHistories(
  sql: Sql,
  basis: Span,
  frequentGeysers: Set<string>,
): Promise<{gaps: Span[]; filter: GeyserFilter}> {
  const holdings = await Holdings.read(sql);
  const geyserIds = await readGeyserIds(sql);
  const gapsOf = (geyserId: string) => gapsIn(basis, holdings.of(geyserId));
  const sinceLastGap = geyserIds.flatMap(geyserId => {
    const gap = !frequentGeysers.has(geyserId) && gapsOf(geyserId).at(-1);
    return gap ? {geyserId, span: {from: gap.to, to: FOREVER}} : [];
  });
  const histories = await readEruptionsUntil(
    sql,
    new Map(),
    sinceLastGap,
    TELLING_REPORTS,
    hasEnoughMajors,
  );
  const only: string[] = [];
  for (const [geyserId, {eruptions}] of histories) {
    if (hasEnoughMajors(eruptions)) {
      frequentGeysers.add(geyserId);
    } else {
      only.push(geyserId);
    }
  }
  const except = geyserIds.filter(id => !only.includes(id));
  return {
    gaps: joinSpans(only.flatMap(gapsOf)),
    filter: only.length < except.length ? {only} : {except},
  };
}

/** Fetches the last 30 days of geysers that erupt too seldom for the recent days to give their prediction. */
export async function downloadSlowGeysers(
  context: SyncContext,
  options: RangeOptions,
): Promise<void> {
  const now = context.link.serverNow();
  const basis = {from: startOfDaysAgo(now, BASIS_DAYS), to: FOREVER};
  const {gaps, filter} = await context.db.read(sql =>
    findShortHistories(sql, basis, context.frequentGeysers),
  );
  await downloadSpans(context, gaps, filter, options);
}

/** Replaces what was downloaded before a server restore. */
export async function refreshStale(
  context: SyncContext,
  options: RangeOptions,
): Promise<void> {
  const stale = await context.db.read(sql => readFact(sql, 'staleSpans'));
  await downloadSpans(context, stale ?? [], {}, options);
}
