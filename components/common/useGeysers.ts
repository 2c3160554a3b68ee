import {useMemo} from 'react';

import type {Geyser} from '../../models/geyser';
import {useLocalQuery} from './useLocalQuery';

/** Undefined until they are read. */
export const useGeysers = (): Geyser[] | undefined =>
  useLocalQuery(['geysers'], ({reader}) => reader.geysers()).data;

/** Looks a geyser's name up by its id. */
export function useGeyserName(): (geyserId: string) => string {
  const geysers = useGeysers();
  return useMemo(() => {
    const names = new Map(geysers?.map(({id, name}) => [id, name]));
    return geyserId => names.get(geyserId) ?? (geysers ? geyserId : '');
  }, [geysers]);
}
