import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {type Instant, MINUTE, type ParkDay} from '../../models/time';
import {parkDayOf} from '../../rules/parkTime';
import {useScreenFocus} from './useScreenFocus';
import {useServices} from './useServices';

/** Follows a reading of the clock, taken on each whole `step` while the screen is in view. */
function useClock<Reading>(
  step: number,
  read: (now: Instant) => Reading,
): Reading {
  const services = useServices();
  const {isFocused, onFocus} = useScreenFocus();
  const [reading, setReading] = useState(() => read(services.now()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    let shownStep = NaN;
    const schedule = (now: Instant): void => {
      shownStep = Math.floor(now / step);
      clearTimeout(timer);
      timer = setTimeout(tick, step - (now % step));
    };
    function tick(): void {
      const now = services.now();
      if (!isFocused()) {
        return;
      }
      if (Math.floor(now / step) !== shownStep) {
        setReading(read(now));
      }
      schedule(now);
    }
    schedule(services.now());
    const stopWatchingFocus = onFocus(tick);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      stopWatchingFocus();
      appState.remove();
    };
  }, [services, step, read, isFocused, onFocus]);

  return reading;
}

const asIs = (now: Instant): Instant => now;

/** The present for display. It can be up to one `step` behind `services.now()`. */
export const useNow = (step: number = MINUTE): Instant => useClock(step, asIs);

/** Today in the park. It rolls over at midnight. */
export const useToday = (): ParkDay => useClock(MINUTE, parkDayOf);
