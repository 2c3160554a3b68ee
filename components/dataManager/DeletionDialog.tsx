import {t} from 'i18next';
import {type ReactElement, type ReactNode, useState} from 'react';

import type {Deletion} from '../../services/storage/storage';
import type {MonthUsage} from '../../services/storage/usage';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {Dialog} from '../common/Dialog';
import {Text} from '../common/Text';
import {useAction} from '../common/useAction';
import {useServices} from '../common/useServices';
import {DeletionPreview, KeptMonths} from './DeletionPreview';
import {formatSize} from './storageWords';

interface DeletionDialogProps {
  title: string;
  /** The months in question, protected or not. */
  months: MonthUsage[];
  onDismiss(): void;
  /** Controls that choose the months. */
  children?: ReactNode;
}

/** First shows what would go and what would stay, and afterwards what was really freed. */
export function DeletionDialog({
  title,
  months,
  onDismiss,
  children,
}: DeletionDialogProps): ReactElement {
  const {storage} = useServices();
  const [outcome, setOutcome] = useState<Deletion | null>(null);
  const going = months.filter(({keptFor}) => keptFor.length === 0);
  const staying = months.filter(({keptFor}) => keptFor.length > 0);
  // A month that was shown as staying is not sent, even if its protection has ended since.
  const deleting = useAction(async () => {
    const done = await storage.deleteMonths(going.map(({month}) => month));
    setOutcome({...done, kept: [...staying, ...done.kept]});
  }, []);
  const inMonths = (count: number) => ({
    months: t('dataManager.months', {count}),
  });

  if (outcome) {
    const count = outcome.deleted.length;
    return (
      <Dialog
        visible
        title={
          count > 0
            ? t('dataManager.deletion.freed', {
                size: formatSize(outcome.freedBytes),
              })
            : t('dataManager.deletion.nothingDeleted')
        }
        onDismiss={onDismiss}
        actions={
          <Button label={t('dataManager.deletion.done')} onPress={onDismiss} />
        }>
        {count > 0 && (
          <Text role="alert">
            {t('dataManager.deletion.deleted', inMonths(count))}
          </Text>
        )}
        <KeptMonths
          label={t('dataManager.deletion.stayed')}
          months={outcome.kept}
        />
      </Dialog>
    );
  }

  // A deletion cannot be called off once it has begun, so the dialog must not seem to do that.
  const dismiss = (): void => (deleting.busy ? undefined : onDismiss());
  return (
    <Dialog
      visible
      title={title}
      onDismiss={dismiss}
      actions={
        <>
          <Button
            kind="plain"
            label={t('common.cancel')}
            disabled={deleting.busy}
            onPress={dismiss}
          />
          <Button
            kind="danger"
            label={
              going.length > 0
                ? t('dataManager.deletion.confirm', inMonths(going.length))
                : t('common.delete')
            }
            disabled={going.length === 0}
            busy={deleting.busy}
            onPress={deleting.run}
          />
        </>
      }>
      {deleting.error ? <Banner kind="error" text={deleting.error} /> : null}
      {children}
      <DeletionPreview going={going} staying={staying} />
    </Dialog>
  );
}
