import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';

import {space} from '../../stylesheets';
import {EmptyState, QueryFallback} from '../common/EmptyState';
import {Screen} from '../common/Page';
import {Text} from '../common/Text';
import {useGeyserName} from '../common/useGeysers';
import {useFavourites} from '../geysers/StarButton';
import type {TabProps} from '../navigation/routes';
import {FavouriteCard} from './FavouriteCard';

export function ForYouScreen({navigation}: TabProps<'ForYou'>): ReactElement {
  const {t} = useTranslation();
  const favourites = useFavourites();
  const nameOf = useGeyserName();
  return (
    <Screen>
      <Text variant="title" style={styles.title}>
        {t('forYou.title')}
      </Text>
      <FlatList
        data={favourites.data}
        keyExtractor={geyserId => geyserId}
        renderItem={({item}) => (
          <FavouriteCard geyserId={item} name={nameOf(item)} />
        )}
        contentContainerStyle={styles.list}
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
