import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {sizes, space, themedStyles} from '../../stylesheets';
import {Icon, type IconName} from '../common/Icon';
import {Text} from '../common/Text';
import {Touchable, type TouchableProps} from '../common/Touchable';

interface PickerButtonProps extends TouchableProps {
  icon: IconName;
  text: string;
  isWrong: boolean;
}

/** The outline of a field that opens a picker. */
export function usePickerFrame(isWrong: boolean): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.frame, isWrong && styles.wrong];
}

/** Looks like a field, and opens the picker that fills it. */
export function PickerButton({
  icon,
  text,
  isWrong,
  style,
  ...rest
}: PickerButtonProps): ReactElement {
  const styles = useStyles();
  const frame = usePickerFrame(isWrong);
  return (
    <Touchable style={[frame, styles.field, style]} {...rest}>
      <Text variant="rowTitle" style={styles.text}>
        {text}
      </Text>
      <Icon name={icon} tone="accent" />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  frame: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: sizes.radius,
  },
  wrong: {borderColor: colors.danger},
  text: {flex: 1},
}));
