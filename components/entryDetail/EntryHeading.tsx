import {t} from 'i18next';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Entry} from '../../models/entry';
import {parkClockOf, parkDayOf} from '../../rules/parkTime';
import {sizes, space, themedStyles} from '../../stylesheets';
import {formatDay} from '../common/formatTime';
import {Icon} from '../common/Icon';
import {joinParts} from '../common/joinParts';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {useGeyserName} from '../common/useGeysers';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {timeCaptionsOf} from './entryWords';

export function EntryHeading({entry}: {entry: Entry}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {geyserId} = entry;
  const name = useGeyserName()(geyserId);
  const day = parkDayOf(entry.time);
  return (
    <View style={styles.heading}>
      <View style={styles.fill}>
        <Touchable
          aria-label={t('entry.openGeyser', {name})}
          onPress={() => navigation.navigate('GeyserDetail', {geyserId})}
          style={styles.name}>
          <Text variant="title" role="none" style={styles.shrink}>
            {name}
          </Text>
          <Icon name="chevron-right" tone="accent" size={24} />
        </Touchable>
        <View accessible style={styles.time}>
          <Text variant="figure" style={styles.clock}>
            {parkClockOf(entry.time)}
          </Text>
          <Text tone="quiet">{joinParts(...timeCaptionsOf(entry))}</Text>
        </View>
      </View>
      <View
        accessible
        role="img"
        aria-label={formatDay(day, 'full')}
        style={styles.badge}>
        <Text variant="label" tone="onBar" centred style={styles.month}>
          {formatDay(day, 'monthName')}
        </Text>
        <Text variant="title" role="none" tone="text" centred>
          {Number(day.slice(8))}
        </Text>
        <Text variant="caption" centred>
          {day.slice(0, 4)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  heading: {flexDirection: 'row', alignItems: 'flex-start', gap: space.md},
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  name: {flexDirection: 'row', alignItems: 'center', marginTop: -space.sm},
  time: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  clock: {fontSize: 38, lineHeight: 44},
  badge: {
    minWidth: 68,
    paddingBottom: 6,
    overflow: 'hidden',
    borderRadius: sizes.radius,
    backgroundColor: colors.panel,
  },
  month: {paddingVertical: 2, backgroundColor: colors.bar},
}));
