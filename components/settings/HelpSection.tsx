import {t} from 'i18next';
import type {ReactElement} from 'react';
import {Linking} from 'react-native';

import {recommendApp, storeUrl} from '../../services/device/recommend';
import {flashSuccess} from '../common/flash';
import {LinkRow, SectionHeader} from '../common/Row';
import {useAction} from '../common/useAction';
import {useAppNavigation} from '../navigation/useAppNavigation';

export function HelpSection(): ReactElement {
  const navigation = useAppNavigation();
  const rate = useAction(async () => storeUrl && Linking.openURL(storeUrl));
  const recommend = useAction(async () => {
    if ((await recommendApp(t('settings.help.recommendation'))) === 'copied') {
      flashSuccess(t('settings.help.copied'));
    }
  });
  return (
    <>
      <SectionHeader title={t('settings.help.title')} />
      <LinkRow
        icon="message-text-outline"
        title={t('settings.help.feedback')}
        detail={t('settings.help.feedbackDetail')}
        onPress={() => navigation.navigate('Feedback')}
      />
      {storeUrl && (
        <LinkRow
          icon="star-outline"
          title={t('settings.help.rate')}
          detail={t('settings.help.rateDetail')}
          onPress={rate.run}
        />
      )}
      <LinkRow
        icon="share-variant-outline"
        title={t('settings.help.recommend')}
        detail={t('settings.help.recommendDetail')}
        onPress={recommend.run}
      />
    </>
  );
}
