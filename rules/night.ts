import {getTimes} from 'suncalc';

import type {Position} from '../models/geyser';
import type {Settings} from '../models/settings';
import type {Instant} from '../models/time';
import {phoneClockOf} from './phoneClock';

export type SunDay =
  {sunrise: Instant; sunset: Instant} | 'polar_day' | 'polar_night';

/** The day is the one from solar midnight to solar midnight around `instant`. */
export function sunDayAt(instant: Instant, {lat, lon}: Position): SunDay {
  const {sunrise, sunset, alwaysUp} = getTimes(new Date(instant), lat, lon);
  if (sunrise && sunset) {
    return {sunrise: sunrise.getTime(), sunset: sunset.getTime()};
  }
  return alwaysUp ? 'polar_day' : 'polar_night';
}

export function isSunDown(instant: Instant, position: Position): boolean {
  const day = sunDayAt(instant, position);
  return typeof day === 'string'
    ? day === 'polar_night'
    : instant < day.sunrise || instant >= day.sunset;
}

type FixedNight = Pick<Settings, 'nightStart' | 'nightEnd'>;

/** Equal times make no night. */
function isFixedNight(
  instant: Instant,
  {nightStart, nightEnd}: FixedNight,
): boolean {
  const clock = phoneClockOf(instant);
  return nightStart <= nightEnd
    ? clock >= nightStart && clock < nightEnd
    : clock >= nightStart || clock < nightEnd;
}

export function isDarkAt(
  instant: Instant,
  settings: FixedNight & Pick<Settings, 'theme' | 'sunPosition'>,
): boolean {
  if (settings.theme !== 'auto') {
    return settings.theme === 'dark';
  }
  return settings.sunPosition
    ? isSunDown(instant, settings.sunPosition)
    : isFixedNight(instant, settings);
}

/** To about 10 km, which moves sunset by seconds and says little about where the user is. */
export const coarsen = ({lat, lon}: Position): Position => ({
  lat: Math.round(lat * 10) / 10,
  lon: Math.round(lon * 10) / 10,
});
