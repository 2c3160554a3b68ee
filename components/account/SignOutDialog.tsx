import {t} from 'i18next';
import type {ReactElement} from 'react';

import {Banner} from '../common/Banner';
import {ConfirmDialog} from '../common/Dialog';
import {flashSuccess} from '../common/flash';
import {useAction} from '../common/useAction';
import {useServices} from '../common/useServices';

interface SignOutDialogProps {
  unsentCount: number;
  onDismiss(): void;
}

export function SignOutDialog({
  unsentCount: count,
  onDismiss,
}: SignOutDialogProps): ReactElement {
  const {account} = useServices();
  const signingOut = useAction(async () => {
    await account.signOut();
    flashSuccess(t('account.signOut.done'));
  }, []);
  return (
    <ConfirmDialog
      visible
      title={t('account.signOut.title')}
      text={t('account.signOut.text')}
      confirmLabel={t('account.signOut.action')}
      busy={signingOut.busy}
      error={signingOut.error}
      onConfirm={signingOut.run}
      onDismiss={onDismiss}>
      {count > 0 && (
        <Banner kind="warning" text={t('account.signOut.unsent', {count})} />
      )}
    </ConfirmDialog>
  );
}
