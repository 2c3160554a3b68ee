import type {ReactElement} from 'react';
import {View} from 'react-native';

import {themedStyles, useTheme} from '../../stylesheets';
import type {Tone} from './Text';

interface ProgressBarProps {
  /** For screen readers. */
  label: string;
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  fraction,
  tone = 'accent',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View
        style={[
          styles.done,
          {width: `${percent}%`, backgroundColor: colors[tone]},
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    alignSelf: 'stretch',
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.pressed,
  },
  done: {height: '100%', minWidth: 8, borderRadius: 4},
}));
