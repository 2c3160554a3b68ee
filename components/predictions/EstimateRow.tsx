import {t} from 'i18next';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Phase} from '../../models/forecast';
import type {Estimate} from '../../models/prediction';
import type {Instant} from '../../models/time';
import {parkClockOf} from '../../rules/parkTime';
import {isLive} from '../../rules/predictions/outlook';
import {space} from '../../stylesheets';
import {Row} from '../common/Row';
import {Text} from '../common/Text';
import {WindowBar} from './WindowBar';
import {
  basisWords,
  onDayOf,
  otherDayName,
  phaseWords,
  seenFrom,
  windowWords,
} from './words';

export interface RowFrame {
  title: string;
  now: Instant;
  onPress?(): void;
  testID?: string;
  /** Further lines. */
  children?: ReactNode;
}

interface EstimateRowProps extends RowFrame {
  /** One from the past has no phase. */
  estimate: Estimate & {phase?: Phase};
  computedAt: Instant;
  /** When the wait began, if that was not when it was computed. */
  from?: Instant;
}

/** One prediction: its window and basis on the left, its centre and countdown on the right. */
export function EstimateRow({
  title,
  estimate,
  computedAt,
  from = computedAt,
  now,
  children,
  ...row
}: EstimateRowProps): ReactElement {
  const {phase, centre} = estimate;
  const live = phase && isLive({phase});
  const dayName = phase && otherDayName(centre, now);
  const writeMoment = phase ? seenFrom(now) : onDayOf(centre);
  return (
    <Row style={styles.row} {...row}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="detail" tone={live ? 'text' : 'quiet'}>
            {t(`predictions.${phase === 'due' ? 'windowOpen' : 'window'}`, {
              window: windowWords(estimate, writeMoment),
            })}
          </Text>
          <Text variant="detail">
            {basisWords(estimate, computedAt, writeMoment)}
          </Text>
        </View>
        <View style={styles.figures}>
          {dayName ? <Text variant="caption">{dayName}</Text> : null}
          <Text variant="figure" tone={phase && !live ? 'quiet' : 'text'}>
            {parkClockOf(centre)}
          </Text>
          {phase && (
            <Text
              variant={live ? 'label' : 'detail'}
              tone={phase === 'due' ? 'success' : undefined}
              style={styles.phase}>
              {phaseWords({...estimate, phase}, now)}
            </Text>
          )}
        </View>
      </View>
      {live && <WindowBar estimate={estimate} from={from} now={now} />}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'column', alignItems: 'stretch', gap: space.xs},
  top: {flexDirection: 'row', gap: space.md},
  words: {flex: 1},
  figures: {alignItems: 'flex-end', maxWidth: '40%'},
  phase: {textAlign: 'right'},
});
