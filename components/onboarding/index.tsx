import {t} from 'i18next';
import {type ReactElement, useEffect, useState} from 'react';
import {BackHandler, Platform} from 'react-native';

import type {Settings} from '../../models/settings';
import {flashError} from '../common/flash';
import {useServices} from '../common/useServices';
import {FirstDownload} from './FirstDownload';
import {LocationRequest} from './LocationRequest';
import {Welcome} from './Welcome';

type Step = 'welcome' | 'download' | 'location';

export function OnboardingScreen(): ReactElement {
  const {settings} = useServices();
  const [step, setStep] = useState<Step>('welcome');

  useEffect(() => {
    if (Platform.OS !== 'android' || step === 'welcome') {
      return undefined;
    }
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep('welcome');
      return true;
    });
    return () => back.remove();
  }, [step]);

  function save(patch: Partial<Settings>): void {
    settings
      .update(patch)
      .catch(() => flashError(t('problems.storage_failed')));
  }

  switch (step) {
    case 'welcome':
      return (
        <Welcome
          onChange={save}
          onDownload={() => setStep('download')}
          onSkip={() => setStep('location')}
        />
      );
    case 'download':
      return <FirstDownload onDone={() => setStep('location')} />;
    case 'location':
      return <LocationRequest onDone={() => save({onboarded: true})} />;
  }
}
