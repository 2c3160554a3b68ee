import {t} from 'i18next';
import type {ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {isPhoneOnParkTime} from '../../rules/parkTime';
import {space} from '../../stylesheets';
import {Banner} from '../common/Banner';
import {EmptyState, Loading, QueryFallback} from '../common/EmptyState';
import {joinParts} from '../common/joinParts';
import {Screen} from '../common/Page';
import {Text} from '../common/Text';
import {useGeyserName} from '../common/useGeysers';
import {useNow} from '../common/useNow';
import {useServices} from '../common/useServices';
import type {StackProps} from '../navigation/routes';
import {ExpiredBanner} from './ExpiredBanner';
import {OwnEntryRow} from './OwnEntryRow';
import {useOwnEntries} from './useOwnEntries';

export function MyEntriesScreen({
  navigation,
}: StackProps<'MyEntries'>): ReactElement {
  const {bottom} = useSafeAreaInsets();
  const {sync, account} = useServices();
  const online = useStore(sync.status, status => status.online);
  const expired = useStore(account.session, session => session.expired);
  const nameOf = useGeyserName();
  const now = useNow();
  const {stored, entries, server, hasMore, showMore, retry} = useOwnEntries();

  function renderEnd(): ReactElement {
    if (!stored.data) {
      return <QueryFallback query={stored} />;
    }
    if (hasMore || server === 'loading') {
      return <Loading />;
    }
    if (entries.length === 0) {
      const title = server === 'read' ? 'empty' : 'noneStored';
      return (
        <EmptyState
          icon="format-list-bulleted"
          title={t(`account.entries.${title}`)}
          text={t('account.entries.emptyHint')}
          action={{
            label: t('account.entries.log'),
            onPress: () => navigation.navigate('LogEntry'),
          }}
        />
      );
    }
    const total = t('account.entries.total', {count: entries.length});
    return (
      <Text variant="detail" centred style={styles.total}>
        {joinParts(total, !isPhoneOnParkTime(now) && t('common.parkTime'))}
      </Text>
    );
  }

  return (
    <Screen>
      <ExpiredBanner />
      {server === 'unreachable' && (
        <Banner
          flush
          icon="cloud-off-outline"
          text={t('account.entries.storedOnly')}
          action={
            online && !expired
              ? {label: t('common.retry'), onPress: retry}
              : undefined
          }
        />
      )}
      <FlatList
        testID="own-entries"
        data={entries}
        keyExtractor={entry => entry.id}
        renderItem={({item}) => (
          <OwnEntryRow
            entry={item}
            geyserName={nameOf(item.geyserId)}
            now={now}
          />
        )}
        onEndReached={hasMore ? showMore : undefined}
        ListFooterComponent={renderEnd()}
        ListFooterComponentStyle={entries.length === 0 && styles.fill}
        contentContainerStyle={[styles.fill, {paddingBottom: bottom}]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
  total: {padding: space.edge},
});
