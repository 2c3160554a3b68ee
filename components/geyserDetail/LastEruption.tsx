import type {UseQueryResult} from '@tanstack/react-query';
import {t} from 'i18next';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {SpacedEruption} from '../../models/eruption';
import {formatFromNow, formatMoment} from '../common/formatTime';
import {joinParts} from '../common/joinParts';
import {Text} from '../common/Text';
import {useLocalQuery} from '../common/useLocalQuery';
import {useNow} from '../common/useNow';

const LATEST_COUNT = 20;

/** Newest first. */
export const useLatestEruptions = (
  geyserId: string,
): UseQueryResult<SpacedEruption[]> =>
  useLocalQuery(
    ['latestEruptions', geyserId],
    ({predictions}) => predictions.latestEruptions(geyserId, LATEST_COUNT),
    {geyserId},
  );

export function LastEruption({geyserId}: {geyserId: string}): ReactElement {
  const now = useNow();
  const eruptions = useLatestEruptions(geyserId).data;
  const last = eruptions?.[0];
  const lack = eruptions ? t('geysers.noEruption') : ' ';
  return (
    <View>
      <Text variant="label">{t('geysers.lastEruption')}</Text>
      <Text>
        {last
          ? joinParts(
              formatMoment(last.time, now),
              formatFromNow(last.time, now),
              last.type !== 'major' && t(`common.eruptionType.${last.type}`),
            )
          : lack}
      </Text>
    </View>
  );
}
