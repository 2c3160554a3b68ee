import {t} from 'i18next';
import {type ReactElement, useEffect, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {darkTheme, sizes} from '../../stylesheets';
import {EmptyState} from '../common/EmptyState';
import {Text} from '../common/Text';
import {useServices} from '../common/useServices';
import {CastButton} from './CastButton';
import {Player} from './Player';

type StreamState = 'loading' | 'playing' | 'unreachable' | 'failed';

/** One attempt to play. It asks for the address afresh, and stops when it is unmounted. */
export function Stream({onRetry}: {onRetry(): void}): ReactElement {
  const {webcam} = useServices();
  const [url, setUrl] = useState<string | null>();
  const [state, setState] = useState<StreamState>('loading');

  useEffect(() => {
    webcam.streamUrl().then(setUrl, () => setState('unreachable'));
  }, [webcam]);

  if (state === 'unreachable' || state === 'failed') {
    // A phone with a bar of signal counts as online, though nothing may get through.
    const isUnreachable = state === 'unreachable';
    return (
      <EmptyState
        icon={isUnreachable ? 'wifi-off' : 'video-off-outline'}
        title={t(isUnreachable ? 'webcam.offline' : 'webcam.failed')}
        text={t(isUnreachable ? 'webcam.unreachableHint' : 'webcam.failedHint')}
        action={{label: t('webcam.retry'), onPress: onRetry}}
      />
    );
  }
  if (url === null) {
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
        {url && (
          <Player
            url={url}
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
