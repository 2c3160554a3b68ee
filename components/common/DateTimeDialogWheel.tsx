import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import DatePicker from 'react-native-date-picker';

import {useTheme} from '../../stylesheets';
import type {WheelProps} from './DateTimeDialogValue';

const ANY_DAY = '2001-01-01';
const utc = (day: string, clock: string): Date =>
  new Date(`${day}T${clock}:00Z`);

/** The wheels are set to UTC both ways, so the phone's own zone plays no part. */
export function DateTimeDialogWheel({
  mode,
  label,
  value,
  min,
  max,
  onChange,
}: WheelProps): ReactElement {
  const {dark} = useTheme();
  const isDate = mode === 'date';
  return (
    <DatePicker
      mode={mode}
      accessibilityLabel={label}
      date={isDate ? utc(value, '12:00') : utc(ANY_DAY, value)}
      minimumDate={min ? utc(min, '00:00') : undefined}
      maximumDate={max ? utc(max, '23:59') : undefined}
      timeZoneOffsetInMinutes={0}
      // The 24-hour clock can be had only through a locale that uses it.
      locale={isDate ? undefined : 'en-GB'}
      is24hourSource="locale"
      theme={dark ? 'dark' : 'light'}
      style={styles.wheel}
      onDateChange={date => {
        const iso = date.toISOString();
        onChange(isDate ? iso.slice(0, 10) : iso.slice(11, 16));
      }}
    />
  );
}

const styles = StyleSheet.create({wheel: {alignSelf: 'center'}});
