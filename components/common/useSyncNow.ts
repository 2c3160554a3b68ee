import {t} from 'i18next';

import {flashError, flashSuccess} from './flash';
import {type Action, useAction} from './useAction';
import {useServices} from './useServices';

/** A sync that the user asked for, so it says how it went. */
export function useSyncNow(): Action<[]> {
  const {sync} = useServices();
  return useAction(async () => {
    await sync.run();
    const {online, trouble} = sync.status.getState();
    const obstacle = online ? trouble : 'offline';
    if (obstacle) {
      flashError(t(`activity.syncTrouble.${obstacle}`));
    } else {
      flashSuccess(t('navigation.upToDate'));
    }
  });
}
