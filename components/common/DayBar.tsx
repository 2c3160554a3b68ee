import {t} from 'i18next';
import {type ReactElement, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ParkDay} from '../../models/time';
import {addDays, isPhoneOnParkTime, startOfDay} from '../../rules/parkTime';
import {sizes, space} from '../../stylesheets';
import {Button, IconButton} from './Button';
import {DateTimeDialog} from './DateTimeDialog';
import {formatDay, nameDay} from './formatTime';
import {Icon} from './Icon';
import {joinParts} from './joinParts';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useToday} from './useNow';

const FIRST_DAY = '1870-01-01';

export interface DayChoice {
  day: ParkDay;
  today: ParkDay;
  choose(day: ParkDay): void;
}

/** A chosen day. While that is today, it follows the calendar past midnight. */
export function useDayChoice(): DayChoice {
  const today = useToday();
  const [otherDay, setOtherDay] = useState<ParkDay | null>(null);
  return useMemo(
    () => ({
      day: otherDay ?? today,
      today,
      choose: day => setOtherDay(day === today ? null : day),
    }),
    [otherDay, today],
  );
}

interface DayBarProps extends DayChoice {
  /** The latest day that can be chosen. Today if left out. */
  lastDay?: ParkDay;
}

export function DayBar({
  day,
  today,
  choose,
  lastDay = today,
}: DayBarProps): ReactElement {
  const [picking, setPicking] = useState(false);
  const name = nameDay(day, today, 'short');
  const date = formatDay(day, 'full');
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('common.day.chosen', {day: `${name}, ${date}`})}
        onPress={() => setPicking(true)}
        style={styles.day}>
        <View style={styles.name}>
          <Text
            variant="title"
            role="none"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.shrink}>
            {name}
          </Text>
          <Icon name="menu-down" tone="accent" size={24} />
        </View>
        <Text variant="detail">
          {joinParts(
            date,
            !isPhoneOnParkTime(startOfDay(day)) && t('common.parkTime'),
          )}
        </Text>
      </Touchable>
      {day !== today && (
        <Button
          kind="plain"
          label={t('common.day.today')}
          aria-label={t('common.day.backToToday')}
          onPress={() => choose(today)}
        />
      )}
      <IconButton
        icon="chevron-left"
        label={t('common.day.previous')}
        onPress={() => choose(addDays(day, -1))}
      />
      <IconButton
        icon="chevron-right"
        label={t('common.day.next')}
        disabled={day >= lastDay}
        onPress={() => choose(addDays(day, 1))}
      />
      <DateTimeDialog
        mode="date"
        visible={picking}
        title={t('common.day.choose')}
        value={day}
        min={FIRST_DAY}
        max={lastDay}
        onPick={choose}
        onDismiss={() => setPicking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', padding: space.sm},
  day: {flex: 1, paddingHorizontal: space.sm, borderRadius: sizes.radius},
  name: {flexDirection: 'row', alignItems: 'center'},
  shrink: {flexShrink: 1},
});
