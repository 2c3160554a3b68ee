import {t} from 'i18next';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {isPhoneOnParkTime} from '../../rules/parkTime';
import {space} from '../../stylesheets';
import {Button} from '../common/Button';
import {formatMoment} from '../common/formatTime';
import {Row} from '../common/Row';
import {Text} from '../common/Text';
import {useNow} from '../common/useNow';
import {useServices} from '../common/useServices';
import {useSyncNow} from '../common/useSyncNow';

/** When the phone last synced, what stands in the way now, and the button to sync. */
export function SyncRow(): ReactElement {
  const {status} = useServices().sync;
  const lastSyncAt = useStore(status, state => state.lastSyncAt);
  const obstacle = useStore(status, state =>
    state.online ? state.trouble : 'offline',
  );
  const syncing = useSyncNow();
  const now = useNow();
  const moment = lastSyncAt && formatMoment(lastSyncAt, now);
  return (
    <Row style={styles.row}>
      <View style={styles.fill}>
        <Text variant="label">{t('dataManager.sync.last')}</Text>
        <Text variant="rowTitle" testID="last-sync">
          {moment && !isPhoneOnParkTime(now)
            ? t('activity.notices.inParkTime', {time: moment})
            : (moment ?? t('dataManager.sync.never'))}
        </Text>
      </View>
      <Button
        kind="secondary"
        icon="sync"
        label={t('navigation.syncNow')}
        busy={syncing.busy}
        onPress={syncing.run}
        style={styles.button}
      />
      {obstacle && (
        <Text variant="detail" tone="warning" style={styles.line}>
          {t(`activity.syncTrouble.${obstacle}`)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {flexWrap: 'wrap', rowGap: space.xs},
  fill: {flex: 1},
  button: {maxWidth: '60%'},
  line: {width: '100%'},
});
