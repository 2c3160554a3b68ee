import {t} from 'i18next';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';

import {spanOfDay} from '../../rules/parkTime';
import {Banner} from '../common/Banner';
import {EmptyState, Loading} from '../common/EmptyState';
import {NotDownloaded} from '../common/NotDownloaded';
import {useServices} from '../common/useServices';
import {useSyncNow} from '../common/useSyncNow';
import type {DayLog} from './useDayLog';

interface MissingDataProps {
  log: DayLog;
  /** There are rows all the same, so it takes a banner's room. */
  aboveRows?: boolean;
}

function NeverSynced({aboveRows}: {aboveRows?: boolean}): ReactElement {
  const {run} = useSyncNow();
  const downloading = useStore(
    useServices().sync.status,
    ({progress}) => progress?.step === 'recent',
  );
  const offer = {
    icon: 'cloud-download-outline',
    text: t('activity.firstRun.text'),
    action: {label: t('activity.firstRun.action'), onPress: run},
  } as const;
  if (downloading) {
    return <Loading />;
  }
  return aboveRows ? (
    <Banner flush {...offer} text={t('activity.firstRun.short')} />
  ) : (
    <EmptyState title={t('activity.firstRun.title')} {...offer} />
  );
}

/** For a day that the phone does not hold in full. */
export function MissingData({log, aboveRows}: MissingDataProps): ReactElement {
  const neverSynced = useStore(
    useServices().sync.status,
    ({lastSyncAt}) => lastSyncAt === null,
  );
  return neverSynced ? (
    <NeverSynced aboveRows={aboveRows} />
  ) : (
    <NotDownloaded
      span={spanOfDay(log.day)}
      partial={aboveRows}
      actionLabel={t('activity.downloadDay')}
    />
  );
}

interface EmptyDayProps {
  log: DayLog;
  isToday: boolean;
}

/** Only a day that is wholly held may look like a quiet one. */
export function EmptyDay({log, isToday}: EmptyDayProps): ReactElement {
  return log.coverage === 'whole' ? (
    <EmptyState
      icon="binoculars"
      title={t('activity.quiet.title')}
      text={t(isToday ? 'activity.quiet.today' : 'activity.quiet.past')}
    />
  ) : (
    <MissingData log={log} />
  );
}
