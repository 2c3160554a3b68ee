import type {ReactElement, ReactNode} from 'react';

import {Button} from '../common/Button';
import {FormPage} from '../common/FormPage';
import type {Action} from '../common/useAction';

interface AccountFormPageProps {
  action: Action<[]>;
  submitLabel: string;
  children: ReactNode;
}

export function AccountFormPage({
  action,
  submitLabel,
  children,
}: AccountFormPageProps): ReactElement {
  return (
    <FormPage
      error={action.error}
      footer={
        <Button label={submitLabel} busy={action.busy} onPress={action.run} />
      }>
      {children}
    </FormPage>
  );
}
