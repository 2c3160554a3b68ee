import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {column, space, themedStyles} from '../../stylesheets';

/** Fills the screen with a centred column. For a screen that brings its own list. */
export function Screen({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

interface PageProps {
  children: ReactNode;
  /** Leaves out the padding and the gaps, for full-width rows. */
  flush?: boolean;
}

/** A screen that scrolls as a whole. */
export function Page({children, flush}: PageProps): ReactElement {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      style={styles.screen}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        !flush && styles.padded,
        {paddingBottom: bottom + space.edge},
      ]}>
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.page},
  fill: {...column, flex: 1},
  content: {...column, flexGrow: 1},
  padded: {padding: space.edge, gap: space.edge},
}));
