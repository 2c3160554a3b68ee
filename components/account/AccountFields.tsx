import {t} from 'i18next';
import {type ComponentProps, type ReactElement, useState} from 'react';

import {IconButton} from '../common/Button';
import {Field} from '../common/Field';

type Props = Partial<ComponentProps<typeof Field>>;

export function EmailField(props: Props): ReactElement {
  return (
    <Field
      label={t('account.fields.email')}
      inputMode="email"
      autoComplete="email"
      // Password managers on iOS file a password under the field marked as the user name.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({
  isNew,
  ...props
}: Props & {isNew?: boolean}): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <Field
      label={t('account.fields.password')}
      hint={isNew ? t('account.fields.passwordHint') : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(`account.fields.${shown ? 'hidePassword' : 'showPassword'}`)}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

export function CodeField({onChangeText, ...props}: Props): ReactElement {
  return (
    <Field
      label={t('account.fields.code')}
      inputMode="numeric"
      autoComplete="one-time-code"
      // A code that is pasted from the email often brings spaces along.
      onChangeText={text => onChangeText?.(text.replace(/\s/g, ''))}
      {...props}
    />
  );
}
