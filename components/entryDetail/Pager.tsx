import {t} from 'i18next';
import {type ReactElement, type ReactNode, useMemo} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Entry} from '../../models/entry';
import {parkDayOf} from '../../rules/parkTime';
import {space, themedStyles} from '../../stylesheets';
import {useDayLog} from '../activity/useDayLog';
import {Button} from '../common/Button';
import {Text} from '../common/Text';

const SWIPE_FROM = 24;
const SWIPE_TO_TURN = 72;
/** How much of the drag the page follows when there is no entry on that side. */
const RESISTANCE = 0.2;

interface PagerProps {
  entry: Entry;
  onTurn(entryId: string): void;
  children: ReactNode;
}

/** Moves through the day's entries, by a swipe or by its buttons. */
export function Pager({entry, onTurn, children}: PagerProps): ReactElement {
  const styles = useStyles();
  const entries = useDayLog(parkDayOf(entry.time)).data?.entries ?? [];
  const index = entries.findIndex(({id}) => id === entry.id);
  const [earlier, later] = [-1, 1].map(step =>
    index < 0 ? undefined : entries[index + step]?.id,
  );

  const shift = useSharedValue(0);
  const motion = useAnimatedStyle(() => ({
    transform: [{translateX: shift.get()}],
  }));
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('entry-swipe')
        .activeOffsetX([-SWIPE_FROM, SWIPE_FROM])
        .failOffsetY([-SWIPE_FROM / 2, SWIPE_FROM / 2])
        .onUpdate(({translationX}) => {
          const next = translationX > 0 ? earlier : later;
          shift.set(translationX * (next ? 1 : RESISTANCE));
        })
        .onEnd(({translationX}, completed) => {
          const next = translationX > 0 ? earlier : later;
          if (completed && next && Math.abs(translationX) > SWIPE_TO_TURN) {
            shift.set(-translationX);
            scheduleOnRN(onTurn, next);
          }
          shift.set(withTiming(0));
        }),
    [earlier, later, onTurn, shift],
  );

  return (
    <View style={styles.pager}>
      <View style={styles.steps}>
        <Button
          kind="plain"
          label={`‹  ${t('entry.earlier')}`}
          aria-label={t('entry.earlierLabel')}
          disabled={!earlier}
          onPress={() => earlier && onTurn(earlier)}
        />
        {index >= 0 && (
          <Text variant="detail">
            {t('entry.place', {place: index + 1, total: entries.length})}
          </Text>
        )}
        <Button
          kind="plain"
          label={`${t('entry.later')}  ›`}
          aria-label={t('entry.laterLabel')}
          disabled={!later}
          onPress={() => later && onTurn(later)}
        />
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.pager, motion]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  pager: {gap: space.edge},
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    margin: -space.edge,
    marginBottom: 0,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
}));
