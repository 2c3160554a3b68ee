import type {ReactElement, Ref} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import {sizes, themedStyles} from '../../stylesheets';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** A button of any shape that is large enough for a thumb and shows that it was pressed. */
export function Touchable({style, ...rest}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        styles.target,
        pressed && styles.pressed,
        style,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(colors => ({
  target: {minHeight: sizes.touch, minWidth: sizes.touch},
  pressed: {backgroundColor: colors.pressed, opacity: 0.75},
  disabled: {opacity: 0.45},
}));
