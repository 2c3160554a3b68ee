import {type ReactElement, type ReactNode, useRef} from 'react';
import {Pressable, ScrollView, View, type ViewStyle} from 'react-native';

import {sizes, themedStyles} from '../../stylesheets';
import {Overlay} from './Overlay';

interface PanelProps {
  /** Where it stands in the window. */
  place: ViewStyle;
  children: ReactNode;
}

export function Tooltip({place, children}: PanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tooltip" style={[styles.panel, styles.tooltip, place]}>
      {children}
    </View>
  );
}

interface PopoverProps extends PanelProps {
  /** For screen readers. */
  label: string;
  onDismiss(): void;
}

/** A small panel over the screen. A tap beside it or the back button closes it. */
export function Popover({
  label,
  place,
  onDismiss,
  children,
}: PopoverProps): ReactElement {
  const styles = useStyles();
  // In the browser, lifting the finger from the long press that opened it counts as a press here.
  const pressBeganHere = useRef(false);
  return (
    <Overlay label={label} onDismiss={onDismiss}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPressIn={() => (pressBeganHere.current = true)}
        onPress={() => pressBeganHere.current && onDismiss()}
        style={styles.backdrop}
      />
      <View onAccessibilityEscape={onDismiss} style={[styles.panel, place]}>
        <ScrollView bounces={false}>{children}</ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(colors => ({
  backdrop: {flex: 1, opacity: 0.5, backgroundColor: colors.backdrop},
  panel: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  tooltip: {pointerEvents: 'none', backgroundColor: colors.panel},
}));
