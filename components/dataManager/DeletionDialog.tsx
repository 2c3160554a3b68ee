import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Deletion} from '../../services/storage/storage';
import type {MonthUsage} from '../../services/storage/usage';
import {space} from '../../stylesheets';
import {Button} from '../common/Button';
import {Dialog} from '../common/Dialog';
import {Banner} from '../common/Banner';
import {formatMonth} from '../common/formatTime';
import {Text} from '../common/Text';
import {useAction} from '../common/useAction';
import {useServices} from '../common/useServices';
import {KeepReasons} from './KeepReasons';
import {SizeLine} from './SizeLine';
import {formatSize} from './storageWords';

interface KeptMonthsProps {
  label: string;
  months: Deletion['kept'];
}

function KeptMonths({label, months}: KeptMonthsProps): ReactElement | null {
  return months.length === 0 ? null : (
    <View testID="months-kept" style={styles.list}>
      <Text variant="label">{label}</Text>
      {months.map(({month, keptFor}) => (
        <View key={month} accessible>
          <Text>{formatMonth(month)}</Text>
          <KeepReasons reasons={keptFor} />
        </View>
      ))}
    </View>
  );
}

interface PreviewProps {
  going: MonthUsage[];
  staying: MonthUsage[];
}

function Preview({going, staying}: PreviewProps): ReactElement {
  const {t} = useTranslation();
  const size = formatSize(
    going.reduce((sum, {sizeBytes}) => sum + sizeBytes, 0),
  );
  const nothing = staying.length > 0 ? 'noneDeletable' : 'noneOlder';
  return (
    <>
      <Text variant="strong" aria-live="polite">
        {going.length > 0
          ? t('dataManager.deletion.frees', {size})
          : t(`dataManager.deletion.${nothing}`)}
      </Text>
      <KeptMonths label={t('dataManager.deletion.stays')} months={staying} />
      {going.length > 0 && (
        <>
          <View testID="months-going" style={styles.list}>
            <Text variant="label">{t('dataManager.deletion.goes')}</Text>
            {going.map(({month, sizeBytes}) => (
              <SizeLine
                key={month}
                label={formatMonth(month)}
                bytes={sizeBytes}
              />
            ))}
          </View>
          <Text variant="detail">{t('dataManager.deletion.onlyHere')}</Text>
        </>
      )}
    </>
  );
}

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
  const {t} = useTranslation();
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
      <Preview going={going} staying={staying} />
    </Dialog>
  );
}

const styles = StyleSheet.create({list: {gap: space.xs}});
