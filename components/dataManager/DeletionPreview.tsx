import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Deletion} from '../../services/storage/storage';
import type {MonthUsage} from '../../services/storage/usage';
import {space} from '../../stylesheets';
import {formatMonth} from '../common/formatTime';
import {Text} from '../common/Text';
import {KeepReasons} from './KeepReasons';
import {SizeLine} from './SizeLine';
import {formatSize, shownSizeOf} from './storageWords';

interface KeptMonthsProps {
  label: string;
  months: Deletion['kept'];
}

export function KeptMonths({
  label,
  months,
}: KeptMonthsProps): ReactElement | null {
  return months.length === 0 ? null : (
    <View testID="months-kept" style={styles.list}>
      <Text variant="label">{label}</Text>
      {months.map(({month, keptFor}) => (
        <View key={month} accessible>
          <Text>{formatMonth(month)}</Text>
          <KeepReasons reasons={keptFor} />
        </View>
      ))}
    </View>
  );
}

interface DeletionPreviewProps {
  going: MonthUsage[];
  staying: MonthUsage[];
}

/** What a deletion would take and leave. */
export function DeletionPreview({
  going,
  staying,
}: DeletionPreviewProps): ReactElement {
  const size = formatSize(shownSizeOf(going));
  // If the dialog shrank, the buttons that choose the months would move under the finger.
  const [minHeight, setMinHeight] = useState(0);
  const nothing = staying.length > 0 ? 'noneDeletable' : 'noneOlder';
  return (
    <View
      style={[styles.preview, {minHeight}]}
      onLayout={({nativeEvent}) =>
        setMinHeight(Math.floor(nativeEvent.layout.height))
      }>
      <Text variant="strong" aria-live="polite">
        {going.length > 0
          ? t('dataManager.deletion.frees', {size})
          : t(`dataManager.deletion.${nothing}`)}
      </Text>
      <KeptMonths label={t('dataManager.deletion.stays')} months={staying} />
      {going.length > 0 && (
        <>
          <View testID="months-going" style={styles.list}>
            <Text variant="label">{t('dataManager.deletion.goes')}</Text>
            {going.map(({month, sizeBytes}) => (
              <SizeLine
                key={month}
                label={formatMonth(month)}
                bytes={sizeBytes}
              />
            ))}
          </View>
          <Text variant="detail">{t('dataManager.deletion.onlyHere')}</Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {gap: space.md},
  list: {gap: space.xs},
});
