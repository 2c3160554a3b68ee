import {t} from 'i18next';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {FOREVER, type Instant, type ParkDay} from '../../models/time';
import type {GeyserDay} from '../../rules/daySummary';
import {mergeReports, withIntervals} from '../../rules/eruptions';
import {parkClockOf, parkDayOf, spanOfDay} from '../../rules/parkTime';
import {formatDay} from '../common/formatTime';
import {joinParts} from '../common/joinParts';
import {SyncMark} from '../common/Mark';
import {Text} from '../common/Text';
import {useIsTextLarge} from '../common/useIsTextLarge';
import {useLocalQuery} from '../common/useLocalQuery';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {NextEruption} from '../predictions/NextEruption';
import {PeekRow} from './PeekRow';
import {Sparkline} from './Sparkline';

const REPORTS_READ = 30;
const INTERVALS_DRAWN = 10;

function useRecentEruptions(geyserId: string, day: ParkDay) {
  return useLocalQuery(
    ['summaryRow', geyserId, day],
    async ({reader}) => {
      const span = {from: -FOREVER, to: spanOfDay(day).to};
      const [reports, held] = await Promise.all([
        reader.reports({geyserId, span, limit: REPORTS_READ}),
        reader.heldSpans(geyserId),
      ]);
      const eruptions = withIntervals(mergeReports(reports), held);
      return {
        last: eruptions.at(-1),
        intervals: eruptions
          .flatMap(({interval}) => interval ?? [])
          .slice(-INTERVALS_DRAWN),
      };
    },
    {geyserId},
  ).data;
}

function momentSeenFrom(day: ParkDay, time: Instant): string {
  const clock = parkClockOf(time);
  const ownDay = parkDayOf(time);
  const style = ownDay.slice(0, 4) === day.slice(0, 4) ? 'short' : 'full';
  return ownDay === day
    ? clock
    : t('common.time.onDay', {day: formatDay(ownDay, style), clock});
}

interface SummaryRowProps {
  summary: GeyserDay;
  name: string;
  day: ParkDay;
  isToday: boolean;
}

export const SummaryRow = memo(function SummaryRow({
  summary,
  name,
  day,
  isToday,
}: SummaryRowProps) {
  const navigation = useAppNavigation();
  const isTextLarge = useIsTextLarge();
  const {geyserId, eruptionCount, noteCount, pendingCount} = summary;
  const recent = useRecentEruptions(geyserId, day);
  const last = summary.lastEruption ?? recent?.last;
  const counts = joinParts(
    t(isToday ? 'activity.eruptionsToday' : 'activity.eruptions', {
      count: eruptionCount,
    }),
    noteCount > 0 && t('activity.notes', {count: noteCount}),
  );
  return (
    <PeekRow
      testID={`summary-${geyserId}`}
      entryId={last?.reportIds[0]}
      onPress={() => navigation.navigate('GeyserDetail', {geyserId})}>
      {!isTextLarge && <Sparkline values={recent?.intervals} />}
      <View style={styles.fill}>
        <Text variant="rowTitle">{name}</Text>
        <Text>
          {last
            ? t('activity.last', {moment: momentSeenFrom(day, last.time)})
            : recent
              ? t('activity.noEruption')
              : ' '}
        </Text>
        <Text variant="detail">{counts}</Text>
        {pendingCount > 0 && <SyncMark state="pending" />}
      </View>
      <NextEruption geyserId={geyserId} day={day} />
    </PeekRow>
  );
});

const styles = StyleSheet.create({fill: {flex: 1}});
