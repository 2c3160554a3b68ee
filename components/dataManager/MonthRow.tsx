import {t} from 'i18next';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import type {ParkMonth} from '../../models/time';
import {parkDayOf} from '../../rules/parkTime';
import type {MonthUsage} from '../../services/storage/usage';
import {sizes, space, themedStyles} from '../../stylesheets';
import {IconButton} from '../common/Button';
import {CountPill} from '../common/CountPill';
import {formatDay, formatMonth} from '../common/formatTime';
import {Mark} from '../common/Mark';
import {Row} from '../common/Row';
import {Text} from '../common/Text';
import {KeepReasons} from './KeepReasons';
import {formatSize} from './storageWords';

interface MonthRowProps {
  usage: MonthUsage;
  /** The size that fills the bar. */
  largestBytes: number;
  onComplete(month: ParkMonth): void;
  onDelete(month: ParkMonth): void;
}

export const MonthRow = memo(function MonthRow({
  usage: {month, sizeBytes, entryCount, coverage, downloadedAt, keptFor},
  largestBytes,
  onComplete,
  onDelete,
}: MonthRowProps): ReactElement {
  const styles = useStyles();
  const name = formatMonth(month);
  const isWhole = coverage === 'whole';
  const percent = (100 * sizeBytes) / (largestBytes || 1);
  return (
    <Row testID={`month-${month}`} style={styles.row}>
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="rowTitle" style={styles.fill}>
            {name}
          </Text>
          <Text variant="strong">{formatSize(sizeBytes)}</Text>
        </View>
        <View style={styles.track}>
          {sizeBytes > 0 && (
            <View
              testID="size-bar"
              style={[styles.bar, {width: `${percent}%`}]}
            />
          )}
        </View>
        <View style={[styles.line, styles.wrap]}>
          <CountPill count={t('dataManager.entries', {count: entryCount})} />
          <View>
            <Mark
              icon={isWhole ? 'circle-slice-8' : 'circle-slice-4'}
              tone={isWhole ? 'success' : 'quiet'}
              label={t(`dataManager.coverage.${isWhole ? 'whole' : 'partial'}`)}
            />
          </View>
          {downloadedAt !== null && (
            <Text variant="caption">
              {t('dataManager.downloadedOn', {
                day: formatDay(parkDayOf(downloadedAt), 'short'),
              })}
            </Text>
          )}
        </View>
        {keptFor.length > 0 && <KeepReasons reasons={keptFor} />}
      </View>
      <View style={styles.buttons}>
        {!isWhole && (
          <IconButton
            icon="cloud-download-outline"
            label={t('dataManager.completeMonth', {month: name})}
            onPress={() => onComplete(month)}
          />
        )}
        {keptFor.length === 0 && (
          <IconButton
            icon="delete-outline"
            tone="danger"
            label={t('dataManager.deleteMonth', {month: name})}
            onPress={() => onDelete(month)}
          />
        )}
      </View>
    </Row>
  );
});

const useStyles = themedStyles(colors => ({
  row: {gap: space.sm, paddingRight: space.xs, paddingVertical: 0},
  lines: {flex: 1, gap: 6, paddingVertical: space.md},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  wrap: {flexWrap: 'wrap', rowGap: space.xs},
  fill: {flex: 1},
  track: {height: 8, borderRadius: 4, backgroundColor: colors.panel},
  bar: {
    height: 8,
    minWidth: 8,
    borderRadius: 4,
    backgroundColor: colors.accent,
  },
  buttons: {width: sizes.touch},
}));
