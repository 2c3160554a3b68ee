import {t} from 'i18next';
import type {ReactElement} from 'react';

import {readTypedClock} from '../../rules/pickedTime';
import {fonts, sizes, useTheme} from '../../stylesheets';
import type {WheelProps} from './DateTimeDialogValue';

export function DateTimeDialogWheel({
  mode,
  label,
  value,
  min,
  max,
  onChange,
}: WheelProps): ReactElement {
  const isDate = mode === 'date';
  const {colors, dark} = useTheme();
  return (
    <input
      // A browser's own time field follows its locale, and may not have the 24-hour clock.
      type={isDate ? 'date' : 'text'}
      inputMode="numeric"
      placeholder={t('logging.clockFormat')}
      aria-label={label}
      defaultValue={value}
      onFocus={({target}) => target.select()}
      min={min}
      max={max}
      onChange={({target}) =>
        onChange(isDate ? target.value : (readTypedClock(target.value) ?? ''))
      }
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 56,
        padding: 12,
        border: `1px solid ${colors.outline}`,
        borderRadius: sizes.radius,
        background: 'transparent',
        color: colors.text,
        colorScheme: dark ? 'dark' : 'light',
        fontFamily: fonts.regular,
        fontSize: 22,
      }}
    />
  );
}
