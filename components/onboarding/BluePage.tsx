import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {space, themedStyles} from '../../stylesheets';

interface BluePageProps {
  children: ReactNode;
  actions?: ReactNode;
}

/** A whole screen in the blue of the bars, with its content in the middle. */
export function BluePage({children, actions}: BluePageProps): ReactElement {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[
        styles.column,
        {paddingTop: top + space.edge, paddingBottom: bottom + space.md},
      ]}>
      <View style={styles.middle}>{children}</View>
      <View style={styles.actions}>{actions}</View>
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.bar},
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    paddingHorizontal: space.edge,
  },
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.edge,
  },
  actions: {gap: space.xs},
}));
