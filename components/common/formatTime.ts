import i18next, {t} from 'i18next';

import {
  DAY,
  HOUR,
  type Instant,
  MINUTE,
  type ParkDay,
  type ParkMonth,
  SECOND,
} from '../../models/time';
import {addDays, parkClockOf, parkDayOf} from '../../rules/parkTime';

const DAY_STYLES = {
  short: {month: 'short', day: 'numeric'},
  weekday: {weekday: 'short', month: 'short', day: 'numeric'},
  full: {weekday: 'short', month: 'short', day: 'numeric', year: 'numeric'},
  date: {month: 'short', day: 'numeric', year: 'numeric'},
  monthName: {month: 'short'},
  month: {month: 'long', year: 'numeric'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DayStyle = keyof typeof DAY_STYLES;

// Making a formatter is slow on Hermes.
const formatters: Partial<Record<DayStyle, Intl.DateTimeFormat>> = {};

/** "Jun 14" (short), "Wed, Jun 14" (weekday), "Wed, Jun 14, 2023" (full) or "Jun" (monthName). */
export function formatDay(day: ParkDay, style: DayStyle = 'weekday'): string {
  const formatter = (formatters[style] ??= new Intl.DateTimeFormat(
    i18next.language,
    {...DAY_STYLES[style], timeZone: 'UTC'},
  ));
  return formatter.format(Date.parse(day));
}

/** "June 2023". */
export const formatMonth = (month: ParkMonth): string =>
  formatDay(`${month}-01`, 'month');

/** "Today", "Yesterday", "Tomorrow", or the date, with its year unless that is this year. */
export function nameDay(
  day: ParkDay,
  today: ParkDay,
  style: DayStyle = 'weekday',
): string {
  switch (day) {
    case today:
      return t('common.day.today');
    case addDays(today, -1):
      return t('common.day.yesterday');
    case addDays(today, 1):
      return t('common.day.tomorrow');
    default:
      return formatDay(day, day.startsWith(today.slice(0, 4)) ? style : 'full');
  }
}

/** "14:05" today, and otherwise "Yesterday 14:05" or "Jun 14 14:05". */
export function formatMoment(instant: Instant, now: Instant): string {
  const [day, today] = [parkDayOf(instant), parkDayOf(now)];
  const clock = parkClockOf(instant);
  return day === today
    ? clock
    : t('common.time.onDay', {day: nameDay(day, today, 'short'), clock});
}

/** A length of time in milliseconds, cut to the minute: "25 min", "1 h 32 min" or "3 d 4 h". */
export function formatLength(length: number): string {
  const minutes = Math.floor((length % HOUR) / MINUTE);
  if (length < HOUR) {
    return t('common.time.minutes', {minutes});
  }
  if (length < 2 * DAY) {
    const hours = Math.floor(length / HOUR);
    return minutes
      ? t('common.time.hoursMinutes', {hours, minutes})
      : t('common.time.hours', {hours});
  }
  const days = Math.floor(length / DAY);
  const hours = Math.floor((length % DAY) / HOUR);
  return hours
    ? t('common.time.daysHours', {days, hours})
    : t('common.time.days', {days});
}

/** An eruption's duration: "45 s", "2 min 5 s" or "1 h 10 min". */
export function formatDuration(durationSec: number): string {
  const [minutes, seconds] = [Math.floor(durationSec / 60), durationSec % 60];
  if (minutes === 0) {
    return t('common.time.seconds', {seconds});
  }
  return minutes < 60 && seconds
    ? t('common.time.minutesSeconds', {minutes, seconds})
    : formatLength(durationSec * SECOND);
}

/** "in 25 min" or "25 min ago", counted between the minutes that the clock shows. */
export function formatFromNow(instant: Instant, now: Instant): string {
  const ahead =
    (Math.floor(instant / MINUTE) - Math.floor(now / MINUTE)) * MINUTE;
  if (ahead === 0) {
    return t('common.time.now');
  }
  const length = formatLength(Math.abs(ahead));
  return t(ahead > 0 ? 'common.time.ahead' : 'common.time.ago', {length});
}
