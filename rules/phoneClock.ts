import type {ClockTime} from '../models/settings';
import type {Instant} from '../models/time';
import {clockOfMinute, minuteOfClock} from './pickedTime';

// Night times and the reminder follow the phone's own clock. Everything else is park time.

export function phoneClockOf(instant: Instant): ClockTime {
  const date = new Date(instant);
  return clockOfMinute(date.getHours() * 60 + date.getMinutes());
}

/** The first time after `instant` that the phone's clock turns to `time`. */
export function nextAtPhoneClock(time: ClockTime, instant: Instant): Instant {
  const date = new Date(instant);
  const onDay = (daysLater: number): Instant =>
    new Date(
      date.getFullYear(),
      date.getMonth(),
      date.getDate() + daysLater,
      0,
      minuteOfClock(time),
    ).getTime();
  return onDay(0) > instant ? onDay(0) : onDay(1);
}
