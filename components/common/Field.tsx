import {
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  AccessibilityInfo,
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import {fonts, sizes, space, themedStyles, useTheme} from '../../stylesheets';
import {Icon} from './Icon';
import {Text} from './Text';
import {FieldRevealContext} from './useFieldReveal';

interface Captions {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface LabelledProps extends Captions {
  children: ReactNode;
  frameRef?: RefObject<View | null>;
}

/** A blue label above any value or control, with its hint or error below. */
export function Labelled({
  label,
  hint,
  error,
  style,
  children,
  frameRef,
}: LabelledProps): ReactElement {
  const styles = useStyles();
  const reveal = useContext(FieldRevealContext);
  const ownRef = useRef<View>(null);
  const frame = frameRef ?? ownRef;

  useEffect(() => {
    if (error) {
      reveal?.showError(frame.current);
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error, frame, reveal]);

  return (
    <View ref={frame} collapsable={false} style={[styles.frame, style]}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <View role="alert" style={styles.line}>
          <Icon name="alert-circle" tone="danger" size={18} />
          <Text variant="detail" tone="danger" style={styles.fill}>
            {error}
          </Text>
        </View>
      ) : hint ? (
        <Text variant="detail">{hint}</Text>
      ) : null}
    </View>
  );
}

interface FieldProps extends Captions, Omit<TextInputProps, 'style'> {
  /** Stands beside the input, such as a button that removes it. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hint,
  error,
  style,
  trailing,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const styles = useStyles();
  const {colors, dark} = useTheme();
  const reveal = useContext(FieldRevealContext);
  const frameRef = useRef<View>(null);
  const [focused, setFocused] = useState(false);
  return (
    <Labelled {...{label, hint, error, style, frameRef}}>
      <View style={styles.line}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.quiet}
          keyboardAppearance={dark ? 'dark' : 'light'}
          onFocus={event => {
            setFocused(true);
            reveal?.follow(frameRef.current);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            reveal?.follow(null);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            focused && styles.focused,
            !!error && styles.wrong,
          ]}
          {...input}
        />
        {trailing}
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {gap: space.xs},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  fill: {flex: 1},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: sizes.radius,
    fontFamily: fonts.regular,
    fontSize: 17,
    color: colors.text,
  },
  multiline: {minHeight: 92, maxHeight: 160, textAlignVertical: 'top'},
  focused: {borderColor: colors.accent, outlineColor: colors.accent},
  wrong: {borderColor: colors.danger, outlineColor: colors.danger},
}));
