import {useQuery} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {darkTheme, sizes} from '../../stylesheets';
import {EmptyState} from '../common/EmptyState';
import {Text} from '../common/Text';
import {useServices} from '../common/useServices';
import {CastButton} from './CastButton';
import {Player} from './Player';

/** One attempt to play. It asks for the address afresh, and stops when it is unmounted. */
export function Stream({onRetry}: {onRetry(): void}): ReactElement {
  const {t} = useTranslation();
  const {webcam, newId} = useServices();
  const [attemptId] = useState(newId);
  const address = useQuery({
    queryKey: ['webcam', attemptId],
    queryFn: () => webcam.streamUrl(),
    gcTime: 0,
  });
  const [state, setState] = useState<'loading' | 'playing' | 'failed'>(
    'loading',
  );

  if (address.isError || state === 'failed') {
    // A phone with a bar of signal counts as online, though nothing may get through.
    const isUnreachable = address.isError;
    return (
      <EmptyState
        icon={isUnreachable ? 'wifi-off' : 'video-off-outline'}
        title={t(isUnreachable ? 'webcam.offline' : 'webcam.failed')}
        text={t(isUnreachable ? 'webcam.unreachableHint' : 'webcam.failedHint')}
        action={{label: t('webcam.retry'), onPress: onRetry}}
      />
    );
  }
  if (address.data === null) {
    return (
      <EmptyState
        icon="webcam-off"
        title={t('webcam.none')}
        text={t('webcam.noneHint')}
      />
    );
  }
  return (
    <>
      <View style={styles.frame}>
        {address.data && (
          <Player
            url={address.data}
            label={t('webcam.player')}
            onReady={() => setState('playing')}
            onError={() => setState('failed')}
          />
        )}
        {state === 'loading' && (
          <ActivityIndicator
            aria-label={t('webcam.loading')}
            size="large"
            color={darkTheme.colors.accent}
            style={styles.cover}
          />
        )}
      </View>
      <CastButton />
      <Text variant="detail">{t('webcam.dataUse')}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    borderRadius: sizes.radius,
    overflow: 'hidden',
    backgroundColor: darkTheme.colors.panel,
  },
  cover: {...StyleSheet.absoluteFill, backgroundColor: darkTheme.colors.panel},
});
