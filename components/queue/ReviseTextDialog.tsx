import {t} from 'i18next';
import {type ReactElement, useState} from 'react';

import type {Write} from '../../models/writes';
import {textOf} from '../../rules/recovery';
import {ConfirmDialog} from '../common/Dialog';
import {Field} from '../common/Field';
import {flashSuccess} from '../common/flash';
import {useAction} from '../common/useAction';
import {useServices} from '../common/useServices';

interface ReviseTextDialogProps {
  seq: number;
  /** A comment, a flag or feedback. */
  write: Write;
  visible: boolean;
  onClose(): void;
}

/** What was typed is still there when it is opened again. */
export function ReviseTextDialog({
  seq,
  write,
  visible,
  onClose,
}: ReviseTextDialogProps): ReactElement {
  const {queue} = useServices();
  const [text, setText] = useState(textOf(write) ?? '');
  const field = write.op === 'react' ? 'reason' : 'text';
  const saving = useAction(async () => {
    await queue.reviseText(seq, text);
    flashSuccess(t('queue.requeued'));
    onClose();
  }, [field]);
  const subject =
    write.op === 'react' || write.op === 'feedback' ? write.op : 'comment';
  return (
    <ConfirmDialog
      visible={visible}
      title={t(`queue.revising.${subject}`)}
      confirmLabel={t('queue.revising.save')}
      busy={saving.busy}
      error={saving.error}
      onConfirm={saving.run}
      onDismiss={onClose}>
      <Field
        multiline
        label={t('queue.revising.label')}
        value={text}
        error={saving.errorFor(field)}
        onChangeText={typed => {
          setText(typed);
          saving.clear();
        }}
      />
    </ConfirmDialog>
  );
}
