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
  fields: Record<Name, BoundField>;
}

/** Text fields that keep what was typed, with each refusal beside its field. */
export function useAccountForm<Name extends string>(
  initial: Record<Name, string>,
  send: (values: Record<Name, string>) => Promise<unknown>,
): AccountForm<Name> {
  const [values, setValues] = useState(initial);
  const names = Object.keys(initial) as Name[];
  const action = useAction(() => send(values), names);
  const bind = (name: Name): BoundField => ({
    value: values[name],
    error: action.errorFor(name),
    onChangeText(text) {
      setValues(before => ({...before, [name]: text}));
      action.clear(name);
    },
  });
  return {
    values,
    action,
    submit: () => void action.run(),
    fields: Object.fromEntries(names.map(name => [name, bind(name)])) as Record<
      Name,
      BoundField
    >,
  };
}
