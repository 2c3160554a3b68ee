import type {UseQueryResult} from '@tanstack/react-query';
import {t} from 'i18next';
import type {ReactElement} from 'react';

import type {Geyser} from '../../models/geyser';
import {IconButton} from '../common/Button';
import {useAction} from '../common/useAction';
import {useLocalQuery} from '../common/useLocalQuery';
import {useServices} from '../common/useServices';

/** Geyser ids, in the order in which they were starred. */
export const useFavourites = (): UseQueryResult<string[]> =>
  useLocalQuery(['favourites'], ({favourites}) => favourites.list());

export function StarButton({geyser}: {geyser: Geyser}): ReactElement {
  const {favourites} = useServices();
  const isStarred = useFavourites().data?.includes(geyser.id) ?? false;
  const toggle = useAction(() => favourites.set(geyser.id, !isStarred));
  return (
    <IconButton
      icon={isStarred ? 'star' : 'star-outline'}
      tone={isStarred ? 'accent' : 'quiet'}
      label={t(`geysers.${isStarred ? 'unstar' : 'star'}`, {name: geyser.name})}
      onPress={toggle.run}
    />
  );
}
