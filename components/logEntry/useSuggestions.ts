import {useMemo, useState} from 'react';
import {useStore} from 'zustand';

import type {Geyser} from '../../models/geyser';
import type {LocationFailure} from '../../models/location';
import {
  isByPosition,
  isStale,
  suggestGeysers,
  type Suggestions,
} from '../../rules/nearby';
import {useNow} from '../common/useNow';
import {useServices} from '../common/useServices';
import {position, useLocating} from './position';

/** What there is to say about the position, beside the suggestions. */
export type LocationNews =
  LocationFailure | 'locating' | 'newer' | 'approximate' | 'far' | 'stale';

export interface SteadySuggestions {
  shown: Suggestions;
  news: LocationNews | null;
  /** Replaces what is shown with the best that is known now. */
  catchUp(): void;
}

const orderOf = ({reason, items}: Suggestions): string =>
  [reason, ...items.map(({geyser}) => geyser.id)].join();

/** Suggests at once from what is known. A later fix is offered, and changes nothing until it is taken. */
export function useSuggestions(geysers: readonly Geyser[]): SteadySuggestions {
  const {settings} = useServices();
  const now = useNow();
  const {fix, failure, isLocating} = useStore(position);
  // As it was when the form opened: only this form's own save changes it.
  const [{lastEntryGeyserId}] = useState(settings.store.getState);
  const latest = useMemo(
    () => suggestGeysers(geysers, {fix, lastEntryGeyserId, now}),
    [geysers, fix, lastEntryGeyserId, now],
  );
  const [shown, setShown] = useState(latest);
  useLocating(true);

  function newsOf(): LocationNews | null {
    if (isByPosition(latest)) {
      if (orderOf(latest) !== orderOf(shown)) {
        return 'newer';
      }
      return latest.reason === 'roughly_near_you' ? 'approximate' : null;
    }
    if (fix && !isStale(fix, now)) {
      return 'far';
    }
    if (failure && failure !== 'no_answer') {
      return failure;
    }
    return isLocating ? 'locating' : (failure ?? (fix ? 'stale' : 'locating'));
  }

  return {shown, news: newsOf(), catchUp: () => setShown(latest)};
}
