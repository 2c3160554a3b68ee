import {t} from 'i18next';
import {type ReactElement, useEffect} from 'react';
import {useStore} from 'zustand';

import {Button} from '../common/Button';
import {Icon} from '../common/Icon';
import {ProgressBar} from '../common/ProgressBar';
import {Text} from '../common/Text';
import {useServices} from '../common/useServices';
import {BluePage} from './BluePage';
import {Fountain} from './Fountain';

const STEPS = ['recent', 'history'] as const;

export function FirstDownload({onDone}: {onDone(): void}): ReactElement {
  const {sync} = useServices();
  const {online, running, progress, trouble, lastSyncAt} = useStore(
    sync.status,
  );
  const obstacle = !running && (online ? trouble : 'offline');
  const finished = !running && !trouble && lastSyncAt !== null;

  useEffect(() => {
    if (online) {
      void sync.run();
    }
  }, [online, sync]);

  useEffect(() => {
    if (finished) {
      onDone();
    }
  }, [finished, onDone]);

  if (obstacle) {
    return (
      <BluePage
        actions={
          <>
            <Button
              kind="onBar"
              label={t('common.retry')}
              onPress={() => sync.run()}
            />
            <Button
              kind="plainOnBar"
              label={t('onboarding.download.without')}
              onPress={onDone}
            />
          </>
        }>
        <Icon name="cloud-alert-outline" tone="onBar" size={72} />
        <Text variant="title" tone="onBar" centred>
          {t('onboarding.download.failed')}
        </Text>
        <Text role="alert" tone="onBar" centred>
          {t(`onboarding.download.${obstacle}`)}
        </Text>
      </BluePage>
    );
  }

  const done = Math.max(
    0,
    STEPS.findIndex(step => step === progress?.step),
  );
  return (
    <BluePage
      actions={
        <Button
          kind="plainOnBar"
          label={t('onboarding.download.background')}
          onPress={onDone}
        />
      }>
      <Fountain size={160} playing />
      <Text variant="title" tone="onBar">
        {t('onboarding.download.title')}
      </Text>
      <ProgressBar
        label={t('onboarding.download.title')}
        fraction={(done + (progress?.fraction ?? 0)) / STEPS.length}
        tone="onBar"
      />
      <Text variant="rowTitle" tone="onBar" aria-live="polite">
        {t('onboarding.download.step', {step: done + 1, steps: STEPS.length})}
      </Text>
      <Text tone="onBar" centred>
        {t(`onboarding.download.${STEPS[done]}`)}
      </Text>
    </BluePage>
  );
}
