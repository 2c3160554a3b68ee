import {t} from 'i18next';
import type {ReactElement} from 'react';
import type {TextProps} from 'react-native';

import {isForgotten, stopwatchFace} from '../../rules/stopwatch';
import {Text} from '../common/Text';

/** A stopwatch's figures. */
export function Face({
  seconds,
  ...rest
}: {seconds: number} & TextProps): ReactElement {
  return (
    <Text role="timer" variant="figure" numberOfLines={1} {...rest}>
      {isForgotten(seconds)
        ? t('logging.stopwatch.overTime')
        : stopwatchFace(seconds)}
    </Text>
  );
}
