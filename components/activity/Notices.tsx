import {t} from 'i18next';
import {memo, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import type {Instant, ParkDay} from '../../models/time';
import {isPhoneOnParkTime, parkClockOf, parkDayOf} from '../../rules/parkTime';
import {Banner} from '../common/Banner';
import {formatDay, formatLength} from '../common/formatTime';
import {useServices} from '../common/useServices';
import {QueueNotices} from '../queue/QueueNotices';

function syncTimeWords(syncedAt: Instant, today: ParkDay): string {
  const [clock, day] = [parkClockOf(syncedAt), parkDayOf(syncedAt)];
  const time = isPhoneOnParkTime(syncedAt)
    ? clock
    : t('activity.notices.inParkTime', {time: clock});
  return day === today
    ? time
    : t('activity.notices.timeOnDay', {clock: time, day: formatDay(day)});
}

/** Says how old the data is, while it cannot be synced. */
export function SyncNotice({today}: {today: ParkDay}): ReactElement | null {
  const {obstacle, lastSyncAt, hasDownloaded} = useStore(
    useServices().sync.status,
    useShallow(status => ({
      obstacle: status.online ? status.trouble : ('offline' as const),
      lastSyncAt: status.lastSyncAt,
      hasDownloaded: status.hasDownloaded,
    })),
  );
  return obstacle && hasDownloaded ? (
    <Banner
      flush
      kind="warning"
      icon={obstacle === 'offline' ? 'cloud-off-outline' : undefined}
      text={
        lastSyncAt === null
          ? t('activity.notices.unfinished')
          : t(`activity.notices.${obstacle}`, {
              time: syncTimeWords(lastSyncAt, today),
            })
      }
    />
  ) : null;
}

/** Whatever makes the list below less trustworthy than it looks. */
export const Notices = memo(function Notices({today}: {today: ParkDay}) {
  const clockSkew = useStore(
    useServices().sync.status,
    status => status.clockSkew,
  );
  return (
    <>
      <SyncNotice today={today} />
      {clockSkew !== 0 && (
        <Banner
          flush
          kind="warning"
          icon="clock-alert-outline"
          text={t(
            `activity.notices.${clockSkew > 0 ? 'clockAhead' : 'clockBehind'}`,
            {length: formatLength(Math.abs(clockSkew))},
          )}
        />
      )}
      <QueueNotices />
    </>
  );
});
