import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {useStore} from 'zustand';

import {Banner} from '../common/Banner';
import {ConfirmDialog} from '../common/Dialog';
import {Field} from '../common/Field';
import {flashSuccess} from '../common/flash';
import {useAction} from '../common/useAction';
import {useServices} from '../common/useServices';

interface DeleteAccountDialogProps {
  unsentCount: number;
  onDismiss(): void;
}

export function DeleteAccountDialog({
  unsentCount: count,
  onDismiss,
}: DeleteAccountDialogProps): ReactElement {
  const {account, sync} = useServices();
  const online = useStore(sync.status, status => status.online);
  const expired = useStore(account.session, session => session.expired);
  const [typed, setTyped] = useState('');
  const deleting = useAction(async () => {
    await account.deleteAccount();
    flashSuccess(t('account.deletion.done'));
  }, []);

  const word = t('account.deletion.word');
  const obstacle = expired ? 'expired' : online ? null : 'offline';
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('account.deletion.title')}
      text={t('account.deletion.text')}
      confirmLabel={t('account.deletion.confirm')}
      disabled={obstacle !== null || typed.trim().toUpperCase() !== word}
      busy={deleting.busy}
      error={obstacle ? t(`account.deletion.${obstacle}`) : deleting.error}
      onConfirm={deleting.run}
      onDismiss={onDismiss}>
      {count > 0 && (
        <Banner kind="warning" text={t('account.deletion.unsent', {count})} />
      )}
      <Field
        label={t('account.deletion.typeWord', {word})}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmDialog>
  );
}
