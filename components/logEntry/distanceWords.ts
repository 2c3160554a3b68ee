import {t} from 'i18next';

import {
  roundDistance,
  type Suggestion,
  type Suggestions,
} from '../../rules/nearby';

/** "80 m", "1.2 km" or "Last entry". Null where the position is too rough for a figure. */
export function distanceWords(
  {distanceM}: Suggestion,
  reason: Suggestions['reason'],
): string | null {
  if (distanceM === null) {
    return reason === 'near_last_entry' ? t('logging.picker.lastEntry') : null;
  }
  const metres = roundDistance(distanceM);
  return metres < 1000
    ? t('logging.picker.metres', {metres})
    : t('logging.picker.kilometres', {kilometres: (metres / 1000).toFixed(1)});
}
