import {t} from 'i18next';
import type {ReactElement} from 'react';

import {ExpiredBanner} from '../account/ExpiredBanner';
import {Banner} from '../common/Banner';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {useLostEntries} from './useQueue';

/** What keeps the user's work from the server until they act. */
export function QueueNotices(): ReactElement {
  const navigation = useAppNavigation();
  const count = useLostEntries().length;
  return (
    <>
      <ExpiredBanner />
      {count > 0 && (
        <Banner
          flush
          kind="warning"
          text={t('queue.lost.notice', {count})}
          action={{
            label: t('queue.lost.review'),
            onPress: () => navigation.navigate('Queue'),
          }}
        />
      )}
    </>
  );
}
