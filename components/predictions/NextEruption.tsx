import {t} from 'i18next';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {Outlook} from '../../models/forecast';
import type {Instant, ParkDay} from '../../models/time';
import {parkClockOf, parkDayOf, spanOfDay} from '../../rules/parkTime';
import {currentPark} from '../../rules/predictions/board';
import {isLive, liveAdjusted} from '../../rules/predictions/outlook';
import {mayBeOutdated} from '../../rules/predictions/park';
import {formatFromNow} from '../common/formatTime';
import {joinParts} from '../common/joinParts';
import {Text} from '../common/Text';
import {useNow} from '../common/useNow';
import {useOutlook} from './useForecasts';
import {otherDayName, reasonWords, seenFrom} from './words';

const NARROW = 84;

interface FiguresProps {
  outlook: Outlook;
  now: Instant;
}

function Figures({outlook, now}: FiguresProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  const {next, standard} = outlook;
  if (!next) {
    const over = standard ?? currentPark(outlook, spanOfDay(parkDayOf(now)))[0];
    return (
      <Text
        variant="detail"
        style={[styles.right, {maxWidth: NARROW * fontScale}]}>
        {over
          ? t(
              `predictions.phase.${over.phase === 'passed' ? 'passed' : 'erupted'}`,
            )
          : t('predictions.notEnough')}
      </Text>
    );
  }
  const {centre, windowEnd} = next.estimate;
  const isAhead = centre > now;
  const adjusted = next.method === 'adjusted' && liveAdjusted(outlook);
  const park = outlook.park.find(isLive);
  const caveat =
    adjusted && adjusted.missed > 0
      ? reasonWords(adjusted)
      : park && mayBeOutdated(park, now) && t('predictions.outdated');
  return (
    <>
      <Text variant="caption" style={styles.right}>
        {joinParts(
          t(`predictions.method.${next.method}`),
          isAhead && otherDayName(centre, now),
        )}
      </Text>
      <Text
        variant="figure"
        tone={isAhead ? 'text' : 'success'}
        style={styles.right}>
        {isAhead ? parkClockOf(centre) : t('predictions.phase.due')}
      </Text>
      <Text variant="detail" style={styles.right}>
        {isAhead
          ? formatFromNow(centre, now)
          : t('predictions.until', {clock: seenFrom(now)(windowEnd)})}
      </Text>
      {caveat ? (
        <Text variant="caption" tone="warning" style={styles.right}>
          {caveat}
        </Text>
      ) : null}
    </>
  );
}

interface NextEruptionProps {
  geyserId: string;
  /** The day on show. A past day has no next eruption. */
  day?: ParkDay;
}

/** The one labelled time to show where there is no room for more. It is never a time that has passed. */
export function NextEruption({
  geyserId,
  day,
}: NextEruptionProps): ReactElement | null {
  const now = useNow();
  const outlook = useOutlook(geyserId, now);
  return day && day < parkDayOf(now) ? null : (
    <View testID={`next-${geyserId}`} style={styles.figures}>
      {outlook && <Figures outlook={outlook} now={now} />}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {minWidth: NARROW, maxWidth: 124, alignItems: 'flex-end'},
  right: {textAlign: 'right'},
});
