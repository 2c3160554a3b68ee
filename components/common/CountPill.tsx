import type {ReactElement} from 'react';
import {View} from 'react-native';

import {space, themedStyles} from '../../stylesheets';
import {Text} from './Text';

export function CountPill({count}: {count: number | string}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Text variant="label" centred>
        {count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  pill: {
    minWidth: 30,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: 999,
    backgroundColor: colors.panel,
  },
}));
