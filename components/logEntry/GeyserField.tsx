import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Labelled} from '../common/Field';
import {GeyserPicker} from './GeyserPicker';
import {PickerButton} from './PickerButton';
import type {Choices} from './pickerSections';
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
  const {t} = useTranslation();
  const suggestions = useSuggestions(choices.geysers);
  const [isPicking, setPicking] = useState(false);
  const [openedUnnamed] = useState(!value);
  const name = choices.geysers.find(({id}) => id === value)?.name ?? value;
  const prompt = t('logging.form.chooseGeyser');

  return (
    <>
      <Labelled label={t('logging.form.geyser')} error={error}>
        <PickerButton
          icon="chevron-down"
          text={name || prompt}
          aria-label={name ? t('logging.form.geyserChosen', {name}) : prompt}
          isEmpty={!name}
          isWrong={!!error}
          onPress={() => {
            suggestions.catchUp();
            setPicking(true);
          }}
        />
      </Labelled>
      {openedUnnamed && (
        <SuggestionGrid
          suggestions={suggestions}
          chosenId={value}
          onChoose={onChange}
        />
      )}
      {isPicking && (
        <GeyserPicker
          choices={choices}
          suggestions={suggestions}
          chosenId={value}
          onDismiss={() => setPicking(false)}
          onChoose={geyserId => {
            onChange(geyserId);
            setPicking(false);
          }}
        />
      )}
    </>
  );
}
