import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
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
  const {t} = useTranslation(undefined, {keyPrefix: 'onboarding.welcome'});
  const {settings, sync} = useServices();
  const {analyticsOn, crashOn} = useStore(settings.store);
  const online = useStore(sync.status, status => status.online);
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
          {!online && <Banner kind="warning" text={t('noConnection')} />}
          <Button icon="download" label={t('download')} onPress={onDownload} />
          <Button kind="plain" label={t('skip')} onPress={onSkip} />
        </>
      }>
      <Banner flush icon="shield-check-outline" text={t('privacy')} />
      <SwitchRow
        title={t('analytics')}
        value={analyticsOn}
        onChange={on => onChange({analyticsOn: on})}
      />
      <SwitchRow
        title={t('crashes')}
        value={crashOn}
        onChange={on => onChange({crashOn: on})}
      />
    </IntroPage>
  );
}
