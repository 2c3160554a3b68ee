import {t} from 'i18next';
import {type ReactElement, useMemo, useState} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {groupByArea} from '../../rules/geyserGroups';
import {space} from '../../stylesheets';
import {IconButton} from '../common/Button';
import {EmptyState, Loading} from '../common/EmptyState';
import {Field} from '../common/Field';
import {FoldingHeader} from '../common/FoldingHeader';
import {joinParts} from '../common/joinParts';
import {Screen} from '../common/Page';
import {Text} from '../common/Text';
import {useGeysers} from '../common/useGeysers';
import {useNow} from '../common/useNow';
import {useServices} from '../common/useServices';
import {useForecasts} from '../predictions/useForecasts';
import {seenFrom} from '../predictions/words';
import {GeyserRow} from './GeyserRow';

const MAX_QUERY_LENGTH = 80;

/** Says when a geyser last erupted. A blank keeps the row's height until that is known. */
function useLastEruptionWords(): (geyserId: string) => string {
  const now = useNow();
  const forecasts = useForecasts(now).data;
  const noReports = useStore(useServices().sync.status, ({lastSyncAt}) =>
    lastSyncAt === null ? 'common.download.missing' : 'geysers.noRecentReports',
  );
  return geyserId => {
    const last = forecasts?.find(
      forecast => forecast.geyserId === geyserId,
    )?.lastEruption;
    if (last) {
      return t('predictions.lastReported', {
        time: seenFrom(now)(last.time),
      });
    }
    return forecasts ? t(noReports) : ' ';
  };
}

export function GeysersScreen(): ReactElement {
  const geysers = useGeysers();
  const detailOf = useLastEruptionWords();
  const [query, setQuery] = useState('');
  const [folded, setFolded] = useState<ReadonlySet<string>>(new Set());
  const groups = useMemo(
    () => groupByArea(geysers ?? [], query),
    [geysers, query],
  );
  const total = groups.reduce((sum, group) => sum + group.geysers.length, 0);

  function search(text: string): void {
    setQuery(text);
    setFolded(new Set());
  }
  function toggle(area: string): void {
    const others = [...folded].filter(other => other !== area);
    setFolded(new Set(folded.has(area) ? others : [...others, area]));
  }

  return (
    <Screen>
      <View style={styles.head}>
        <Text variant="title">{t('geysers.title')}</Text>
        <Field
          label={t('geysers.search')}
          value={query}
          onChangeText={search}
          maxLength={MAX_QUERY_LENGTH}
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          trailing={
            query !== '' && (
              <IconButton
                icon="close"
                label={t('geysers.clearSearch')}
                onPress={() => search('')}
              />
            )
          }
        />
      </View>
      <SectionList
        sections={groups.map(group => ({
          ...group,
          key: `area ${group.area}`,
          data: folded.has(group.area) ? [] : group.geysers,
        }))}
        keyExtractor={geyser => geyser.id}
        renderItem={({item}) => (
          <GeyserRow geyser={item} detail={detailOf(item.id)} />
        )}
        renderSectionHeader={({section}) => (
          <FoldingHeader
            title={section.area || t('geysers.noArea')}
            count={section.geysers.length}
            isOpen={!folded.has(section.area)}
            onToggle={() => toggle(section.area)}
          />
        )}
        stickySectionHeadersEnabled
        initialNumToRender={14}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        ListEmptyComponent={
          geysers ? (
            <EmptyState
              icon="magnify"
              title={t('geysers.noMatch', {query: query.trim()})}
              text={t('geysers.noMatchHint')}
            />
          ) : (
            <Loading />
          )
        }
        ListFooterComponent={
          total > 0 ? (
            <Text variant="detail" centred style={styles.totals}>
              {joinParts(
                t('geysers.total', {count: total}),
                t('geysers.areas', {count: groups.length}),
              )}
            </Text>
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: {
    paddingHorizontal: space.edge,
    paddingVertical: space.sm,
    gap: space.xs,
  },
  totals: {padding: space.edge},
});
