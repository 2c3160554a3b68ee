import {t} from 'i18next';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {
  AdjustedEstimate,
  Outcome,
  Outlook,
  Phased,
} from '../../models/forecast';
import type {Prediction} from '../../models/prediction';
import {missOf} from '../../rules/predictions/outcomes';
import {mayBeOutdated} from '../../rules/predictions/park';
import {joinParts} from '../common/joinParts';
import {Mark} from '../common/Mark';
import {Row} from '../common/Row';
import {Text} from '../common/Text';
import {useLocalQuery} from '../common/useLocalQuery';
import {EstimateRow, type RowFrame} from './EstimateRow';
import {
  lengthWords,
  onDayOf,
  reasonWords,
  seenFrom,
  windowWords,
  type WriteMoment,
} from './words';

interface AdjustedLineProps {
  adjusted: AdjustedEstimate | 'too_old';
  writeMoment: WriteMoment;
}

export function AdjustedLine({
  adjusted,
  writeMoment,
}: AdjustedLineProps): ReactElement {
  if (adjusted === 'too_old') {
    return <Text variant="detail">{t('predictions.tooOld')}</Text>;
  }
  return (
    <Text variant="detail">
      <Text variant="label" tone="text">
        {t('predictions.adjusted', {time: writeMoment(adjusted.centre)})}
      </Text>
      {joinParts(
        ` (${windowWords(adjusted, writeMoment)})`,
        reasonWords(adjusted),
      )}
    </Text>
  );
}

export function ParkRow({
  prediction,
  ...frame
}: RowFrame & {prediction: Phased<Prediction>}): ReactElement {
  return (
    <EstimateRow
      estimate={prediction}
      computedAt={prediction.computedAt}
      testID={`park-${prediction.geyserId}`}
      {...frame}>
      {mayBeOutdated(prediction, frame.now) && (
        <Mark
          icon="clock-alert-outline"
          tone="warning"
          label={t('predictions.outdated')}
        />
      )}
    </EstimateRow>
  );
}

/** The standard prediction with the adjusted estimate as one more line, or why there is neither. */
export function AppRow({
  outlook,
  ...frame
}: RowFrame & {outlook: Outlook}): ReactElement {
  const {geyserId, standard, adjusted, lastEruption} = outlook;
  const {title, now, onPress} = frame;
  if (standard) {
    return (
      <EstimateRow
        estimate={standard}
        computedAt={outlook.computedAt}
        from={standard.from}
        testID={`app-${geyserId}`}
        {...frame}>
        {adjusted && (
          <AdjustedLine adjusted={adjusted} writeMoment={seenFrom(now)} />
        )}
      </EstimateRow>
    );
  }
  return (
    <Row testID={`app-${geyserId}`} onPress={onPress}>
      <View style={styles.words}>
        <Text variant="rowTitle">{title}</Text>
        {lastEruption && (
          <Text variant="detail">
            {t('predictions.lastReported', {
              time: seenFrom(now)(lastEruption.time),
            })}
          </Text>
        )}
      </View>
      <Text variant="detail" style={styles.lack}>
        {t('predictions.notEnough')}
      </Text>
    </Row>
  );
}

function OutcomeMark({outcome}: {outcome: Outcome}): ReactElement {
  if (outcome.eruptedAt === null) {
    const label = t('predictions.outcome.none');
    return <Mark icon="eye-off-outline" tone="quiet" label={label} />;
  }
  const miss = missOf(outcome, outcome.eruptedAt);
  const verdict = miss === 0 ? 'inWindow' : miss < 0 ? 'early' : 'late';
  return (
    <Mark
      icon={miss === 0 ? 'check' : 'close'}
      tone={miss === 0 ? 'success' : 'warning'}
      label={t(`predictions.outcome.${verdict}`, {
        time: onDayOf(outcome.centre)(outcome.eruptedAt),
        length: lengthWords(Math.abs(miss)),
      })}
    />
  );
}

/** It is worked out only for the rows that are drawn. */
function PastAdjustedLine({outcome}: {outcome: Outcome}): ReactElement | null {
  const {geyserId, computedAt, centre} = outcome;
  const {data} = useLocalQuery(
    ['forecastAfter', geyserId, computedAt],
    ({predictions}) => predictions.after(geyserId, computedAt),
    {geyserId},
  );
  return data?.adjusted ? (
    <AdjustedLine adjusted={data.adjusted} writeMoment={onDayOf(centre)} />
  ) : null;
}

export function OutcomeRow({
  outcome,
  ...frame
}: RowFrame & {outcome: Outcome}): ReactElement {
  return (
    <EstimateRow
      estimate={outcome}
      computedAt={outcome.computedAt}
      testID={`outcome-${outcome.source}-${outcome.geyserId}`}
      {...frame}>
      {outcome.source === 'app' && <PastAdjustedLine outcome={outcome} />}
      <OutcomeMark outcome={outcome} />
    </EstimateRow>
  );
}

const styles = StyleSheet.create({
  words: {flex: 1},
  lack: {maxWidth: '45%', textAlign: 'right'},
});
