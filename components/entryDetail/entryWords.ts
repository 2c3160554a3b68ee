import {t} from 'i18next';

import type {Entry} from '../../models/entry';
import {isPhoneOnParkTime} from '../../rules/parkTime';

/** "Note", or the eruption's type. */
export const typeOf = ({kind, type}: Pick<Entry, 'kind' | 'type'>): string =>
  type ? t(`common.eruptionType.${type}`) : t(`common.kind.${kind}`);

export const observerOf = ({authorName}: Pick<Entry, 'authorName'>): string =>
  authorName || t('common.unknownObserver');

/** What qualifies its time: the uncertainty, and "park time" where the phone is elsewhere. */
export const timeCaptionsOf = ({time, uncertaintyMin}: Entry): string[] => [
  ...(uncertaintyMin
    ? [t('common.time.uncertainty', {minutes: uncertaintyMin})]
    : []),
  ...(isPhoneOnParkTime(time) ? [] : [t('common.parkTime')]),
];
