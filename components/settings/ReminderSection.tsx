import {t} from 'i18next';
import {type ReactElement, useEffect, useState} from 'react';
import {Linking} from 'react-native';

import {
  type DailyReminder,
  dailyReminder,
} from '../../services/device/notifications';
import {Banner} from '../common/Banner';
import {SectionHeader, SwitchRow} from '../common/Row';
import {Text} from '../common/Text';
import {useAction} from '../common/useAction';
import {useIsInFront} from '../common/useIsInFront';
import {ClockRow} from './ClockRow';
import {Inset} from './Inset';
import {useSetting} from './useSetting';

function ReminderControls({reminder}: {reminder: DailyReminder}): ReactElement {
  const [isOn, setIsOn] = useSetting('reminderOn');
  const [isBlocked, setIsBlocked] = useState(false);
  const isInFront = useIsInFront();

  // The user may come back from the system's settings with another answer.
  useEffect(() => {
    if (isOn && isInFront) {
      void reminder.isBlocked().then(setIsBlocked);
    }
  }, [isOn, isInFront, reminder]);

  const toggle = useAction(async (isWanted: boolean) => {
    if (isWanted) {
      await reminder.requestPermission();
    }
    setIsOn(isWanted);
  });

  return (
    <>
      <SwitchRow
        title={t('settings.reminder.daily')}
        detail={t('settings.reminder.purpose')}
        value={isOn}
        onChange={toggle.run}
      />
      {isOn && isBlocked && (
        <Banner
          flush
          kind="warning"
          text={t('settings.reminder.blocked')}
          action={{
            label: t('settings.reminder.openSettings'),
            onPress: () => Linking.openSettings(),
          }}
        />
      )}
      {isOn && (
        <ClockRow title={t('settings.reminder.time')} setting="reminderTime" />
      )}
    </>
  );
}

export function ReminderSection(): ReactElement {
  return (
    <>
      <SectionHeader title={t('settings.reminder.title')} />
      {dailyReminder ? (
        <ReminderControls reminder={dailyReminder} />
      ) : (
        <Inset>
          <Text variant="detail">{t('settings.reminder.phoneOnly')}</Text>
        </Inset>
      )}
    </>
  );
}
