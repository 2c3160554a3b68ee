import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Entry} from '../../models/entry';
import {space} from '../../stylesheets';
import {Button} from '../common/Button';
import {ConfirmDialog} from '../common/Dialog';
import {flashSuccess} from '../common/flash';
import {useAction} from '../common/useAction';
import {useServices} from '../common/useServices';
import {useAppNavigation} from '../navigation/useAppNavigation';

interface AuthorActionsProps {
  entry: Entry;
  onDeleted(): void;
}

export function AuthorActions({
  entry,
  onDeleted,
}: AuthorActionsProps): ReactElement {
  const {journal} = useServices();
  const navigation = useAppNavigation();
  const [asking, setAsking] = useState(false);
  const remove = useAction(async () => {
    await journal.deleteEntry(entry.id);
    setAsking(false);
    flashSuccess(t('entry.remove.done'));
    onDeleted();
  }, []);

  return (
    <View style={styles.line}>
      <Button
        kind="dangerOutline"
        icon="delete-outline"
        label={t('common.delete')}
        onPress={() => setAsking(true)}
        style={styles.fill}
      />
      <Button
        icon="pencil-outline"
        label={t('common.edit')}
        disabled={entry.status === 'hidden'}
        onPress={() => navigation.navigate('LogEntry', {entryId: entry.id})}
        style={styles.fill}
      />
      <ConfirmDialog
        destructive
        visible={asking}
        title={t('entry.remove.title')}
        text={t('entry.remove.text')}
        confirmLabel={t('entry.remove.action')}
        busy={remove.busy}
        error={remove.error}
        onConfirm={remove.run}
        onDismiss={() => setAsking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: space.sm},
  fill: {flex: 1},
});
