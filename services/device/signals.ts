import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import type {Signal} from '../ports';

// By default netinfo polls a Google address. Whether our server answers is for sync to find out.
NetInfo.configure({
  reachabilityShouldRun: () => false,
  shouldFetchWiFiSSID: false,
});

/** The libraries also report events that leave the value as it was. */
function changesOf(watch: Signal['watch']): Signal {
  return {
    watch(listener) {
      let last: boolean | undefined;
      return watch(value => {
        if (value !== last) {
          last = value;
          listener(value);
        }
      });
    },
  };
}

/** An unknown state counts as online, so that a sync is tried. */
export const online: Signal = changesOf(listener =>
  NetInfo.addEventListener(state => listener(state.isConnected !== false)),
);

/** iOS is "inactive" under a permission prompt or the control centre, which is still in front. */
export const foreground: Signal = changesOf(listener => {
  listener(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', state =>
    listener(state !== 'background'),
  );
  return () => subscription.remove();
});
