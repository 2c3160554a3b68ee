import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import {castService} from '../../services/device/cast';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';

export function CastButton(): ReactElement {
  const [advice, setAdvice] = useState<string | null>(null);

  async function cast(): Promise<void> {
    const words = t(`webcam.castOutcome.${await castService.start()}`);
    setAdvice(words);
    AccessibilityInfo.announceForAccessibility(words);
  }

  return (
    <>
      <Button
        kind="secondary"
        icon="cast"
        label={t('webcam.cast')}
        onPress={cast}
      />
      {advice && <Banner text={advice} />}
    </>
  );
}
