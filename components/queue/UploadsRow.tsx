import {t} from 'i18next';
import type {ReactElement} from 'react';

import {joinParts} from '../common/joinParts';
import {LinkRow} from '../common/Row';
import {useLocalQuery} from '../common/useLocalQuery';
import {useAppNavigation} from '../navigation/useAppNavigation';

/** The count of unsent writes, which leads to their list. */
export function UploadsRow(): ReactElement {
  const navigation = useAppNavigation();
  const {data} = useLocalQuery(['uploadCounts'], ({queue}) => queue.counts());
  const counts = joinParts(
    data?.pending && t('queue.waiting', {count: data.pending}),
    data?.failed && t('queue.failed', {count: data.failed}),
  );
  return (
    <LinkRow
      title={t('queue.title')}
      detail={data && (counts || t('queue.nothingWaiting'))}
      icon={data?.failed ? 'cloud-alert-outline' : 'cloud-upload-outline'}
      tone={data?.failed ? 'danger' : undefined}
      onPress={() => navigation.navigate('Queue')}
    />
  );
}
