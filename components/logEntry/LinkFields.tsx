import {t} from 'i18next';
import {type ReactElement, useState} from 'react';

import {LIMITS} from '../../rules/validation';
import {Button, IconButton} from '../common/Button';
import {Field} from '../common/Field';

interface LinkFieldsProps {
  value: string[];
  errorFor(field: string): string | undefined;
  /** `field` names the rows whose errors no longer hold. */
  onChange(links: string[], field: string): void;
}

export function LinkFields({
  value,
  errorFor,
  onChange,
}: LinkFieldsProps): ReactElement {
  const [addedIndex, setAddedIndex] = useState<number>();
  return (
    <>
      {value.map((link, index) => (
        <Field
          key={index}
          label={t('logging.form.link', {number: index + 1})}
          hint={t('logging.form.linkHint')}
          error={errorFor(`attachments.${index}`)}
          placeholder={t('logging.form.linkExample')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={index === addedIndex}
          value={link}
          onChangeText={typed =>
            onChange(
              value.map((other, place) => (place === index ? typed : other)),
              `attachments.${index}`,
            )
          }
          trailing={
            <IconButton
              icon="close"
              label={t('logging.form.removeLink', {number: index + 1})}
              onPress={() =>
                onChange(
                  value.filter((_, place) => place !== index),
                  'attachments',
                )
              }
            />
          }
        />
      ))}
      {value.length < LIMITS.links && (
        <Button
          kind="secondary"
          icon="link-plus"
          label={t('logging.form.addLink')}
          onPress={() => {
            setAddedIndex(value.length);
            onChange([...value, ''], `attachments.${value.length}`);
          }}
        />
      )}
    </>
  );
}
