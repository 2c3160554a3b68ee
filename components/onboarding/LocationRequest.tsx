import {t} from 'i18next';
import type {ReactElement} from 'react';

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
  const ask = useAction(() => requestLocationAccess().finally(onDone));
  return (
    <IntroPage
      title={t('onboarding.location.title')}
      points={POINTS.map(({key, icon}) => ({
        icon,
        title: t(`onboarding.location.${key}.title`),
        text: t(`onboarding.location.${key}.text`),
      }))}
      actions={
        <>
          <Button
            label={t('onboarding.location.allow')}
            busy={ask.busy}
            onPress={ask.run}
          />
          <Button
            kind="plain"
            label={t('onboarding.location.skip')}
            onPress={onDone}
          />
        </>
      }
    />
  );
}
