import type {Eruption} from '../models/eruption';
import {type Instant, MINUTE, type Span} from '../models/time';
import type {ShownEntry} from '../models/views';
import {mergeReports} from './eruptions';
import {groupByGeyser} from './groupByGeyser';
import {contains} from './spans';
import {LIMITS} from './validation';

/** How far apart two vague reports of one eruption can be. */
export const REPORT_REACH = (2 * LIMITS.uncertaintyMin + 2) * MINUTE;

/** What one geyser did on one day. */
export interface GeyserDay {
  geyserId: string;
  eruptionCount: number;
  noteCount: number;
  lastEruption: Eruption | null;
  /** Of its last eruption, or else of its last note. */
  latest: Instant;
  /** How many of its entries are still to be uploaded. */
  pendingCount: number;
}

/**
 * One summary for each geyser that did something in `day`, the latest first. `entries` are oldest first,
 * and go `REPORT_REACH` beyond the day, so that an eruption reported on both sides of midnight counts once.
 */
export function summariseDay(
  entries: readonly ShownEntry[],
  day: Span,
): GeyserDay[] {
  const counted = entries.filter(
    ({syncState, status}) => syncState !== 'failed' && status !== 'hidden',
  );
  const isOnDay = ({time}: {time: Instant}): boolean => contains(day, time);
  return groupByGeyser(counted, ({geyserId}) => geyserId)
    .flatMap(([geyserId, own]) => {
      const eruptions = mergeReports(
        own.filter(({kind}) => kind === 'eruption'),
      ).filter(isOnDay);
      const onDay = own.filter(isOnDay);
      const notes = onDay.filter(({kind}) => kind === 'note');
      const lastEruption = eruptions.at(-1) ?? null;
      const latest = lastEruption ?? notes.at(-1);
      return latest
        ? {
            geyserId,
            eruptionCount: eruptions.length,
            noteCount: notes.length,
            lastEruption,
            latest: latest.time,
            pendingCount: onDay.filter(({syncState}) => syncState === 'pending')
              .length,
          }
        : [];
    })
    .sort((a, b) => b.latest - a.latest);
}
