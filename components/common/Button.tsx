import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {sizes, space, themedStyles, useTheme} from '../../stylesheets';
import {Icon, type IconName} from './Icon';
import {Text, type Tone} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

const LABEL_TONES = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  locked: 'quiet',
  danger: 'page',
  dangerOutline: 'danger',
  onBar: 'bar',
  plainOnBar: 'onBar',
} satisfies Record<string, Tone>;

interface ButtonProps extends Omit<TouchableProps, 'onPress'> {
  label: string;
  onPress(): unknown;
  kind?: keyof typeof LABEL_TONES;
  icon?: IconName;
  busy?: boolean;
  large?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  large,
  maxFontSizeMultiplier,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const tone = LABEL_TONES[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[styles.button, styles[kind], large && styles.large, style]}
      {...rest}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={large ? 26 : 20} />
      )}
      <Text
        variant={large ? 'figure' : 'strong'}
        tone={tone}
        centred
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'onPress'> {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress(): unknown;
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'accent',
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.round, style]}
      {...rest}>
      <Icon name={icon} tone={tone} size={26} />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingVertical: space.sm,
    borderRadius: sizes.radius,
  },
  large: {minHeight: 64},
  label: {flexShrink: 1},
  primary: {backgroundColor: colors.accent},
  secondary: {borderWidth: 1.5, borderColor: colors.accent},
  plain: {paddingHorizontal: space.md},
  locked: {backgroundColor: colors.panel},
  danger: {backgroundColor: colors.danger},
  dangerOutline: {borderWidth: 1.5, borderColor: colors.danger},
  onBar: {backgroundColor: colors.onBar},
  plainOnBar: {paddingHorizontal: space.md},
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.touch / 2,
  },
}));
