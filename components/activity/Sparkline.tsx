import {scaleLinear} from 'd3-scale';
import {area, line} from 'd3-shape';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import Plume from '../../assets/icons/geysers.svg';
import {sizes, themedStyles, useTheme} from '../../stylesheets';

const [WIDTH, HEIGHT, INSET] = [60, 44, 6];

function Trace({values}: {values: number[]}): ReactElement {
  const {colors} = useTheme();
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const x = scaleLinear([0, values.length - 1], [0, WIDTH - INSET]);
  // With room below the least value, a regular geyser draws a level line.
  const y = scaleLinear([least / 2, most], [HEIGHT - INSET, INSET + 2]);
  const points = values.map((value, index): [number, number] => [
    x(index),
    y(value),
  ]);
  const [lastX, lastY] = points[points.length - 1];
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Path
        d={
          area()
            .y0(HEIGHT)
            .y1(([, top]) => top)(points) ?? ''
        }
        fill={colors.accent}
        fillOpacity={0.18}
      />
      <Path
        d={line()(points) ?? ''}
        fill="none"
        stroke={colors.accent}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Circle cx={lastX} cy={lastY} r={2.5} fill={colors.accent} />
    </Svg>
  );
}

/** Recent intervals, oldest first. With too few for a line, it shows a geyser. */
export function Sparkline({values}: {values?: number[]}): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      {values &&
        (values.length > 1 ? (
          <Trace values={values} />
        ) : (
          <Plume width={22} height={22} color={colors.outline} />
        ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: sizes.radius,
    backgroundColor: colors.panel,
  },
}));
