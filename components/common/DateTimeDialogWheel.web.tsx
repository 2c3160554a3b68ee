import type {ReactElement} from 'react';
import {useTheme} from 'react-native-paper';

import type {WheelProps} from './DateTimeDialogValue';

export function DateTimeDialogWheel({
  mode,
  label,
  value,
  min,
  max,
  onChange,
}: WheelProps): ReactElement {
  const {colors, dark, fonts, roundness} = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      min={min}
      max={max}
      onChange={event => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 56,
        padding: 12,
        border: `1px solid ${colors.outline}`,
        borderRadius: roundness,
        background: 'transparent',
        color: colors.onSurface,
        colorScheme: dark ? 'dark' : 'light',
        fontFamily: fonts.bodyLarge.fontFamily,
        fontSize: 22,
      }}
    />
  );
}
