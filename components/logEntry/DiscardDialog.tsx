import {t} from 'i18next';
import type {ReactElement} from 'react';

import type {Draft} from '../../models/draft';
import {timeOf} from '../../rules/drafts';
import {ConfirmDialog} from '../common/Dialog';
import {formatMoment} from '../common/formatTime';
import {useNow} from '../common/useNow';
import {useServices} from '../common/useServices';

interface DiscardDialogProps {
  draft: Draft;
  onDismiss(): void;
  onDiscarded?(): void;
}

export function DiscardDialog({
  draft,
  onDismiss,
  onDiscarded,
}: DiscardDialogProps): ReactElement {
  const {logging} = useServices();
  const time = formatMoment(timeOf(draft), useNow());
  const words = draft.purpose.is === 'new' ? 'discard' : 'discardChanges';
  return (
    <ConfirmDialog
      visible
      destructive
      title={t(`logging.draft.${words}Title`)}
      text={t(`logging.draft.${words}Text`, {time})}
      confirmLabel={t('logging.draft.discard')}
      cancelLabel={t('logging.draft.keep')}
      onDismiss={onDismiss}
      onConfirm={() => {
        logging.discard(draft.id);
        onDismiss();
        onDiscarded?.();
      }}
    />
  );
}
