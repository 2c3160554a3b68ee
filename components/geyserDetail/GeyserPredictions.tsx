import {t} from 'i18next';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Tally} from '../../models/forecast';
import {MINUTE} from '../../models/time';
import {parkDayOf, spanOfDay} from '../../rules/parkTime';
import {currentPark} from '../../rules/predictions/board';
import {space} from '../../stylesheets';
import {Loading} from '../common/EmptyState';
import {Icon} from '../common/Icon';
import {Row, SectionHeader} from '../common/Row';
import {Text} from '../common/Text';
import {useLocalQuery} from '../common/useLocalQuery';
import {useNow} from '../common/useNow';
import {EstimateRow} from '../predictions/EstimateRow';
import {AdjustedLine, ParkRow} from '../predictions/rows';
import {useOutlook} from '../predictions/useForecasts';
import {lengthWords, reasonWords, seenFrom} from '../predictions/words';

const PARK_ROWS = 2;
/** "0 of the last 1" would say nothing about a method. */
const FEWEST_CASES = 3;

const isTelling = (tally?: Tally | null): tally is Tally =>
  (tally?.cases ?? 0) >= FEWEST_CASES;

function RecordLine({tally}: {tally?: Tally | null}): ReactElement | null {
  return isTelling(tally) ? (
    <View style={styles.record}>
      <Icon name="bullseye-arrow" tone="quiet" size={18} />
      <Text variant="detail" style={styles.words}>
        {t('geysers.record.line', {
          ...tally,
          error: lengthWords(
            tally.meanError < MINUTE
              ? tally.meanError
              : MINUTE * Math.round(tally.meanError / MINUTE),
          ),
        })}
      </Text>
    </View>
  ) : null;
}

/** The park's prediction and the app's two, each of the app's with how it has done lately. */
export function GeyserPredictions({
  geyserId,
}: {
  geyserId: string;
}): ReactElement {
  const now = useNow();
  const outlook = useOutlook(geyserId, now);
  const record = useLocalQuery(
    ['trackRecord', geyserId],
    ({predictions}) => predictions.trackRecord(geyserId),
    {geyserId},
  ).data;
  if (!outlook) {
    return <Loading />;
  }
  const {standard, adjusted, computedAt} = outlook;
  const park = currentPark(outlook, spanOfDay(parkDayOf(now)));
  return (
    <View>
      <SectionHeader title={t('geysers.next')} />
      {park.slice(0, PARK_ROWS).map(prediction => (
        <ParkRow
          key={prediction.centre}
          title={t('predictions.methodName.park')}
          prediction={prediction}
          now={now}
        />
      ))}
      {standard ? (
        <EstimateRow
          testID="standard"
          title={t('predictions.methodName.standard')}
          estimate={standard}
          from={standard.from}
          {...{computedAt, now}}>
          <RecordLine tally={record?.standard} />
          {adjusted === 'too_old' && (
            <AdjustedLine adjusted={adjusted} writeMoment={seenFrom(now)} />
          )}
        </EstimateRow>
      ) : (
        <Row>
          <View style={styles.words}>
            <Text variant="rowTitle">{t('predictions.notEnough')}</Text>
            <Text variant="detail">{t('predictions.notEnoughHint')}</Text>
          </View>
        </Row>
      )}
      {adjusted && adjusted !== 'too_old' && (
        <EstimateRow
          testID="adjusted"
          title={t('predictions.methodName.adjusted')}
          estimate={adjusted}
          from={adjusted.from}
          {...{computedAt, now}}>
          <Text variant="label" tone={adjusted.missed ? 'warning' : 'text'}>
            {t('geysers.why', {reason: reasonWords(adjusted)})}
          </Text>
          <RecordLine tally={record?.adjusted} />
        </EstimateRow>
      )}
      <Text variant="detail" style={styles.note}>
        {t('predictions.noSchedule')}
        {standard &&
          (isTelling(record?.standard) || isTelling(record?.adjusted)) &&
          ` ${t('geysers.record.note')}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  words: {flex: 1},
  record: {flexDirection: 'row', gap: space.sm},
  note: {paddingHorizontal: space.edge, paddingTop: space.sm},
});
