import type {ReactElement} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';

import {type Colors, typeScale, useTheme} from '../../stylesheets';

type Variant = keyof typeof typeScale;
export type Tone = keyof Colors;

const USUAL_TONES: Partial<Record<Variant, Tone>> = {
  title: 'accent',
  heading: 'accent',
  label: 'accent',
  detail: 'quiet',
  caption: 'quiet',
};

interface TextProps extends NativeTextProps {
  variant?: Variant;
  tone?: Tone;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  tone = USUAL_TONES[variant] ?? 'text',
  centred,
  style,
  ...rest
}: TextProps): ReactElement {
  const {colors} = useTheme();
  return (
    <NativeText
      role={
        variant === 'title' || variant === 'heading' ? 'heading' : undefined
      }
      style={[
        styles.base,
        styles[variant],
        centred && styles.centred,
        {color: colors[tone]},
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  base: {fontVariant: ['tabular-nums']},
  centred: {textAlign: 'center'},
});
