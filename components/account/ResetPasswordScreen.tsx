import {t} from 'i18next';
import {type ReactElement, useRef, useState} from 'react';
import type {TextInput} from 'react-native';

import {Button} from '../common/Button';
import {Text} from '../common/Text';
import {useServices} from '../common/useServices';
import type {StackProps} from '../navigation/routes';
import {CodeField, EmailField, PasswordField} from './AccountFields';
import {AccountFormPage} from './AccountFormPage';
import {CodeHelp} from './CodeHelp';
import {useAccountForm} from './useAccountForm';
import {useSignInReturn} from './useSignInReturn';

interface AddressStepProps {
  email: string;
  onSent(email: string): void;
}

function AddressStep({email, onSent}: AddressStepProps): ReactElement {
  const {account} = useServices();
  const form = useAccountForm({email}, async values => {
    await account.requestReset(values.email);
    onSent(values.email.trim());
  });
  return (
    <AccountFormPage
      action={form.action}
      submitLabel={t('account.reset.request')}>
      <Text>{t('account.reset.intro')}</Text>
      <EmailField
        {...form.fields.email}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
    </AccountFormPage>
  );
}

interface PasswordStepProps {
  email: string;
  onBack(): void;
}

function PasswordStep({email, onBack}: PasswordStepProps): ReactElement {
  const {account} = useServices();
  const finish = useSignInReturn();
  const passwordRef = useRef<TextInput>(null);
  const form = useAccountForm({code: '', password: ''}, async values => {
    await account.resetPassword({email, ...values});
    finish();
  });
  return (
    <AccountFormPage
      action={form.action}
      submitLabel={t('account.reset.submit')}>
      <Text>{t('account.reset.codeIntro', {email})}</Text>
      <CodeField
        {...form.fields.code}
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        {...form.fields.password}
        isNew
        label={t('account.fields.newPassword')}
        ref={passwordRef}
        onSubmitEditing={form.submit}
      />
      <CodeHelp resend={() => account.requestReset(email)} />
      <Button
        kind="plain"
        label={t('account.reset.otherEmail')}
        onPress={onBack}
      />
    </AccountFormPage>
  );
}

export function ResetPasswordScreen({
  route,
}: StackProps<'ResetPassword'>): ReactElement {
  const [{email, isSent}, setStep] = useState({
    email: route.params?.email ?? '',
    isSent: false,
  });
  return isSent ? (
    <PasswordStep
      email={email}
      onBack={() => setStep({email, isSent: false})}
    />
  ) : (
    <AddressStep
      email={email}
      onSent={sentTo => setStep({email: sentTo, isSent: true})}
    />
  );
}
