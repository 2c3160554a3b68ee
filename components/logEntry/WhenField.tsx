import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {type Instant, MINUTE} from '../../models/time';
import {isPhoneOnParkTime, parkClockOf, parkDayOf} from '../../rules/parkTime';
import {
  parkMinuteOf,
  withPickedClock,
  withPickedDay,
} from '../../rules/pickedTime';
import {LIMITS} from '../../rules/validation';
import {space} from '../../stylesheets';
import {DateTimeDialog} from '../common/DateTimeDialog';
import {Labelled} from '../common/Field';
import {formatFromNow, nameDay} from '../common/formatTime';
import {useNow} from '../common/useNow';
import {useServices} from '../common/useServices';
import {PickerButton} from './PickerButton';

interface WhenFieldProps {
  value: Instant;
  error?: string;
  onChange(time: Instant): void;
}

export function WhenField({
  value,
  error,
  onChange,
}: WhenFieldProps): ReactElement {
  const services = useServices();
  const now = useNow();
  const [picking, setPicking] = useState<'date' | 'time' | null>(null);
  const zone = isPhoneOnParkTime(value) ? '' : 'InPark';
  const day = nameDay(parkDayOf(value), parkDayOf(now));
  const clock = parkClockOf(value);
  const isThisMinute = Math.floor(value / MINUTE) === Math.floor(now / MINUTE);
  const close = (): void => setPicking(null);

  return (
    <Labelled
      label={t(`logging.form.when${zone}`)}
      hint={
        isThisMinute ? t('logging.form.justNow') : formatFromNow(value, now)
      }
      error={error}>
      <View style={styles.pair}>
        <PickerButton
          icon="calendar"
          text={day}
          aria-label={t('logging.form.dateChosen', {day})}
          isWrong={!!error}
          onPress={() => setPicking('date')}
          style={styles.half}
        />
        <PickerButton
          icon="clock-outline"
          text={clock}
          aria-label={t('logging.form.timeChosen', {clock})}
          isWrong={!!error}
          onPress={() => setPicking('time')}
          style={styles.half}
        />
      </View>
      <DateTimeDialog
        mode="date"
        visible={picking === 'date'}
        title={t('logging.form.date')}
        value={parkDayOf(value)}
        max={parkDayOf(Math.max(value, now + LIMITS.future))}
        onPick={picked =>
          onChange(withPickedDay(value, picked, services.now()))
        }
        onDismiss={close}
      />
      <DateTimeDialog
        mode="time"
        visible={picking === 'time'}
        title={t(`logging.form.time${zone}`)}
        value={parkMinuteOf(value)}
        onPick={picked =>
          onChange(withPickedClock(value, picked, services.now()))
        }
        onDismiss={close}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', gap: space.sm},
  half: {flex: 1},
});
