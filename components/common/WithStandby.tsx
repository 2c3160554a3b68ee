import {
  Fragment,
  type ReactElement,
  type ReactNode,
  useDeferredValue,
} from 'react';
import {StyleSheet, View} from 'react-native';

interface WithStandbyProps {
  /** Drawn out of sight when there is time, so that it can take over at once. */
  standby: ReactNode;
  /** Each time that this rises by one, `children` continue from the standby and not from what was shown. */
  takeovers: number;
  children: ReactNode;
}

export function WithStandby({
  standby,
  takeovers,
  children,
}: WithStandbyProps): ReactElement[] {
  const front = takeovers % 2;
  // The keys keep a new standby from inheriting the state of what was shown before.
  const shown = <Fragment key={takeovers}>{children}</Fragment>;
  const next = <Fragment key={takeovers + 1}>{standby}</Fragment>;
  const slots = front === 0 ? [shown, next] : [next, shown];
  // What was shown is also taken down later, after its successor's first frame.
  const lagging = useDeferredValue(slots);
  return slots.map((slot, place) => (
    <View key={place} style={place === front ? styles.front : styles.back}>
      {place === front ? slot : lagging[place]}
    </View>
  ));
}

const styles = StyleSheet.create({front: {flex: 1}, back: {display: 'none'}});
