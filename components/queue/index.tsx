import {t} from 'i18next';
import type {ReactElement} from 'react';
import {SectionList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import type {QueueItem} from '../../models/views';
import {space} from '../../stylesheets';
import {ExpiredBanner} from '../account/ExpiredBanner';
import {CountPill} from '../common/CountPill';
import {EmptyState, QueryFallback} from '../common/EmptyState';
import {Screen} from '../common/Page';
import {SectionHeader} from '../common/Row';
import {Text} from '../common/Text';
import {useGeyserName} from '../common/useGeysers';
import {useNow} from '../common/useNow';
import {useServices} from '../common/useServices';
import {SyncRow} from '../dataManager/SyncRow';
import {describeWrite} from './describeWrite';
import {FailedItem} from './FailedItem';
import {LostEntries} from './LostEntries';
import {useLostEntries, useQueue} from './useQueue';
import {WaitingItem} from './WaitingItem';

function NothingQueued(): ReactElement {
  const user = useStore(useServices().account.session, state => state.user);
  return (
    <EmptyState
      icon="cloud-check-outline"
      title={t(user ? 'queue.empty' : 'queue.nothingWaiting')}
      text={t(user ? 'queue.emptyHint' : 'queue.signedOutHint')}
    />
  );
}

export function QueueScreen(): ReactElement {
  const {bottom} = useSafeAreaInsets();
  const nameOf = useGeyserName();
  const now = useNow();
  const lost = useLostEntries();
  const query = useQueue();
  const items = query.data;
  // A list left over from an earlier visit could claim that everything is uploaded.
  if (!items || (query.isStale && !query.isFetchedAfterMount)) {
    return (
      <Screen>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const sections = [
    {key: 'failed' as const, data: items.filter(item => item.error)},
    {key: 'waiting' as const, data: items.filter(item => !item.error)},
  ].filter(({data}) => data.length > 0);

  const renderItem = ({item}: {item: QueueItem}): ReactElement => {
    const words = describeWrite(item, items, nameOf, now);
    return item.error ? (
      <FailedItem item={item} error={item.error} words={words} />
    ) : (
      <WaitingItem item={item} words={words} />
    );
  };

  return (
    <Screen>
      <SectionList
        sections={sections}
        keyExtractor={item => item.key}
        renderItem={renderItem}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingBottom: bottom}]}
        renderSectionHeader={({section}) => (
          <SectionHeader title={t(`queue.sections.${section.key}`)}>
            <CountPill count={section.data.length} />
          </SectionHeader>
        )}
        renderSectionFooter={({section}) =>
          section.key === 'waiting' ? (
            <Text variant="detail" centred style={styles.hint}>
              {t('queue.waitingHint')}
            </Text>
          ) : null
        }
        ListHeaderComponent={
          <>
            <ExpiredBanner />
            <SyncRow />
            {lost.length > 0 && <LostEntries entries={lost} />}
          </>
        }
        ListEmptyComponent={lost.length > 0 ? null : NothingQueued}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  hint: {padding: space.edge},
});
