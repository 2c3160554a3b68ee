import {t} from 'i18next';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';

import type {Settings} from '../../models/settings';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {SwitchRow} from '../common/Row';
import {useServices} from '../common/useServices';
import {IntroPage} from './IntroPage';

const POINTS = [
  {key: 'offline', icon: 'cloud-off-outline'},
  {key: 'sync', icon: 'sync'},
  {key: 'natural', icon: 'clock-alert-outline'},
] as const;

interface WelcomeProps {
  onChange(patch: Partial<Settings>): void;
  onDownload(): void;
  onSkip(): void;
}

export function Welcome({
  onChange,
  onDownload,
  onSkip,
}: WelcomeProps): ReactElement {
  const {settings, sync} = useServices();
  const {analyticsOn, crashOn} = useStore(settings.store);
  const online = useStore(sync.status, status => status.online);
  return (
    <IntroPage
      title={t('onboarding.welcome.title')}
      points={POINTS.map(({key, icon}) => ({
        icon,
        title: t(`onboarding.welcome.${key}.title`),
        text: t(`onboarding.welcome.${key}.text`),
      }))}
      actions={
        <>
          {!online && (
            <Banner
              kind="warning"
              text={t('onboarding.welcome.noConnection')}
            />
          )}
          <Button
            icon="download"
            label={t('onboarding.welcome.download')}
            onPress={onDownload}
          />
          <Button
            kind="plain"
            label={t('onboarding.welcome.skip')}
            onPress={onSkip}
          />
        </>
      }>
      <Banner
        flush
        icon="shield-check-outline"
        text={t('onboarding.welcome.privacy')}
      />
      <SwitchRow
        title={t('onboarding.welcome.analytics')}
        value={analyticsOn}
        onChange={on => onChange({analyticsOn: on})}
      />
      <SwitchRow
        title={t('onboarding.welcome.crashes')}
        value={crashOn}
        onChange={on => onChange({crashOn: on})}
      />
    </IntroPage>
  );
}
