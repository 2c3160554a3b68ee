import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import type {Stopwatch} from '../../models/draft';
import {SECOND} from '../../models/time';
import {elapsedSec, isForgotten, isRunning} from '../../rules/stopwatch';
import {afterDelay} from '../../services/device/backgroundTimer';
import {useServices} from '../common/useServices';

/** Follows the stopwatch on each of its whole seconds, while the screen is in view. */
export function useElapsedSec(stopwatch: Stopwatch | null): number {
  const services = useServices();
  const [now, setNow] = useState(services.now);

  useFocusEffect(
    useCallback(() => {
      let cancel: (() => void) | undefined;
      function tick(running: Stopwatch): void {
        const present = services.now();
        setNow(present);
        if (!isForgotten(elapsedSec(running, present))) {
          const intoSecond = Math.abs(present - running.startedAt) % SECOND;
          cancel = afterDelay(SECOND - intoSecond, () => tick(running));
        }
      }
      if (stopwatch && isRunning(stopwatch)) {
        tick(stopwatch);
      }
      return () => cancel?.();
    }, [services, stopwatch]),
  );

  return stopwatch ? elapsedSec(stopwatch, now) : 0;
}
