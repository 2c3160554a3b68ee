import {t} from 'i18next';
import type {ReactElement} from 'react';

import type {Draft} from '../../models/draft';
import {fieldsOf} from '../../rules/drafts';
import {isForgotten, isRunning} from '../../rules/stopwatch';
import {Button} from '../common/Button';
import {Field} from '../common/Field';
import {formatDuration} from '../common/formatTime';
import {useAppNavigation} from '../navigation/useAppNavigation';

interface DurationFieldProps {
  draft: Draft;
  error?: string;
  onChange(typed: string): void;
}

export function DurationField({
  draft,
  error,
  onChange,
}: DurationFieldProps): ReactElement {
  const navigation = useAppNavigation();
  const {durationSec} = fieldsOf(draft);
  const running = isRunning(draft.stopwatch);
  const hint =
    durationSec && !isForgotten(durationSec)
      ? formatDuration(durationSec)
      : t(`logging.form.${running ? 'durationRunning' : 'optional'}`);
  return (
    <Field
      label={t('logging.form.duration')}
      hint={hint}
      error={error}
      inputMode="numeric"
      readOnly={running}
      value={
        draft.stopwatch ? String(durationSec ?? '') : draft.form.durationSec
      }
      onChangeText={onChange}
      trailing={
        <Button
          kind="secondary"
          icon="timer-outline"
          label={t('logging.form.stopwatch')}
          onPress={() =>
            navigation.navigate('Stopwatch', {stopwatchId: draft.id})
          }
        />
      }
    />
  );
}
