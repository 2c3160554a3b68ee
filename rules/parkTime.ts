import {
  DAY,
  HOUR,
  type Instant,
  MINUTE,
  type ParkDay,
  type ParkMonth,
  type Span,
  toIso,
} from '../models/time';

const PARK_ZONE = 'America/Denver';
const WEEK = 7 * DAY;

const parkHourFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: PARK_ZONE,
  hour: 'numeric',
  hour12: false,
});
const knownOffsets = new Map<Instant, number>();

function lookUpOffset(hourStart: Instant): number {
  let offset = knownOffsets.get(hourStart);
  if (offset === undefined) {
    const parkHour = parseInt(parkHourFormat.format(hourStart), 10);
    const hoursBehind =
      (new Date(hourStart).getUTCHours() - parkHour + 48) % 24;
    offset = -hoursBehind * HOUR;
    knownOffsets.set(hourStart, offset);
  }
  return offset;
}

/** Park time less UTC. `Intl` is slow on Hermes, so it is asked once a week unless the clocks change. */
function parkOffset(instant: Instant): number {
  const weekStart = Math.floor(instant / WEEK) * WEEK;
  const offset = lookUpOffset(weekStart);
  return offset === lookUpOffset(weekStart + WEEK)
    ? offset
    : lookUpOffset(Math.floor(instant / HOUR) * HOUR);
}

const parkIso = (instant: Instant): string =>
  toIso(instant + parkOffset(instant));

export const parkDayOf = (instant: Instant): ParkDay =>
  parkIso(instant).slice(0, 10);

export const parkMonthOf = (instant: Instant): ParkMonth =>
  parkIso(instant).slice(0, 7);

/** `HH:MM`, cut to the minute and never rounded up. */
export const parkClockOf = (instant: Instant): string =>
  parkIso(instant).slice(11, 16);

/**
 * The instants at which the park's clocks show this time, earliest first:
 * none in the hour that spring skips, and two in the hour that autumn repeats.
 */
export function instantsAt(day: ParkDay, minuteOfDay: number): Instant[] {
  const wall = Date.parse(day) + minuteOfDay * MINUTE;
  const offsets = new Set([parkOffset(wall - DAY), parkOffset(wall + DAY)]);
  return [...offsets]
    .map(offset => wall - offset)
    .filter(instant => instant + parkOffset(instant) === wall);
}

export const addDays = (day: ParkDay, count: number): ParkDay =>
  toIso(Date.parse(day) + count * DAY).slice(0, 10);

export function addMonths(month: ParkMonth, count: number): ParkMonth {
  const [year, monthNumber] = month.split('-').map(Number);
  return toIso(Date.UTC(year, monthNumber - 1 + count)).slice(0, 7);
}

export const startOfDay = (day: ParkDay): Instant => instantsAt(day, 0)[0];

export const startOfDaysAgo = (now: Instant, days: number): Instant =>
  startOfDay(addDays(parkDayOf(now), -days));

export const spanOfDay = (day: ParkDay): Span => ({
  from: startOfDay(day),
  to: startOfDay(addDays(day, 1)),
});

export const spanOfMonth = (month: ParkMonth): Span => ({
  from: startOfDay(`${month}-01`),
  to: startOfDay(`${addMonths(month, 1)}-01`),
});

/** Whether the phone's own clock shows park time at this instant. */
export const isPhoneOnParkTime = (instant: Instant): boolean =>
  -new Date(instant).getTimezoneOffset() * MINUTE === parkOffset(instant);
