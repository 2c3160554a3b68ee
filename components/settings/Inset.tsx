import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {space} from '../../stylesheets';

/** Lines up what is not a row with the rows around it. */
export function Inset({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.inset}>{children}</View>;
}

const styles = StyleSheet.create({
  inset: {
    paddingHorizontal: space.edge,
    paddingVertical: space.xs,
    gap: space.sm,
  },
});
