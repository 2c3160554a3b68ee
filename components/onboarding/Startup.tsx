import {t} from 'i18next';
import type {ReactElement} from 'react';

import {StartupError} from '../../services/device/startupError';
import {Button} from '../common/Button';
import {Text} from '../common/Text';
import {Wordmark} from '../common/Wordmark';
import {BluePage} from './BluePage';

export const Splash = (): ReactElement => (
  <BluePage>
    <Wordmark size={32} />
  </BluePage>
);

interface StartupFailureProps {
  error: unknown;
  onRetry(): void;
}

export function StartupFailure({
  error,
  onRetry,
}: StartupFailureProps): ReactElement {
  const reason = error instanceof StartupError ? error.reason : 'unknown';
  return (
    <BluePage
      actions={
        <Button kind="onBar" label={t('common.retry')} onPress={onRetry} />
      }>
      <Wordmark size={32} />
      <Text variant="heading" tone="onBar" centred>
        {t('navigation.startup.title')}
      </Text>
      <Text tone="onBar" centred>
        {t(`navigation.startup.${reason}`)}
      </Text>
      {reason === 'unknown' && (
        <Text variant="detail" tone="onBar" centred selectable>
          {String(error)}
        </Text>
      )}
    </BluePage>
  );
}
