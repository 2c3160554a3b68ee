import {t} from 'i18next';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';

import {STARTER_CATALOGUE_CREDIT} from '../../models/starterCatalogue';
import {appBuild} from '../../services/device/deviceInfo';
import {Page} from '../common/Page';
import {SectionHeader, SwitchRow} from '../common/Row';
import {Text} from '../common/Text';
import {useServices} from '../common/useServices';
import {HelpSection} from './HelpSection';
import {Inset} from './Inset';
import {ReminderSection} from './ReminderSection';
import {ThemeSection} from './ThemeSection';
import {useSetting} from './useSetting';

function PrivacySection(): ReactElement {
  const [analyticsOn, setAnalyticsOn] = useSetting('analyticsOn');
  const [crashOn, setCrashOn] = useSetting('crashOn');
  return (
    <>
      <SectionHeader title={t('settings.privacy.title')} />
      <Inset>
        <Text variant="detail">{t('settings.privacy.promise')}</Text>
      </Inset>
      <SwitchRow
        title={t('settings.privacy.analytics')}
        detail={t('settings.privacy.analyticsDetail')}
        value={analyticsOn}
        onChange={setAnalyticsOn}
      />
      <SwitchRow
        title={t('settings.privacy.crashes')}
        detail={t('settings.privacy.crashesDetail')}
        value={crashOn}
        onChange={setCrashOn}
      />
    </>
  );
}

function AboutSection(): ReactElement {
  const {sync} = useServices();
  const credits = useStore(sync.status, status => status.site.credits);
  return (
    <>
      <SectionHeader title={t('settings.about.title')} />
      <Inset>
        <Text>
          {t('settings.about.version', {version: appBuild.appVersion})}
        </Text>
        {[...new Set([STARTER_CATALOGUE_CREDIT, ...credits])].map(credit => (
          <Text key={credit} variant="detail">
            {credit}
          </Text>
        ))}
      </Inset>
    </>
  );
}

export function SettingsScreen(): ReactElement {
  return (
    <Page flush>
      <ThemeSection />
      <ReminderSection />
      <PrivacySection />
      <HelpSection />
      <AboutSection />
    </Page>
  );
}
