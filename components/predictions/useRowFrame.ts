import type {Instant} from '../../models/time';
import {useGeyserName} from '../common/useGeysers';
import {useAppNavigation} from '../navigation/useAppNavigation';
import type {RowFrame} from './EstimateRow';

/** Titles a row with its geyser's name, and leads from it to that geyser. */
export function useRowFrame(now: Instant): (geyserId: string) => RowFrame {
  const navigation = useAppNavigation();
  const nameOf = useGeyserName();
  return geyserId => ({
    title: nameOf(geyserId),
    now,
    onPress: () => navigation.navigate('GeyserDetail', {geyserId}),
  });
}
