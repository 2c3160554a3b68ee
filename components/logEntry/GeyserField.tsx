import {t} from 'i18next';
import {type ReactElement, useState} from 'react';

import {Labelled} from '../common/Field';
import {GeyserPicker} from './GeyserPicker';
import type {Choices} from './pickerItems';
import {SuggestionGrid} from './SuggestionGrid';
import {useSuggestions} from './useSuggestions';

interface GeyserFieldProps {
  choices: Choices;
  value: string;
  error?: string;
  onChange(geyserId: string): void;
}

export function GeyserField({
  choices,
  value,
  error,
  onChange,
}: GeyserFieldProps): ReactElement {
  const suggestions = useSuggestions(choices.geysers);
  const [openedUnnamed] = useState(!value);

  return (
    <>
      <Labelled label={t('logging.form.geyser')} error={error}>
        <GeyserPicker
          choices={choices}
          suggestions={suggestions}
          chosenId={value}
          isWrong={!!error}
          onChoose={onChange}
        />
      </Labelled>
      {openedUnnamed && (
        <SuggestionGrid
          suggestions={suggestions}
          chosenId={value}
          onChoose={onChange}
        />
      )}
    </>
  );
}
