import {useState} from 'react';

import {type Action, useAction} from '../common/useAction';

interface BoundField {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

interface AccountForm<Name extends string> {
  values: Record<Name, string>;
  action: Action<[]>;
  submit(): void;
  bind(name: Name): BoundField;
}

/** Text fields that keep what was typed, with each refusal beside its field. */
export function useAccountForm<Name extends string>(
  initial: Record<Name, string>,
  send: (values: Record<Name, string>) => Promise<unknown>,
): AccountForm<Name> {
  const [values, setValues] = useState(initial);
  const action = useAction(() => send(values), Object.keys(initial));
  return {
    values,
    action,
    submit: () => void action.run(),
    bind: name => ({
      value: values[name],
      error: action.errorFor(name),
      onChangeText(text) {
        setValues(before => ({...before, [name]: text}));
        action.clear(name);
      },
    }),
  };
}
