import type {ReactElement} from 'react';

import {sizes, space, themedStyles} from '../../stylesheets';
import {Icon, type IconName} from '../common/Icon';
import {Text} from '../common/Text';
import {Touchable, type TouchableProps} from '../common/Touchable';

interface PickerButtonProps extends TouchableProps {
  icon: IconName;
  text: string;
  isEmpty?: boolean;
  isWrong: boolean;
}

/** Looks like a field, and opens the picker that fills it. */
export function PickerButton({
  icon,
  text,
  isEmpty,
  isWrong,
  style,
  ...rest
}: PickerButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={[styles.field, isWrong && styles.wrong, style]} {...rest}>
      <Text
        variant={isEmpty ? 'body' : 'rowTitle'}
        tone={isEmpty ? 'quiet' : 'text'}
        style={styles.text}>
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
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: sizes.radius,
  },
  wrong: {borderColor: colors.danger},
  text: {flex: 1},
}));
