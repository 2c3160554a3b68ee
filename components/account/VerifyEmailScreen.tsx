import {t} from 'i18next';
import type {ReactElement} from 'react';

import {Text} from '../common/Text';
import {useServices} from '../common/useServices';
import type {StackProps} from '../navigation/routes';
import {CodeField} from './AccountFields';
import {AccountFormPage} from './AccountFormPage';
import {CodeHelp} from './CodeHelp';
import {useAccountForm} from './useAccountForm';
import {useSignInReturn} from './useSignInReturn';

export function VerifyEmailScreen({
  route,
}: StackProps<'VerifyEmail'>): ReactElement {
  const {email} = route.params;
  const {account} = useServices();
  const finish = useSignInReturn();
  const form = useAccountForm({code: ''}, async ({code}) => {
    await account.verify({email, code});
    finish();
  });

  return (
    <AccountFormPage
      action={form.action}
      submitLabel={t('account.code.verify')}>
      <Text>{t('account.code.verifyIntro', {email})}</Text>
      <CodeField {...form.fields.code} onSubmitEditing={form.submit} />
      <CodeHelp resend={() => account.resendCode(email)} />
    </AccountFormPage>
  );
}
