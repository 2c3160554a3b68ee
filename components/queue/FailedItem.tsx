import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import type {ApiError} from '../../models/problem';
import type {QueueItem} from '../../models/views';
import {isEditable, recoveryOf} from '../../rules/recovery';
import {space, themedStyles} from '../../stylesheets';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {ConfirmDialog} from '../common/Dialog';
import {flashSuccess} from '../common/flash';
import {Icon} from '../common/Icon';
import {problemWords} from '../common/problemWords';
import {Text} from '../common/Text';
import {useAction} from '../common/useAction';
import {useServices} from '../common/useServices';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {ClashTable} from './ClashTable';
import {draftOf, type WriteWords} from './describeWrite';
import {ReviseTextDialog} from './ReviseTextDialog';

interface FailedItemProps {
  item: QueueItem;
  error: ApiError;
  words: WriteWords;
}

export function FailedItem({
  item: {seq, write, serverCopy},
  error,
  words,
}: FailedItemProps): ReactElement {
  const styles = useStyles();
  const {queue} = useServices();
  const navigation = useAppNavigation();
  const [dialog, setDialog] = useState<'revise' | 'discard' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const discarding = useAction(() => queue.discard(seq), []);
  const retrying = useAction(async () => {
    await queue.retry(seq);
    flashSuccess(t('queue.requeued'));
  }, []);

  const draft = draftOf(write);
  const recovery = recoveryOf(write, error.code);
  const isCompared = recovery === 'clash' && draft && serverCopy;
  const loss =
    write.op === 'create' || write.op === 'edit' ? write.op : 'other';
  const named = (label: string) => ({
    label,
    'aria-label': t('queue.actionOn', {action: label, item: words.title}),
    style: styles.button,
  });

  return (
    <View testID="failed-item" style={styles.item}>
      <View style={styles.head}>
        <Icon name={words.icon} tone="accent" size={24} />
        <View style={styles.fill}>
          <Text variant="rowTitle">{words.title}</Text>
          {words.about ? <Text variant="detail">{words.about}</Text> : null}
        </View>
      </View>
      <Banner kind="error" text={problemWords(error)} />
      {isCompared ? (
        <ClashTable server={serverCopy} draft={draft} />
      ) : words.text ? (
        <Text selectable>{words.text}</Text>
      ) : null}
      <Text variant="detail">{t(`queue.recovery.${recovery}`)}</Text>
      {retrying.error ? <Banner kind="error" text={retrying.error} /> : null}
      <View style={styles.buttons}>
        {isEditable(write) && (
          <Button
            {...named(t('common.edit'))}
            kind={recovery === 'mend' ? 'primary' : 'secondary'}
            onPress={() =>
              draft
                ? navigation.navigate('LogEntry', {writeSeq: seq})
                : setDialog('revise')
            }
          />
        )}
        <Button
          {...named(t('queue.retry'))}
          kind="secondary"
          busy={retrying.busy}
          onPress={retrying.run}
        />
        <Button
          {...named(t('queue.discard'))}
          kind="dangerOutline"
          onPress={() => setDialog('discard')}
        />
      </View>
      <ReviseTextDialog
        visible={dialog === 'revise'}
        seq={seq}
        write={write}
        onClose={closeDialog}
      />
      <ConfirmDialog
        destructive
        visible={dialog === 'discard'}
        title={t('queue.discarding.title')}
        text={t(`queue.discarding.${loss}`)}
        confirmLabel={t('queue.discard')}
        cancelLabel={t('queue.discarding.keep')}
        busy={discarding.busy}
        error={discarding.error}
        onConfirm={discarding.run}
        onDismiss={closeDialog}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  item: {
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  head: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  fill: {flex: 1},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  button: {flexGrow: 1},
}));
