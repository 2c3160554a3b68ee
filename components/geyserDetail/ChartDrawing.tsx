import {t} from 'i18next';
import {memo, type ReactElement, useId} from 'react';
import Svg, {
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text as SvgText,
} from 'react-native-svg';

import {fonts, useTheme} from '../../stylesheets';
import {formatDay} from '../common/formatTime';
import {CHART, type ChartLayout, type Spot} from './chartLayout';

const HOLLOW_RADIUS = 3.5;
const WIDTH_OF_A_DAY_LABEL = 44;

// All points of a kind are one path: thousands of native views would be slow.
const discs = (spots: readonly Spot[], radius: number): string =>
  spots
    .map(
      ({x, y}) =>
        `M${(x - radius).toFixed(1)} ${y.toFixed(1)}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`,
    )
    .join('');

const arrowheads = (spots: readonly Spot[]): string =>
  spots
    .map(
      ({x, y, beyond}) =>
        `M${(x - 3).toFixed(1)} ${y}h6l-3 ${beyond === 'above' ? -6 : 6}z`,
    )
    .join('');

const radiusFor = (count: number): number =>
  count > 600 ? 1 : count > 150 ? 1.5 : count > 40 ? 2 : 3;

interface ChartDrawingProps {
  layout: ChartLayout;
  width: number;
}

/** All of a chart but its crosshair, so that moving that redraws none of this. */
export const ChartDrawing = memo(function ChartDrawing({
  layout,
  width,
}: ChartDrawingProps): ReactElement {
  const {colors} = useTheme();
  const fillId = `fill${useId().replace(/\W/g, '')}`;
  const right = width - CHART.right;
  const label = {fill: colors.quiet, fontFamily: fonts.regular, fontSize: 12};
  const hollow = layout.spots.filter(({point}) => point.isHollow);
  const solid = layout.spots.filter(({point}) => !point.isHollow);
  return (
    <Svg width={width} height={CHART.height}>
      <Defs>
        <LinearGradient id={fillId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.32} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {layout.missing.map(part => (
        <Rect
          key={part.x}
          {...part}
          y={CHART.top}
          height={CHART.bottom - CHART.top}
          fill={colors.panel}
        />
      ))}
      {layout.valueTicks.map(({y, value}) => (
        <G key={value}>
          <Line
            x1={CHART.left}
            x2={right}
            y1={y}
            y2={y}
            stroke={colors.hairline}
          />
          <SvgText x={CHART.left - 5} y={y + 4} textAnchor="end" {...label}>
            {`${value} ${t(`geysers.chart.unit.${layout.unit}`)}`}
          </SvgText>
        </G>
      ))}
      <Path
        d={`M${CHART.left} ${CHART.bottom}H${right}${layout.dayTicks.map(({x}) => `M${x} ${CHART.bottom}v5`).join('')}`}
        stroke={colors.outline}
      />
      {layout.dayTicks.map(({x, day}) => (
        <SvgText
          key={day}
          x={Math.min(x, width - WIDTH_OF_A_DAY_LABEL / 2)}
          y={CHART.bottom + 19}
          textAnchor="middle"
          {...label}>
          {formatDay(day, 'short')}
        </SvgText>
      ))}
      <Path d={layout.area} fill={`url(#${fillId})`} />
      <Path
        d={discs(
          solid.filter(spot => !spot.beyond),
          radiusFor(solid.length),
        )}
        fill={colors.accent}
        fillOpacity={layout.isSmoothed ? 0.55 : 1}
      />
      <Path
        d={layout.line}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d={arrowheads(solid.filter(spot => spot.beyond))}
        fill={colors.quiet}
      />
      <Path
        testID="hollow-points"
        d={discs(
          hollow,
          Math.min(HOLLOW_RADIUS, radiusFor(solid.length) + 1.5),
        )}
        fill={colors.page}
        stroke={colors.text}
        strokeWidth={1.25}
      />
    </Svg>
  );
});
