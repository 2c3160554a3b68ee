import {t} from 'i18next';
import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {useStore} from 'zustand';

import {themedStyles, useTheme} from '../../stylesheets';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {useLocalQuery} from '../common/useLocalQuery';
import {useServices} from '../common/useServices';
import {useSyncNow} from '../common/useSyncNow';
import {useAppNavigation} from './useAppNavigation';

const MOST_SHOWN = 99;

export function SyncButton(): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const online = useStore(useServices().sync.status, now => now.online);
  const {run, busy} = useSyncNow();
  return (
    <Touchable
      aria-label={t('navigation.syncNow')}
      aria-busy={busy}
      onPress={() => void run()}
      style={styles.button}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.onBar} />
      ) : (
        <Icon
          name={online ? 'sync' : 'cloud-off-outline'}
          tone="onBar"
          size={26}
        />
      )}
    </Touchable>
  );
}

/** How many writes have not reached the server. It leads to the list of them. */
export function UploadCount(): ReactElement | null {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {data} = useLocalQuery(['uploadCounts'], ({queue}) => queue.counts());
  const {pending = 0, failed = 0} = data ?? {};
  const total = pending + failed;
  if (total === 0) {
    return null;
  }
  const tone = failed ? 'danger' : 'warning';
  const counts = [
    pending && t('navigation.uploads.pending', {count: pending}),
    failed && t('navigation.uploads.failed', {count: failed}),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      aria-label={t('navigation.uploads.label', {counts})}
      onPress={() => navigation.navigate('Queue')}
      style={styles.button}>
      <View style={[styles.pill, failed > 0 && styles.failedPill]}>
        <Icon
          name={failed ? 'alert-circle-outline' : 'cloud-upload-outline'}
          tone={tone}
          size={18}
        />
        <Text variant="label" tone={tone} maxFontSizeMultiplier={1.2}>
          {total > MOST_SHOWN ? `${MOST_SHOWN}+` : total}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: 24},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 7,
    paddingVertical: 4,
    borderRadius: 999,
    backgroundColor: colors.warningPanel,
  },
  failedPill: {backgroundColor: colors.dangerPanel},
}));
