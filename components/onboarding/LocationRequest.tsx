import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {requestLocationAccess} from '../../services/device/location';
import {Button} from '../common/Button';
import {useAction} from '../common/useAction';
import {IntroPage} from './IntroPage';

const POINTS = [
  {key: 'precise', icon: 'crosshairs-gps'},
  {key: 'approximate', icon: 'weather-sunset'},
  {key: 'private', icon: 'shield-check-outline'},
] as const;

export function LocationRequest({onDone}: {onDone(): void}): ReactElement {
  const {t} = useTranslation(undefined, {keyPrefix: 'onboarding.location'});
  const ask = useAction(() => requestLocationAccess().finally(onDone));
  return (
    <IntroPage
      title={t('title')}
      points={POINTS.map(({key, icon}) => ({
        icon,
        title: t(`${key}.title`),
        text: t(`${key}.text`),
      }))}
      actions={
        <>
          <Button label={t('allow')} busy={ask.busy} onPress={ask.run} />
          <Button kind="plain" label={t('skip')} onPress={onDone} />
        </>
      }
    />
  );
}
