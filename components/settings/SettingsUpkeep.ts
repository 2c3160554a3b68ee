import {t} from 'i18next';
import {useEffect} from 'react';

import {DAY} from '../../models/time';
import {nextAtPhoneClock} from '../../rules/phoneClock';
import {readApproximatePosition} from '../../services/device/location';
import {dailyReminder} from '../../services/device/notifications';
import {refreshSunPosition} from '../../services/settings/sunPosition';
import {useIsInFront} from '../common/useIsInFront';
import {useServices} from '../common/useServices';
import {useSetting} from './useSetting';

function useSunPositionUpkeep(isInFront: boolean): void {
  const {settings, telemetry} = useServices();
  const [onboarded] = useSetting('onboarded');
  const [theme] = useSetting('theme');
  const isNeeded = isInFront && onboarded && theme === 'auto';

  useEffect(() => {
    if (!isNeeded) {
      return undefined;
    }
    const refresh = (): void =>
      void refreshSunPosition(settings, readApproximatePosition).catch(
        (error: unknown) => telemetry.crashed(error, false),
      );
    refresh();
    const timer = setInterval(refresh, DAY);
    return () => clearInterval(timer);
  }, [isNeeded, settings, telemetry]);
}

/** Android repeats every 24 hours, so the reminder is set afresh to follow a change of time zone. */
function useReminderUpkeep(isInFront: boolean): void {
  const {now, telemetry} = useServices();
  const [isOn] = useSetting('reminderOn');
  const [time] = useSetting('reminderTime');

  useEffect(() => {
    if (!dailyReminder || !isInFront) {
      return;
    }
    const change = isOn
      ? dailyReminder.schedule(nextAtPhoneClock(time, now()), {
          channel: t('settings.reminder.title'),
          title: t('settings.reminder.notificationTitle'),
          body: t('settings.reminder.notificationBody'),
        })
      : dailyReminder.cancel();
    change.catch((error: unknown) => telemetry.crashed(error, false));
  }, [isInFront, isOn, time, now, telemetry]);
}

/** Keeps the device in step with the settings, whenever they change or the app comes to the front. */
export function SettingsUpkeep(): null {
  const isInFront = useIsInFront();
  useSunPositionUpkeep(isInFront);
  useReminderUpkeep(isInFront);
  return null;
}
