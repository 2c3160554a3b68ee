import type {ReactElement} from 'react';
import {type DimensionValue, View} from 'react-native';

import type {Estimate} from '../../models/prediction';
import type {Instant} from '../../models/time';
import {clamp} from '../../rules/predictions/order';
import {themedStyles} from '../../stylesheets';

const MARKER = 10;

interface WindowBarProps {
  estimate: Estimate;
  /** When the wait began. */
  from: Instant;
  now: Instant;
}

/** The wait as a line that ends in the window, with a dot for now. The words beside it say the same. */
export function WindowBar({estimate, from, now}: WindowBarProps): ReactElement {
  const styles = useStyles();
  const start = Math.min(from, estimate.windowStart - 1);
  const along = (time: Instant): DimensionValue =>
    `${100 * clamp((time - start) / (estimate.windowEnd - start), 0, 1)}%`;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.track} />
      <View style={[styles.window, {left: along(estimate.windowStart)}]} />
      <View style={[styles.track, styles.elapsed, {width: along(now)}]} />
      <View style={[styles.marker, {left: along(now)}]} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {height: MARKER, marginVertical: 2, justifyContent: 'center'},
  track: {height: 2, borderRadius: 1, backgroundColor: colors.hairline},
  elapsed: {position: 'absolute', backgroundColor: colors.accent},
  window: {
    position: 'absolute',
    right: 0,
    height: MARKER,
    borderRadius: MARKER / 2,
    backgroundColor: colors.accent,
    opacity: 0.3,
  },
  marker: {
    position: 'absolute',
    width: MARKER,
    height: MARKER,
    marginLeft: -MARKER / 2,
    borderRadius: MARKER / 2,
    backgroundColor: colors.accent,
  },
}));
