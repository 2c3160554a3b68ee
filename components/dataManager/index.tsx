import {t} from 'i18next';
import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import type {ParkMonth} from '../../models/time';
import {spanOfMonth} from '../../rules/parkTime';
import {space} from '../../stylesheets';
import {Button} from '../common/Button';
import {EmptyState, QueryFallback} from '../common/EmptyState';
import {formatMonth} from '../common/formatTime';
import {Screen} from '../common/Page';
import {SectionHeader} from '../common/Row';
import {Text} from '../common/Text';
import {useLocalQuery} from '../common/useLocalQuery';
import {useServices} from '../common/useServices';
import {UploadsRow} from '../queue/UploadsRow';
import {DeleteOlderDialog} from './DeleteOlderDialog';
import {DeletionDialog} from './DeletionDialog';
import {DownloadProgress} from './DownloadProgress';
import {DownloadRangeDialog} from './DownloadRangeDialog';
import {MonthRow} from './MonthRow';
import {StorageFooter} from './StorageFooter';
import {formatSize} from './storageWords';
import {SyncRow} from './SyncRow';

type OpenDialog =
  {name: 'download' | 'older'} | {name: 'month'; month: ParkMonth};

export function DataManagerScreen(): ReactElement {
  const {bottom} = useSafeAreaInsets();
  const {downloads} = useServices();
  // Measuring reads every row, which after each page would take longer than the download.
  const paused = useStore(downloads.status, ({state}) => state === 'running');
  const query = useLocalQuery(
    ['storageUsage'],
    ({storage}) => storage.usage(),
    {paused},
  );
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = (): void => setDialog(null);
  // A year of rows is drawn in slices, so that the screen stays responsive.
  const usage = useDeferredValue(query.data);
  const months = usage?.months ?? [];
  const largestBytes = Math.max(0, ...months.map(({sizeBytes}) => sizeBytes));

  const completeMonth = useCallback(
    (month: ParkMonth) => void downloads.download(spanOfMonth(month)),
    [downloads],
  );
  const askToDelete = useCallback(
    (month: ParkMonth) => setDialog({name: 'month', month}),
    [],
  );

  const footer = useMemo(
    () => usage && <StorageFooter usage={usage} />,
    [usage],
  );
  const header = useMemo(
    () => (
      <>
        <SyncRow />
        <UploadsRow />
        <SectionHeader title={t('dataManager.storage')}>
          {usage && (
            <Text variant="figure" testID="storage-total">
              {formatSize(usage.totalBytes)}
            </Text>
          )}
        </SectionHeader>
        <View style={styles.actions}>
          <Button
            label={t('dataManager.download.action')}
            onPress={() => setDialog({name: 'download'})}
            style={styles.action}
          />
          <Button
            kind="dangerOutline"
            label={t('dataManager.deletion.action')}
            disabled={!usage?.months.length}
            onPress={() => setDialog({name: 'older'})}
            style={styles.action}
          />
        </View>
      </>
    ),
    [usage],
  );

  return (
    <Screen>
      <DownloadProgress />
      <FlatList
        data={months}
        keyExtractor={({month}) => month}
        contentContainerStyle={{paddingBottom: bottom}}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        maxToRenderPerBatch={3}
        ListEmptyComponent={
          usage ? (
            <EmptyState
              icon="database-outline"
              title={t('dataManager.empty')}
              text={t('dataManager.emptyHint')}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
        renderItem={({item}) => (
          <MonthRow
            usage={item}
            largestBytes={largestBytes}
            onComplete={completeMonth}
            onDelete={askToDelete}
          />
        )}
      />
      {dialog?.name === 'download' && (
        <DownloadRangeDialog onDismiss={closeDialog} />
      )}
      {dialog?.name === 'older' && (
        <DeleteOlderDialog months={months} onDismiss={closeDialog} />
      )}
      {dialog?.name === 'month' && (
        <DeletionDialog
          title={t('dataManager.deletion.monthTitle', {
            month: formatMonth(dialog.month),
          })}
          months={months.filter(({month}) => month === dialog.month)}
          onDismiss={closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingVertical: space.sm,
  },
  action: {flexGrow: 1, paddingHorizontal: space.md},
});
