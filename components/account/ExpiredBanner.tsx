import {t} from 'i18next';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';

import {Banner} from '../common/Banner';
import {useServices} from '../common/useServices';
import {useAppNavigation} from '../navigation/useAppNavigation';

/** Shows nothing while the sign-in is valid. */
export function ExpiredBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const expired = useStore(useServices().account.session, s => s.expired);
  return expired ? (
    <Banner
      flush
      kind="warning"
      text={t('account.expired.text')}
      action={{
        label: t('account.expired.action'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  ) : null;
}
