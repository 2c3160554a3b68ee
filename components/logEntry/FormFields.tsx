import {t} from 'i18next';
import {memo, type ReactElement} from 'react';

import type {Draft, EntryForm} from '../../models/draft';
import {ENTRY_KINDS, ERUPTION_TYPES} from '../../models/entry';
import {timeOf} from '../../rules/drafts';
import {isLongerThan, LIMITS} from '../../rules/validation';
import {Field, Labelled} from '../common/Field';
import {Segmented} from '../common/Segmented';
import type {Action} from '../common/useAction';
import {useServices} from '../common/useServices';
import {DurationField} from './DurationField';
import {GeyserField} from './GeyserField';
import {LinkFields} from './LinkFields';
import type {Choices} from './pickerItems';
import {WhenField} from './WhenField';

interface FormFieldsProps extends Pick<Action<[]>, 'errorFor' | 'clear'> {
  draft: Draft;
  choices: Choices;
}

export const FormFields = memo(function FormFields({
  draft,
  choices,
  errorFor,
  clear,
}: FormFieldsProps): ReactElement {
  const {logging} = useServices();
  const {form} = draft;
  const isEruption = form.kind === 'eruption';

  /** A field's value, its error, and how to change it. */
  function bind<Name extends keyof EntryForm>(name: Name) {
    return {
      value: form[name],
      error: errorFor(name),
      onChange(value: EntryForm[Name]): void {
        logging.change(draft.id, {[name]: value});
        clear(name);
      },
    };
  }

  function bindText(name: 'text' | 'uncertaintyMin') {
    const {onChange, ...field} = bind(name);
    return {...field, onChangeText: onChange};
  }

  const fields = {
    geyser: bind('geyserId'),
    time: bind('time'),
    type: bind('type'),
    duration: bind('durationSec'),
    uncertainty: bindText('uncertaintyMin'),
    text: bindText('text'),
  };

  const text = (
    <Field
      multiline
      label={t('logging.form.text')}
      hint={
        isEruption ? t('logging.form.optional') : t('logging.form.textHint')
      }
      {...fields.text}
      error={
        isLongerThan(form.text.trim(), LIMITS.text)
          ? t('problems.text_too_long')
          : errorFor('text')
      }
    />
  );

  return (
    <>
      <GeyserField choices={choices} {...fields.geyser} />
      {/* What is being timed is an eruption. As a note it would lose its duration. */}
      {!draft.stopwatch && (
        <Segmented
          label={t('logging.form.kind')}
          options={ENTRY_KINDS.map(value => ({
            value,
            label: t(`common.kind.${value}`),
          }))}
          value={form.kind}
          onChange={kind => {
            logging.change(draft.id, {kind});
            clear();
          }}
        />
      )}
      <WhenField {...fields.time} value={timeOf(draft)} />
      {isEruption ? (
        <>
          <Labelled
            label={t('logging.form.type')}
            hint={t(`logging.form.typeHint.${form.type}`)}>
            <Segmented
              wrap
              label={t('logging.form.type')}
              options={ERUPTION_TYPES.map(value => ({
                value,
                label: t(`common.eruptionType.${value}`),
              }))}
              {...fields.type}
            />
          </Labelled>
          <DurationField draft={draft} {...fields.duration} />
        </>
      ) : (
        text
      )}
      <Field
        label={t('logging.form.uncertainty')}
        hint={t('logging.form.uncertaintyHint')}
        placeholder="0"
        inputMode="numeric"
        {...fields.uncertainty}
      />
      {isEruption && text}
      <LinkFields
        value={form.attachments}
        errorFor={errorFor}
        onChange={(attachments, field) => {
          logging.change(draft.id, {attachments});
          clear(field);
        }}
      />
    </>
  );
});
