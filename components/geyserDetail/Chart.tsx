import {t} from 'i18next';
import {type ReactElement, useMemo, useState} from 'react';
import {type GestureResponderEvent, View} from 'react-native';

import type {Instant} from '../../models/time';
import type {SeriesPoint} from '../../rules/eruptionSeries';
import type {RangeHistory} from '../../services/predictions/history';
import {space, themedStyles} from '../../stylesheets';
import {IconButton} from '../common/Button';
import {formatMoment} from '../common/formatTime';
import {Icon, type IconName} from '../common/Icon';
import {joinParts} from '../common/joinParts';
import {Text, type Tone} from '../common/Text';
import {useNow} from '../common/useNow';
import {lengthWords} from '../predictions/words';
import {ChartDrawing} from './ChartDrawing';
import {CHART, type ChartLayout, layOutChart, nearestSpot} from './chartLayout';

export type Measure = 'intervals' | 'durations';

const WIDTH_UNTIL_MEASURED = 328;
const HALO = 16;

function Legend({
  layout,
  measure,
}: {
  layout: ChartLayout;
  measure: Measure;
}): ReactElement {
  const styles = useStyles();
  const {spots, isSmoothed, missing} = layout;
  const keys: [isShown: boolean, IconName, Tone, string][] = [
    [isSmoothed, 'minus-thick', 'accent', t('geysers.chart.trend')],
    [
      spots.some(({point}) => point.isHollow),
      'circle-outline',
      'text',
      t('geysers.chart.hollow'),
    ],
    [
      spots.some(({point, beyond}) => beyond && !point.isHollow),
      'triangle',
      'quiet',
      t(`geysers.chart.${measure}.offScale`),
    ],
    [missing.length > 0, 'square', 'hairline', t('geysers.chart.missing')],
  ];
  return (
    <View style={styles.legend}>
      {keys
        .filter(([isShown]) => isShown)
        .map(([, icon, tone, words]) => (
          <View key={icon} style={[styles.line, styles.shrink]}>
            <Icon name={icon} tone={tone} size={12} />
            <Text variant="caption" style={styles.shrink}>
              {words}
            </Text>
          </View>
        ))}
    </View>
  );
}

function Readout({point}: {point: SeriesPoint}): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const length = point.value === null ? null : lengthWords(point.value);
  return (
    <View accessible aria-live="polite" testID="readout" style={styles.readout}>
      <Text variant="strong" centred>
        {joinParts(
          formatMoment(point.time, now),
          length &&
            (point.isHollow ? t('geysers.chart.about', {length}) : length),
        )}
      </Text>
      {point.isHollow && (
        <Text variant="caption" centred>
          {t('geysers.chart.hollow')}
        </Text>
      )}
    </View>
  );
}

interface ChartProps {
  history: RangeHistory;
  /** Its series must have a point. */
  measure: Measure;
}

/** A point for each eruption. A touch, or the buttons below, moves the crosshair. */
export function Chart({history, measure}: ChartProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(WIDTH_UNTIL_MEASURED);
  const [chosenTime, setChosenTime] = useState<Instant | null>(null);
  const layout = useMemo(
    () => layOutChart(history[measure], history, width),
    [history, measure, width],
  );
  const {spots} = layout;
  const found = spots.findIndex(({point}) => point.time === chosenTime);
  const place = found < 0 ? spots.length - 1 : found;
  const {x, y, point} = spots[place];
  const hollowCount = spots.filter(spot => spot.point.isHollow).length;

  const choose = (index: number): void =>
    setChosenTime(spots[index].point.time);
  const follow = ({nativeEvent}: GestureResponderEvent): void =>
    choose(nearestSpot(spots, nativeEvent.locationX));

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={joinParts(
          t(`geysers.chart.${measure}.summary`, {
            count: spots.length - hollowCount,
          }),
          hollowCount > 0 &&
            t('geysers.chart.hollowCount', {count: hollowCount}),
        )}
        onLayout={({nativeEvent}) =>
          // A screen that is covered is measured as having no width.
          nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
        }
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        style={styles.plot}>
        <View style={styles.untouched}>
          <ChartDrawing layout={layout} width={width} />
          <View style={[styles.hair, styles.upright, {left: x}]} />
          <View style={[styles.hair, styles.level, {top: y}]} />
          <View style={[styles.halo, {left: x, top: y}]} />
        </View>
      </View>
      <View style={styles.line}>
        <IconButton
          icon="chevron-left"
          label={t(`geysers.chart.${measure}.previous`)}
          disabled={place === 0}
          onPress={() => choose(place - 1)}
        />
        <Readout point={point} />
        <IconButton
          icon="chevron-right"
          label={t(`geysers.chart.${measure}.next`)}
          disabled={place === spots.length - 1}
          onPress={() => choose(place + 1)}
        />
      </View>
      <Legend layout={layout} measure={measure} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  plot: {height: CHART.height, overflow: 'hidden', userSelect: 'none'},
  untouched: {pointerEvents: 'none'},
  hair: {position: 'absolute', backgroundColor: colors.text, opacity: 0.45},
  upright: {width: 1, top: CHART.top, height: CHART.bottom - CHART.top},
  level: {height: 1, left: CHART.left, right: CHART.right},
  // Filled, since a ring would look like a hollow point.
  halo: {
    position: 'absolute',
    width: HALO,
    height: HALO,
    margin: (1 - HALO) / 2,
    borderRadius: HALO / 2,
    backgroundColor: colors.accent,
    opacity: 0.35,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  readout: {flex: 1},
  shrink: {flexShrink: 1},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
}));
