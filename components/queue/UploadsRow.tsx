import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {LinkRow} from '../common/Row';
import {useLocalQuery} from '../common/useLocalQuery';
import {useAppNavigation} from '../navigation/useAppNavigation';

/** The count of unsent writes, which leads to their list. */
export function UploadsRow(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {data} = useLocalQuery(['uploadCounts'], ({queue}) => queue.counts());
  const counts = [
    data?.pending && t('queue.waiting', {count: data.pending}),
    data?.failed && t('queue.failed', {count: data.failed}),
  ].filter(Boolean);
  return (
    <LinkRow
      title={t('queue.title')}
      detail={data && (counts.join(' · ') || t('queue.nothingWaiting'))}
      icon={data?.failed ? 'cloud-alert-outline' : 'cloud-upload-outline'}
      tone={data?.failed ? 'danger' : undefined}
      onPress={() => navigation.navigate('Queue')}
    />
  );
}
