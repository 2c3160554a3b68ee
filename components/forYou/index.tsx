import {t} from 'i18next';
import type {ReactElement} from 'react';
import {FlatList, RefreshControl, StyleSheet, View} from 'react-native';

import {isPhoneOnParkTime, startOfDay} from '../../rules/parkTime';
import {space} from '../../stylesheets';
import {SyncNotice} from '../activity/Notices';
import {EmptyState, QueryFallback} from '../common/EmptyState';
import {Screen} from '../common/Page';
import {Text} from '../common/Text';
import {useGeyserName} from '../common/useGeysers';
import {useToday} from '../common/useNow';
import {useSyncNow} from '../common/useSyncNow';
import {useFavourites} from '../geysers/StarButton';
import type {TabProps} from '../navigation/routes';
import {FavouriteCard} from './FavouriteCard';

export function ForYouScreen({navigation}: TabProps<'ForYou'>): ReactElement {
  const favourites = useFavourites();
  const nameOf = useGeyserName();
  const today = useToday();
  const sync = useSyncNow();
  return (
    <Screen>
      <View style={styles.title}>
        <Text variant="title">{t('forYou.title')}</Text>
        {!isPhoneOnParkTime(startOfDay(today)) && (
          <Text variant="detail">{t('forYou.inParkTime')}</Text>
        )}
      </View>
      <SyncNotice today={today} />
      <FlatList
        data={favourites.data}
        keyExtractor={geyserId => geyserId}
        renderItem={({item}) => (
          <FavouriteCard geyserId={item} name={nameOf(item)} />
        )}
        contentContainerStyle={styles.list}
        refreshControl={
          <RefreshControl refreshing={sync.busy} onRefresh={sync.run} />
        }
        ListEmptyComponent={
          favourites.data ? (
            <EmptyState
              icon="star-outline"
              title={t('forYou.empty')}
              text={t('forYou.emptyHint')}
              action={{
                label: t('forYou.browse'),
                onPress: () => navigation.navigate('Geysers'),
              }}
            />
          ) : (
            <QueryFallback query={favourites} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: {paddingHorizontal: space.edge, paddingVertical: space.sm},
  list: {flexGrow: 1},
});
