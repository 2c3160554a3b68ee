import {useCallback, useSyncExternalStore} from 'react';

import {SECOND} from '../../models/time';
import {isDarkAt} from '../../rules/night';
import {foreground} from '../../services/device/signals';
import {useServices} from '../common/useServices';

const CHECK_INTERVAL = 20 * SECOND;

/** Right from the first render, and renders again only when the answer changes. */
export function useIsDark(): boolean {
  const {settings, now} = useServices();
  const subscribe = useCallback(
    (check: () => void) => {
      const timer = setInterval(check, CHECK_INTERVAL);
      const stops = [settings.store.subscribe(check), foreground.watch(check)];
      return () => {
        clearInterval(timer);
        stops.forEach(stop => stop());
      };
    },
    [settings],
  );
  return useSyncExternalStore(subscribe, () =>
    isDarkAt(now(), settings.store.getState()),
  );
}
