import {t} from 'i18next';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {SpacedEruption} from '../../models/eruption';
import type {Instant} from '../../models/time';
import {space} from '../../stylesheets';
import {CountPill} from '../common/CountPill';
import {QueryFallback} from '../common/EmptyState';
import {formatDuration, formatMoment} from '../common/formatTime';
import {joinParts} from '../common/joinParts';
import {Row, SectionHeader} from '../common/Row';
import {Text} from '../common/Text';
import {useNow} from '../common/useNow';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {lengthWords} from '../predictions/words';
import {useLatestEruptions} from './LastEruption';

interface EruptionRowProps {
  eruption: SpacedEruption;
  now: Instant;
}

function EruptionRow({eruption, now}: EruptionRowProps): ReactElement {
  const navigation = useAppNavigation();
  const {time, type, durationSec, uncertaintyMin, interval, reportIds} =
    eruption;
  return (
    <Row
      testID="eruption"
      onPress={() =>
        navigation.navigate('EntryDetail', {entryId: reportIds[0]})
      }>
      <View style={styles.words}>
        <Text variant="rowTitle">{formatMoment(time, now)}</Text>
        <Text variant="detail">
          {joinParts(
            t(`common.eruptionType.${type}`),
            durationSec !== null && formatDuration(durationSec),
            uncertaintyMin > 0 &&
              t('common.time.uncertainty', {minutes: uncertaintyMin}),
            reportIds.length > 1 &&
              t('geysers.latest.reports', {count: reportIds.length}),
          )}
        </Text>
      </View>
      {interval !== null && (
        <View style={styles.figures}>
          <Text variant="strong">{lengthWords(interval)}</Text>
          <Text variant="caption">{t('geysers.latest.interval')}</Text>
        </View>
      )}
    </Row>
  );
}

export function LatestEruptions({geyserId}: {geyserId: string}): ReactElement {
  const now = useNow();
  const query = useLatestEruptions(geyserId);
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  return (
    <View>
      <SectionHeader title={t('geysers.latest.title')}>
        <CountPill count={query.data.length} />
      </SectionHeader>
      {query.data.map(eruption => (
        <EruptionRow
          key={eruption.reportIds[0]}
          eruption={eruption}
          now={now}
        />
      ))}
      {query.data.length === 0 && (
        <Text variant="detail" style={styles.none}>
          {t('geysers.latest.none')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: {flex: 1},
  figures: {alignItems: 'flex-end'},
  none: {paddingHorizontal: space.edge},
});
