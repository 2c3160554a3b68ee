import {t} from 'i18next';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import type {Instant} from '../../models/time';
import type {ListedEntry} from '../../rules/ownEntries';
import {parkDayOf, spanOfDay} from '../../rules/parkTime';
import {space, useTheme} from '../../stylesheets';
import {flashError} from '../common/flash';
import {Icon} from '../common/Icon';
import {Mark, SyncMark} from '../common/Mark';
import {Row} from '../common/Row';
import {Text} from '../common/Text';
import {useAction} from '../common/useAction';
import {useServices} from '../common/useServices';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {describeEntry} from '../queue/describeWrite';

interface OwnEntryRowProps {
  entry: ListedEntry;
  geyserName: string;
  now: Instant;
}

/** Opens the entry, after downloading its day if the phone lacks it. */
export function OwnEntryRow({
  entry,
  geyserName,
  now,
}: OwnEntryRowProps): ReactElement {
  const {colors} = useTheme();
  const {downloads, reader, sync} = useServices();
  const navigation = useAppNavigation();
  const opening = useAction(async () => {
    if (!entry.isStored && sync.status.getState().online) {
      await downloads.download(spanOfDay(parkDayOf(entry.time)));
    }
    if (!entry.isStored && !(await reader.entry(entry.id))) {
      flashError(t('account.entries.openFailed'));
    } else if (navigation.isFocused()) {
      navigation.navigate('EntryDetail', {entryId: entry.id});
    }
  });

  return (
    <Row testID="own-entry" onPress={() => void opening.run()}>
      <View style={styles.lines}>
        <Text variant="rowTitle">{geyserName}</Text>
        <Text variant="detail">{describeEntry(entry, now)}</Text>
        {entry.text ? <Text numberOfLines={1}>{entry.text}</Text> : null}
      </View>
      <View style={styles.marks}>
        <SyncMark state={entry.syncState} />
        {entry.status !== 'active' && (
          <Mark
            icon="flag-outline"
            tone="danger"
            label={t(`common.status.${entry.status}`)}
          />
        )}
        {!entry.isStored && (
          <Mark
            icon="cloud-download-outline"
            tone="quiet"
            label={t('account.entries.notStored')}
          />
        )}
      </View>
      {opening.busy && !entry.isStored ? (
        <ActivityIndicator
          aria-label={t('common.download.running')}
          color={colors.accent}
        />
      ) : (
        <Icon name="chevron-right" tone="quiet" />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  lines: {flex: 1},
  marks: {gap: space.xs, maxWidth: '40%'},
});
