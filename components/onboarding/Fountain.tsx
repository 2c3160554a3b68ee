import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import Cone from '../../assets/cone.svg';
import Plume from '../../assets/plume.svg';
import {useTheme} from '../../stylesheets';

interface FountainProps {
  size: number;
  playing?: boolean;
}

/** A geyser for the blue pages. Its plume rises and falls while `playing`. */
export function Fountain({size, playing}: FountainProps): ReactElement {
  const {colors} = useTheme();
  const rise = useSharedValue(1);
  useEffect(() => {
    rise.set(
      playing
        ? withRepeat(withTiming(0.7, {duration: 900}), -1, true)
        : withTiming(1),
    );
  }, [playing, rise]);
  const motion = useAnimatedStyle(() => ({transform: [{scale: rise.get()}]}));
  return (
    <View aria-hidden style={styles.fountain}>
      <Animated.View style={[styles.plume, motion]}>
        <Plume width={size} height={size * 0.8} />
      </Animated.View>
      <Cone width={size * 1.2} height={size * 0.2} color={colors.onBar} />
    </View>
  );
}

const styles = StyleSheet.create({
  fountain: {alignItems: 'center'},
  plume: {transformOrigin: 'bottom'},
});
