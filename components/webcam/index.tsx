import {useIsFocused} from '@react-navigation/native';
import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {useStore} from 'zustand';

import {EmptyState} from '../common/EmptyState';
import {Page} from '../common/Page';
import {Text} from '../common/Text';
import {useIsInFront} from '../common/useIsInFront';
import {useServices} from '../common/useServices';
import {Stream} from './Stream';

export function WebcamScreen(): ReactElement {
  const isOnline = useStore(useServices().sync.status, status => status.online);
  const isFocused = useIsFocused();
  const isInFront = useIsInFront();
  const [attempt, setAttempt] = useState(0);
  return (
    <Page>
      <Text variant="title">{t('webcam.title')}</Text>
      {!isOnline && (
        <EmptyState
          icon="wifi-off"
          title={t('webcam.offline')}
          text={t('webcam.offlineHint')}
        />
      )}
      {isOnline && isFocused && isInFront && (
        <Stream key={attempt} onRetry={() => setAttempt(attempt + 1)} />
      )}
    </Page>
  );
}
