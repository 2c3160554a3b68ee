import {t} from 'i18next';
import {useStore} from 'zustand';

import type {Settings} from '../../models/settings';
import {flashError} from '../common/flash';
import {useServices} from '../common/useServices';

/** Like `useState`, for one setting. The user is told if a change does not reach the disk. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const {settings} = useServices();
  return [
    useStore(settings.store, state => state[key]),
    value =>
      void settings
        .update({[key]: value})
        .catch(() => flashError(t('settings.notSaved'))),
  ];
}
