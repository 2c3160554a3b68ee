import {HOUR, type Instant, MINUTE, type ParkDay} from '../models/time';
import {addDays, instantsAt, parkClockOf, parkDayOf} from './parkTime';
import {LIMITS} from './validation';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** `HH:MM` for the minutes after midnight. */
export const clockOfMinute = (minuteOfDay: number): string =>
  `${twoDigits(Math.floor(minuteOfDay / 60))}:${twoDigits(minuteOfDay % 60)}`;

export function minuteOfClock(clock: string): number {
  const [hours, minutes] = clock.split(':').map(Number);
  return hours * 60 + minutes;
}

/** `HH:MM` for `9:05`, `0905` or `9.05`, as number pads have no colon. Null for anything else. */
export function readTypedClock(typed: string): string | null {
  const parts = /^([01]?\d|2[0-3])[:.]?([0-5]\d)$/.exec(typed.trim());
  return parts && `${parts[1].padStart(2, '0')}:${parts[2]}`;
}

export const parkMinuteOf = (instant: Instant): number =>
  minuteOfClock(parkClockOf(instant));

const isAhead = (instant: Instant, now: Instant): boolean =>
  instant > now + LIMITS.future;

/**
 * In the hour that autumn repeats: the reading nearest to `near` that has happened.
 * In the hour that spring skips: what a clock that had not been put forward would mean.
 */
function instantFor(
  day: ParkDay,
  minuteOfDay: number,
  near: Instant,
  now: Instant,
): Instant {
  const [first, second] = instantsAt(day, minuteOfDay);
  if (first === undefined) {
    return instantsAt(day, minuteOfDay + 60)[0];
  }
  const isSecond =
    second !== undefined &&
    !isAhead(second, now) &&
    Math.abs(second - near) < Math.abs(first - near);
  return isSecond ? second : first;
}

/** The same park clock time, to the second, on another day. */
export function withPickedDay(
  time: Instant,
  day: ParkDay,
  now: Instant,
): Instant {
  return instantFor(day, parkMinuteOf(time), time, now) + (time % MINUTE);
}

/** How far back a clock time is taken to mean last night, and not a slip of the finger. */
const LAST_NIGHT_REACH = 6 * HOUR;

/**
 * Another park clock time on the same day. Where that is still to come but was a short while ago
 * yesterday, it means yesterday: at 00:05, 23:58 is seven minutes ago.
 */
export function withPickedClock(
  time: Instant,
  minuteOfDay: number,
  now: Instant,
): Instant {
  if (minuteOfDay === parkMinuteOf(time)) {
    return time;
  }
  const day = parkDayOf(time);
  const sameDay = instantFor(day, minuteOfDay, time, now);
  const dayBefore = instantFor(addDays(day, -1), minuteOfDay, time, now);
  return isAhead(sameDay, now) && dayBefore >= now - LAST_NIGHT_REACH
    ? dayBefore
    : sameDay;
}
