import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import type {RangeHistory} from '../../services/predictions/history';
import {sizes, space, themedStyles} from '../../stylesheets';
import {QueryFallback} from '../common/EmptyState';
import {NotDownloaded} from '../common/NotDownloaded';
import {SectionHeader} from '../common/Row';
import {Segmented} from '../common/Segmented';
import {Text} from '../common/Text';
import {useLocalQuery} from '../common/useLocalQuery';
import {useToday} from '../common/useNow';
import {lengthWords} from '../predictions/words';
import {Chart, type Measure} from './Chart';

const RANGES = [7, 30, 90];
const FIGURES = ['least', 'median', 'most'] as const;

/** So that no line ends between "35" and "min". */
const withUnitsKept = (text: string): string =>
  text.replace(/(\d) /g, '$1\u00a0');

interface ChartSectionProps {
  history: RangeHistory;
  measure: Measure;
}

function ChartSection({history, measure}: ChartSectionProps): ReactElement {
  const styles = useStyles();
  const {points, figures} = history[measure];
  return (
    <View testID={measure} style={styles.section}>
      <Text variant="rowTitle" role="heading">
        {t(`geysers.chart.${measure}.title`)}
      </Text>
      {figures && (
        <View style={styles.figures}>
          {FIGURES.map(figure => (
            <View key={figure} accessible style={styles.figure}>
              <Text variant="label" centred>
                {t(`geysers.history.${figure}`)}
              </Text>
              <Text variant="rowTitle" centred>
                {withUnitsKept(lengthWords(figures[figure]))}
              </Text>
            </View>
          ))}
        </View>
      )}
      {points.length > 0 ? (
        <Chart history={history} measure={measure} />
      ) : (
        <Text variant="detail">{t(`geysers.chart.${measure}.empty`)}</Text>
      )}
    </View>
  );
}

export function GeyserHistory({geyserId}: {geyserId: string}): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const [days, setDays] = useState(RANGES[0]);
  const query = useLocalQuery(
    ['range', geyserId, days, today],
    ({predictions}) => predictions.range(geyserId, days),
    {geyserId, keepPrevious: true},
  );
  const history = query.data;
  const isUnheld = history?.coverage === 'none' && history.eruptionCount === 0;
  return (
    <View>
      <SectionHeader title={t('geysers.history.title')}>
        {history && !isUnheld && (
          <Text variant="detail">
            {t('geysers.history.eruptions', {count: history.eruptionCount})}
          </Text>
        )}
      </SectionHeader>
      <Segmented
        label={t('geysers.history.range')}
        options={RANGES.map(count => ({
          value: count,
          label: t('geysers.history.days', {count}),
        }))}
        value={days}
        onChange={count => setDays(count)}
        style={styles.ranges}
      />
      {!history && <QueryFallback query={query} />}
      {history && history.coverage !== 'whole' && (
        <NotDownloaded
          span={history.span}
          geyserId={geyserId}
          partial={!isUnheld}
        />
      )}
      {history && !isUnheld && (
        <>
          <ChartSection history={history} measure="intervals" />
          <ChartSection history={history} measure="durations" />
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  ranges: {marginHorizontal: space.edge, marginVertical: space.sm},
  section: {
    paddingHorizontal: space.edge,
    paddingVertical: space.md,
    gap: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  figures: {
    flexDirection: 'row',
    paddingVertical: space.sm,
    borderRadius: sizes.radius,
    backgroundColor: colors.panel,
  },
  figure: {flex: 1},
}));
