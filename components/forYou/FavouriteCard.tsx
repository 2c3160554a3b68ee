import {t} from 'i18next';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {space} from '../../stylesheets';
import {formatMoment} from '../common/formatTime';
import {joinParts} from '../common/joinParts';
import {Row} from '../common/Row';
import {Text} from '../common/Text';
import {useLocalQuery} from '../common/useLocalQuery';
import {useNow} from '../common/useNow';
import {LastEruption} from '../geyserDetail/LastEruption';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {NextEruption} from '../predictions/NextEruption';

/** Enough to find one that is neither hidden nor failed. */
const NOTES_TO_READ = 10;

function LatestNote({geyserId}: {geyserId: string}): ReactElement {
  const now = useNow();
  const notes = useLocalQuery(
    ['latestNotes', geyserId],
    ({reader}) =>
      reader.latestEntries({geyserId, kind: 'note', limit: NOTES_TO_READ}),
    {geyserId},
  ).data;
  const note = notes?.find(
    ({status, syncState}) => status !== 'hidden' && syncState !== 'failed',
  );
  if (!note) {
    return <Text variant="detail">{notes ? t('forYou.noNote') : ' '}</Text>;
  }
  return (
    <View>
      <Text variant="label">{t('forYou.latestNote')}</Text>
      <Text numberOfLines={3}>{note.text}</Text>
      <Text variant="detail">
        {joinParts(
          formatMoment(note.time, now),
          note.authorName || t('common.unknownObserver'),
        )}
      </Text>
    </View>
  );
}

interface FavouriteCardProps {
  geyserId: string;
  name: string;
}

export function FavouriteCard({
  geyserId,
  name,
}: FavouriteCardProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row
      testID={`favourite-${geyserId}`}
      onPress={() => navigation.navigate('GeyserDetail', {geyserId})}
      style={styles.card}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text variant="figure">{name}</Text>
          <LastEruption geyserId={geyserId} />
        </View>
        <NextEruption geyserId={geyserId} />
      </View>
      <LatestNote geyserId={geyserId} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'column', alignItems: 'stretch', gap: space.sm},
  top: {flexDirection: 'row', gap: space.md},
  words: {flex: 1, gap: space.xs},
});
