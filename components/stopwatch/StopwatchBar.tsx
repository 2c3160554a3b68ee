import {t} from 'i18next';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Stopwatch} from '../../models/draft';
import {isForgotten, isRunning} from '../../rules/stopwatch';
import {sizes, space, themedStyles} from '../../stylesheets';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {formatMoment} from '../common/formatTime';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {useNow} from '../common/useNow';
import {useServices} from '../common/useServices';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {Face} from './Face';
import {useElapsedSec} from './useElapsedSec';

interface StopwatchBarProps {
  draftId: string;
  stopwatch: Stopwatch;
}

/** The form's stopwatch, which gives the entry its time and duration. */
export function StopwatchBar({
  draftId,
  stopwatch,
}: StopwatchBarProps): ReactElement {
  const styles = useStyles();
  const {logging} = useServices();
  const navigation = useAppNavigation();
  const seconds = useElapsedSec(stopwatch);
  const time = formatMoment(stopwatch.startedAt, useNow());
  const running = isRunning(stopwatch);

  return (
    <>
      <View style={styles.bar}>
        <Touchable
          accessibilityHint={t('logging.stopwatch.open')}
          onPress={() =>
            navigation.navigate('Stopwatch', {stopwatchId: draftId})
          }
          style={styles.reading}>
          <Face seconds={seconds} style={styles.face} />
          <Text variant="detail">
            {t(`logging.stopwatch.${running ? 'running' : 'stopped'}`, {time})}
          </Text>
        </Touchable>
        <Button
          kind={running ? 'danger' : 'secondary'}
          icon={running ? 'stop' : 'play'}
          label={t(`logging.stopwatch.${running ? 'stop' : 'resume'}`)}
          onPress={() =>
            running
              ? logging.stopStopwatch(draftId)
              : logging.startStopwatch(draftId)
          }
          style={styles.button}
        />
      </View>
      {isForgotten(seconds) && (
        <Banner kind="warning" text={t('logging.stopwatch.forgotten')} />
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.sm,
    borderRadius: sizes.radius,
    backgroundColor: colors.panel,
  },
  reading: {flex: 1, paddingLeft: space.md, paddingVertical: space.sm},
  face: {fontSize: 32, lineHeight: 36},
  button: {minHeight: 56, minWidth: 112},
}));
