import type {Eruption} from '../../models/eruption';
import type {GeyserFilter} from '../../models/pages';
import {
  DAY,
  FOREVER,
  type Instant,
  type Span,
  wholeSecond,
} from '../../models/time';
import {startOfDaysAgo} from '../../rules/parkTime';
import {gapsIn, joinSpans} from '../../rules/spans';
import {readFact} from '../database/facts';
import {readGeyserIds} from '../database/geysers';
import {Holdings} from '../database/holdings';
import type {Sql} from '../database/sql';
import {readEruptionsUntil} from '../log/views';
import type {SyncContext} from './context';
import {downloadSpans, type RangeOptions} from './ranges';

/** Before today, and whole park days, so that no day of the first download is partial. */
export const RECENT_DAYS = 7;
const BASIS_DAYS = 30;

/** The standard prediction takes 10. The spare ones cover an eruption whose reports straddle the edge. */
const ENOUGH_MAJORS = 12;

/**
 * After more than a week away, sync stops at where the phone left off, and the last days are
 * downloaded afresh. Otherwise months of changes would stand between the user and today.
 */
export async function closeLongAbsence(
  {db, link}: SyncContext,
  now: Instant,
): Promise<void> {
  const lastSync = await db.read(sql => readFact(sql, 'lastSync'));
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

const hasEnoughMajors = (eruptions: Eruption[]): boolean =>
  eruptions.filter(({type}) => type === 'major').length >= ENOUGH_MAJORS;

async function findShortHistories(
  sql: Sql,
  basis: Span,
): Promise<{gaps: Span[]; filter: GeyserFilter}> {
  const holdings = await Holdings.read(sql);
  const geyserIds = await readGeyserIds(sql);
  const gapsOf = (geyserId: string) => gapsIn(basis, holdings.of(geyserId));
  const sinceLastGap = geyserIds.flatMap(geyserId => {
    const gap = gapsOf(geyserId).at(-1);
    return gap ? {geyserId, span: {from: gap.to, to: FOREVER}} : [];
  });
  const histories = await readEruptionsUntil(
    sql,
    new Map(),
    sinceLastGap,
    2 * ENOUGH_MAJORS,
    hasEnoughMajors,
  );
  const only = [...histories].flatMap(([geyserId, {eruptions}]) =>
    hasEnoughMajors(eruptions) ? [] : geyserId,
  );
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
    findShortHistories(sql, basis),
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
