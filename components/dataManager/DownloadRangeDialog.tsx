import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import type {ParkDay} from '../../models/time';
import {addDays, spanOfDay} from '../../rules/parkTime';
import {gapsIn} from '../../rules/spans';
import {countDaysIn} from '../../rules/dayCount';
import {space} from '../../stylesheets';
import {Button} from '../common/Button';
import {DateTimeDialog} from '../common/DateTimeDialog';
import {ConfirmDialog} from '../common/Dialog';
import {Labelled} from '../common/Field';
import {formatDay} from '../common/formatTime';
import {Segmented} from '../common/Segmented';
import {Text} from '../common/Text';
import {useLocalQuery} from '../common/useLocalQuery';
import {useToday} from '../common/useNow';
import {useServices} from '../common/useServices';

const PRESETS = [
  {days: 30, name: 'lastMonth'},
  {days: 90, name: 'lastQuarter'},
  {days: 365, name: 'lastYear'},
] as const;
const ENDS = ['from', 'to'] as const;
const EARLIEST_DAY = '1970-01-01';

/** Both days belong to it. */
type DayRange = Record<(typeof ENDS)[number], ParkDay>;

/** The other end gives way, so that a range is never backwards. */
const withEnd = (
  range: DayRange,
  end: keyof DayRange,
  day: ParkDay,
): DayRange =>
  end === 'from'
    ? {from: day, to: range.to < day ? day : range.to}
    : {from: range.from > day ? day : range.from, to: day};

export function DownloadRangeDialog({
  onDismiss,
}: {
  onDismiss(): void;
}): ReactElement {
  const {downloads, sync} = useServices();
  const online = useStore(sync.status, status => status.online);
  const today = useToday();
  const firstOfLast = (days: number): ParkDay => addDays(today, 1 - days);
  const [range, setRange] = useState({from: firstOfLast(30), to: today});
  const [picking, setPicking] = useState<keyof DayRange | null>(null);
  const held = useLocalQuery(['heldSpans'], ({reader}) => reader.heldSpans());

  const span = {from: spanOfDay(range.from).from, to: spanOfDay(range.to).to};
  const missing = countDaysIn(gapsIn(span, held.data ?? []));
  const dateOf = (end: keyof DayRange): string => formatDay(range[end], 'date');
  const isPartlyHeld = missing < countDaysIn([span]);

  return (
    <ConfirmDialog
      visible
      title={t('dataManager.download.action')}
      confirmLabel={t('dataManager.download.confirm')}
      disabled={!online || missing === 0}
      error={online ? undefined : t('common.download.offline')}
      onConfirm={() => {
        void downloads.download(span);
        onDismiss();
      }}
      onDismiss={onDismiss}>
      <Segmented
        label={t('dataManager.download.presets')}
        options={PRESETS.map(({days, name}) => ({
          value: firstOfLast(days),
          label: t(`dataManager.download.${name}`),
        }))}
        value={range.to === today ? range.from : ''}
        onChange={from => setRange({from, to: today})}
      />
      <View style={styles.ends}>
        {ENDS.map(end => {
          const label = t(`dataManager.download.${end}`);
          const day = dateOf(end);
          return (
            <Labelled key={end} label={label} style={styles.end}>
              <Button
                kind="secondary"
                label={day}
                aria-label={t('dataManager.download.pick', {end: label, day})}
                onPress={() => setPicking(end)}
              />
            </Labelled>
          );
        })}
      </View>
      {held.data && (
        <Text aria-live="polite">
          {missing === 0
            ? t('dataManager.download.held')
            : t('dataManager.download.missing', {count: missing})}
          {missing > 0 &&
            isPartlyHeld &&
            ` ${t('dataManager.download.partlyHeld')}`}
        </Text>
      )}
      {picking && (
        <DateTimeDialog
          visible
          mode="date"
          title={t(`dataManager.download.${picking}`)}
          value={range[picking]}
          min={EARLIEST_DAY}
          max={today}
          onPick={day => setRange(withEnd(range, picking, day))}
          onDismiss={() => setPicking(null)}
        />
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  ends: {flexDirection: 'row', gap: space.sm},
  end: {flex: 1},
});
