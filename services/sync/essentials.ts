import type {Eruption} from '../../models/eruption';
import type {GeyserFilter} from '../../models/pages';
import {
  DAY,
  FOREVER,
  type Instant,
  type Span,
  wholeSecond,
} from '../../models/time';
import {addDays, parkDayOf, startOfDay} from '../../rules/parkTime';
import {gapsIn, joinSpans} from '../../rules/spans';
import {readFact} from '../database/facts';
import {readGeyserIds} from '../database/geysers';
import {Holdings} from '../database/holdings';
import type {Sql} from '../database/sql';
import {readEruptionsUntil} from '../log/views';
import type {SyncContext} from './context';
import {downloadSpans, type RangeOptions} from './ranges';

const RECENT_DAYS = 7;
const BASIS_DAYS = 30;

/** The standard prediction takes 10. The spare ones cover an eruption whose reports straddle the edge. */
const ENOUGH_MAJORS = 12;

/** Whole park days, so that no day of the first download is partial. */
const daysBefore = (now: Instant, days: number): Instant =>
  startOfDay(addDays(parkDayOf(now), -days));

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
  const from = daysBefore(context.link.serverNow(), RECENT_DAYS);
  const held = (await context.db.read(Holdings.read)).of();
  await downloadSpans(context, gapsIn({from, to: FOREVER}, held), {}, options);
}

const hasEnoughMajors = (eruptions: Eruption[]): boolean =>
  eruptions.filter(({type}) => type === 'major').length >= ENOUGH_MAJORS;

async function canPredictDespite(
  sql: Sql,
  geyserId: string,
  missing: Span[],
): Promise<boolean> {
  const lastGap = missing.at(-1);
  if (!lastGap) {
    return true;
  }
  const span = {from: lastGap.to, to: FOREVER};
  const {eruptions} = await readEruptionsUntil(
    sql,
    new Map(),
    {geyserId, span, limit: 2 * ENOUGH_MAJORS},
    hasEnoughMajors,
  );
  return hasEnoughMajors(eruptions);
}

async function findShortHistories(
  sql: Sql,
  basis: Span,
): Promise<{gaps: Span[]; filter: GeyserFilter}> {
  const holdings = await Holdings.read(sql);
  const only: string[] = [];
  const except: string[] = [];
  const gaps: Span[] = [];
  for (const geyserId of await readGeyserIds(sql)) {
    const missing = gapsIn(basis, holdings.of(geyserId));
    if (!(await canPredictDespite(sql, geyserId, missing))) {
      only.push(geyserId);
      gaps.push(...missing);
    } else {
      except.push(geyserId);
    }
  }
  return {
    gaps: joinSpans(gaps),
    filter: only.length < except.length ? {only} : {except},
  };
}

/** Fetches the last 30 days of geysers that erupt too seldom for the recent days to give their prediction. */
export async function downloadSlowGeysers(
  context: SyncContext,
  options: RangeOptions,
): Promise<void> {
  const now = context.link.serverNow();
  const basis = {from: daysBefore(now, BASIS_DAYS), to: FOREVER};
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
