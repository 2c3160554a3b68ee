import {HOUR, type Instant, MINUTE, wholeSecond} from '../../models/time';
import {addDays, parkDayOf} from '../../rules/parkTime';
import {numberIn, quoted} from '../files/cells';
import {checkWindow, type PredictedWindow} from '../files/predictions';
import {isClockTime, parseTime} from '../files/times';

const MAX_WINDOW_MINUTES = 720;
/** A clock time this recent is the one that just passed, and not tomorrow's. */
const JUST_PASSED = 2 * HOUR;

export interface TypedWindow {
  /** Minutes either side. */
  window?: string;
  from?: string;
  to?: string;
}

/** A full time as it is, and a bare clock time at its first showing in the park from `earliest` on. */
function timeFrom(typed: string, earliest: Instant): Instant {
  if (!isClockTime(typed)) {
    return parseTime(typed);
  }
  const day = parkDayOf(earliest);
  const sameDay = parseTime(`${day} ${typed}`);
  return sameDay >= earliest
    ? sameDay
    : parseTime(`${addDays(day, 1)} ${typed}`);
}

/** The window of a prediction as an operator types it. */
export function parseTypedWindow(
  time: string,
  {window, from, to}: TypedWindow,
  now: Instant,
): PredictedWindow {
  const centre = timeFrom(time, now - JUST_PASSED);
  if (from && to && !window) {
    const earliest = centre - MAX_WINDOW_MINUTES * MINUTE;
    const times = {
      windowStart: timeFrom(from, earliest),
      centre,
      windowEnd: timeFrom(to, earliest),
    };
    checkWindow(times);
    return times;
  }
  if (!window || from || to) {
    throw new Error(
      'Give the window either as --window MINUTES, or as both --from and --to.',
    );
  }
  const minutes = numberIn(window);
  if (minutes === undefined || minutes < 1 || minutes > MAX_WINDOW_MINUTES) {
    throw new Error(
      `The window ${quoted(window)} must be a number of minutes from 1 to ${MAX_WINDOW_MINUTES}.`,
    );
  }
  const half = wholeSecond(minutes * MINUTE);
  return {windowStart: centre - half, centre, windowEnd: centre + half};
}
