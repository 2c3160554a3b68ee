import {t} from 'i18next';

import type {AdjustedEstimate, Phased} from '../../models/forecast';
import type {Estimate} from '../../models/prediction';
import {DAY, type Instant, MINUTE, SECOND} from '../../models/time';
import {addDays, parkClockOf, parkDayOf} from '../../rules/parkTime';
import {
  formatDay,
  formatDuration,
  formatFromNow,
  formatLength,
  formatMoment,
  nameDay,
} from '../common/formatTime';
import {joinParts} from '../common/joinParts';

export type WriteMoment = (time: Instant) => string;

/** Writes times within a sentence: "14:05", "yesterday 14:05" or "Jun 14 14:05". */
export const seenFrom =
  (now: Instant): WriteMoment =>
  time => {
    const [day, today] = [parkDayOf(time), parkDayOf(now)];
    const clock = parkClockOf(time);
    if (day === addDays(today, -1)) {
      return t('predictions.yesterday', {clock});
    }
    return day === addDays(today, 1)
      ? t('predictions.tomorrow', {clock})
      : formatMoment(time, now);
  };

/** For a past day's list, where "yesterday" could mean two days. Times off the day of `anchor` get their date. */
export const onDayOf =
  (anchor: Instant): WriteMoment =>
  time => {
    const [day, clock] = [parkDayOf(time), parkClockOf(time)];
    return day === parkDayOf(anchor)
      ? clock
      : t('common.time.onDay', {day: formatDay(day, 'short'), clock});
  };

/** "14:20–14:40". Clocks alone would be ambiguous in a window of half a day or more, so that names its days. */
export function windowWords(
  {windowStart, windowEnd}: Estimate,
  writeMoment: WriteMoment,
): string {
  const write = windowEnd - windowStart < DAY / 2 ? parkClockOf : writeMoment;
  const isOneDay = parkDayOf(windowStart) === parkDayOf(windowEnd);
  return t('predictions.range', {
    from: write(windowStart),
    to: (isOneDay ? parkClockOf : write)(windowEnd),
  });
}

/** The day's name, or null when it is today. */
export function otherDayName(time: Instant, now: Instant): string | null {
  const [day, today] = [parkDayOf(time), parkDayOf(now)];
  return day === today ? null : nameDay(day, today, 'short');
}

/** "in 25 min" while the centre is ahead, and otherwise where the estimate stands. */
export function phaseWords(
  {phase, centre}: Phased<Estimate>,
  now: Instant,
): string {
  return phase === 'ahead' || (phase === 'due' && centre > now)
    ? formatFromNow(centre, now)
    : t(`predictions.phase.${phase}`);
}

export const reasonWords = ({reason, missed}: AdjustedEstimate): string =>
  reason === 'missed'
    ? t('predictions.missed', {count: missed})
    : t(`predictions.reason.${reason}`);

export const basisWords = (
  {basisCount}: Estimate,
  computedAt: Instant,
  writeMoment: WriteMoment,
): string =>
  joinParts(
    t('predictions.computed', {time: writeMoment(computedAt)}),
    basisCount > 0 && t('predictions.basis', {count: basisCount}),
  );

/** A length of time, with its seconds while they still matter. */
export const lengthWords = (length: number): string =>
  length < 10 * MINUTE
    ? formatDuration(Math.round(length / SECOND))
    : formatLength(length);
