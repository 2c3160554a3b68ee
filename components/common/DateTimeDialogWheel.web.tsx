import type {ReactElement} from 'react';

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
  const {colors, dark} = useTheme();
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
