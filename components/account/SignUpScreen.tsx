import {t} from 'i18next';
import {type ReactElement, useRef} from 'react';
import type {TextInput} from 'react-native';

import {Field} from '../common/Field';
import {Text} from '../common/Text';
import {useServices} from '../common/useServices';
import type {StackProps} from '../navigation/routes';
import {EmailField, PasswordField} from './AccountFields';
import {AccountFormPage} from './AccountFormPage';
import {useAccountForm} from './useAccountForm';

export function SignUpScreen({
  navigation,
  route,
}: StackProps<'SignUp'>): ReactElement {
  const {account} = useServices();
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const form = useAccountForm(
    {fullName: '', email: route.params?.email ?? '', password: ''},
    async values => {
      await account.signUp(values);
      navigation.navigate('VerifyEmail', {email: values.email.trim()});
    },
  );

  return (
    <AccountFormPage
      action={form.action}
      submitLabel={t('account.signUp.submit')}>
      <Text>{t('account.signUp.intro')}</Text>
      <Field
        {...form.fields.fullName}
        label={t('account.fields.fullName')}
        hint={t('account.fields.fullNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailRef.current?.focus()}
      />
      <EmailField
        {...form.fields.email}
        ref={emailRef}
        hint={t('account.fields.emailHint')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        {...form.fields.password}
        isNew
        ref={passwordRef}
        onSubmitEditing={form.submit}
      />
    </AccountFormPage>
  );
}
