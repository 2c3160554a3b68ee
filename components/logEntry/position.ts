import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {AppState} from 'react-native';
import {createStore} from 'zustand/vanilla';

import type {Fix, LocationFailure} from '../../models/location';
import {MINUTE} from '../../models/time';
import {
  readPrecisePosition,
  requestLocationAccess,
} from '../../services/device/location';

interface PositionState {
  fix: Fix | null;
  /** How the latest attempt ended, if it found nothing. */
  failure: LocationFailure | null;
  isLocating: boolean;
}

/** The latest position, in memory only. */
export const position = createStore<PositionState>(() => ({
  fix: null,
  failure: null,
  isLocating: false,
}));

function fail(failure: LocationFailure): void {
  position.setState(before => ({
    // A missed fix leaves the last one to go stale. A refusal withdraws it.
    fix: failure === 'no_answer' ? before.fix : null,
    // Only a prompt can tell a refusal for good from one for now.
    failure:
      failure === 'denied' && before.failure === 'blocked'
        ? 'blocked'
        : failure,
    isLocating: false,
  }));
}

/** Never prompts. */
export async function locate(): Promise<void> {
  position.setState({isLocating: true});
  const reading = await readPrecisePosition();
  if ('fix' in reading) {
    position.setState({fix: reading.fix, failure: null, isLocating: false});
  } else {
    fail(reading.failure);
  }
}

export async function askAndLocate(): Promise<void> {
  const access = await requestLocationAccess();
  if (access === 'granted') {
    position.setState({failure: null});
    await locate();
  } else {
    fail(access);
  }
}

const REFRESH_EVERY = 2 * MINUTE;

/** Keeps the position fresh while this screen is in view, and looks again on return from the system's settings. */
export function useLocating(isWanted: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (!isWanted) {
        return undefined;
      }
      const refresh = (): void => {
        if (AppState.currentState !== 'background') {
          void locate();
        }
      };
      refresh();
      const timer = setInterval(refresh, REFRESH_EVERY);
      const appState = AppState.addEventListener(
        'change',
        state => state === 'active' && void locate(),
      );
      return () => {
        clearInterval(timer);
        appState.remove();
      };
    }, [isWanted]),
  );
}
