import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {EntryDetail} from '../../models/views';
import {reactionObstacle} from '../../rules/validation';
import {space} from '../../stylesheets';
import {Button} from '../common/Button';
import {ConfirmDialog} from '../common/Dialog';
import {Field} from '../common/Field';
import {SyncMark} from '../common/Mark';
import {Text} from '../common/Text';
import {useAction} from '../common/useAction';
import {useServices} from '../common/useServices';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {FailedNotice} from './FailedNotice';

const KINDS = ['flag', 'confirm'] as const;

interface ReactionsProps {
  detail: EntryDetail;
  userId: string;
}

export function Reactions({
  detail: {entry, ownReaction},
  userId,
}: ReactionsProps): ReactElement {
  const {journal} = useServices();
  const [flagging, setFlagging] = useState(false);
  const [reason, setReason] = useState('');
  const confirm = useAction(() =>
    journal.react(entry.id, {kind: 'confirm', reason: null}),
  );
  const flag = useAction(async () => {
    await journal.react(entry.id, {kind: 'flag', reason});
    setFlagging(false);
  }, ['reason']);

  const refused = ownReaction?.syncState === 'failed';
  const standing = refused ? null : ownReaction;
  const obstacle = reactionObstacle(entry, userId, standing !== null);
  return (
    <View style={styles.stack}>
      {refused && <FailedNotice text={t('entry.failed.reaction')} />}
      {obstacle && (
        <View style={styles.line}>
          <Text variant="detail" style={styles.fill}>
            {standing
              ? t(`entry.reactions.done.${standing.kind}`)
              : t(`problems.${obstacle}`)}
          </Text>
          {standing && <SyncMark state={standing.syncState} showSynced />}
        </View>
      )}
      <View style={styles.line}>
        <Button
          kind="secondary"
          icon="flag-outline"
          label={t('entry.reactions.flag')}
          disabled={!!obstacle}
          onPress={() => setFlagging(true)}
          style={styles.fill}
        />
        <Button
          kind={obstacle ? 'secondary' : 'primary'}
          icon="check-circle-outline"
          label={t('entry.reactions.confirm')}
          disabled={!!obstacle}
          onPress={confirm.run}
          style={styles.fill}
        />
      </View>
      <ConfirmDialog
        destructive
        visible={flagging}
        title={t('entry.reactions.flagTitle')}
        confirmLabel={t('entry.reactions.sendFlag')}
        busy={flag.busy}
        error={flag.error}
        onConfirm={flag.run}
        onDismiss={() => setFlagging(false)}>
        <Field
          multiline
          autoFocus
          label={t('entry.reactions.reason')}
          hint={t('entry.reactions.reasonHint')}
          error={flag.errorFor('reason')}
          value={reason}
          onChangeText={text => {
            setReason(text);
            flag.clear();
          }}
        />
      </ConfirmDialog>
    </View>
  );
}

/** A visitor's Confirm and Flag store nothing. They only offer to sign in. */
export function LockedReactions(): ReactElement {
  const navigation = useAppNavigation();
  const [prompting, setPrompting] = useState(false);

  function signIn(): void {
    setPrompting(false);
    navigation.navigate('SignIn');
  }

  return (
    <View style={styles.stack}>
      <View style={styles.line}>
        {KINDS.map(kind => (
          <Button
            key={kind}
            kind="locked"
            icon="lock-outline"
            label={t(`entry.reactions.${kind}`)}
            accessibilityHint={t('entry.signIn.title')}
            onPress={() => setPrompting(true)}
            style={styles.fill}
          />
        ))}
      </View>
      <Button label={t('entry.signIn.title')} onPress={signIn} />
      <ConfirmDialog
        visible={prompting}
        title={t('entry.signIn.title')}
        text={t('entry.signIn.text')}
        confirmLabel={t('entry.signIn.action')}
        onConfirm={signIn}
        onDismiss={() => setPrompting(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: space.sm},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  fill: {flex: 1},
});
