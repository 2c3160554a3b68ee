import {t} from 'i18next';
import {memo} from 'react';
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

/** Whatever makes the list below less trustworthy than it looks. */
export const Notices = memo(function Notices({today}: {today: ParkDay}) {
  const {obstacle, lastSyncAt, clockSkew} = useStore(
    useServices().sync.status,
    useShallow(status => ({
      obstacle: status.online ? status.trouble : ('offline' as const),
      lastSyncAt: status.lastSyncAt,
      clockSkew: status.clockSkew,
    })),
  );
  return (
    <>
      {obstacle && lastSyncAt !== null && (
        <Banner
          flush
          kind="warning"
          icon={obstacle === 'offline' ? 'cloud-off-outline' : undefined}
          text={t(`activity.notices.${obstacle}`, {
            time: syncTimeWords(lastSyncAt, today),
          })}
        />
      )}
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
