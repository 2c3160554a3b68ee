import {t} from 'i18next';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';

import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {flashSuccess} from '../common/flash';
import {Text} from '../common/Text';
import {useAction} from '../common/useAction';
import {useServices} from '../common/useServices';

/** What to do when the mailed code has not come. */
export function CodeHelp({resend}: {resend(): Promise<void>}): ReactElement {
  const isDemo = useStore(useServices().sync.status, ({site}) => site.demo);
  const sending = useAction(async () => {
    await resend();
    flashSuccess(t('account.code.resent'));
  }, []);
  return (
    <>
      <Text variant="detail">{t('account.code.help')}</Text>
      {isDemo && <Banner text={t('account.code.demoHelp')} />}
      {sending.error ? <Banner kind="error" text={sending.error} /> : null}
      <Button
        kind="secondary"
        label={t('account.code.resend')}
        busy={sending.busy}
        onPress={sending.run}
      />
    </>
  );
}
