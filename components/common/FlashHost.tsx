import type {ReactElement} from 'react';
import {View} from 'react-native';
import FlashMessage, {
  type MessageComponentProps,
} from 'react-native-flash-message';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {sizes, space, themedStyles} from '../../stylesheets';
import {Icon} from './Icon';
import {Text} from './Text';

/** It lets taps through to the header beneath it. */
function Flash({message}: MessageComponentProps): ReactElement {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const failed = message.type === 'danger';
  return (
    <View
      role={failed ? 'alert' : 'status'}
      style={[
        styles.flash,
        failed && styles.failed,
        {marginTop: top + space.xs},
      ]}>
      <Icon name={failed ? 'alert-circle' : 'check-circle'} tone="page" />
      <Text variant="strong" tone="page" style={styles.text}>
        {message.message}
      </Text>
    </View>
  );
}

/** Shows what `flashSuccess` and `flashError` are given. */
export const FlashHost = (): ReactElement => (
  <FlashMessage position="top" MessageComponent={Flash} />
);

const useStyles = themedStyles(colors => ({
  flash: {
    pointerEvents: 'none',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minWidth: 148,
    maxWidth: '94%',
    minHeight: sizes.touch,
    paddingHorizontal: space.edge,
    paddingVertical: space.sm,
    borderRadius: sizes.radius,
    backgroundColor: colors.success,
  },
  failed: {backgroundColor: colors.danger},
  text: {flexShrink: 1},
}));
