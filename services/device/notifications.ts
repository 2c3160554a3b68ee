import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';

import type {Instant} from '../../models/time';

const ID = 'sync-reminder';

interface ReminderWords {
  /** Names the reminder in Android's notification settings. */
  channel: string;
  title: string;
  body: string;
}

export interface DailyReminder {
  /** Shows the system's prompt if it still may. */
  requestPermission(): Promise<void>;
  /** Whether the user has turned it off in the system's settings. */
  isBlocked(): Promise<boolean>;
  /** Replaces any earlier schedule. */
  schedule(first: Instant, words: ReminderWords): Promise<void>;
  cancel(): Promise<void>;
}

// A tap only opens the app, but notifee warns unless something listens.
notifee.onBackgroundEvent(async () => undefined);

/** Null where the app cannot notify while it is closed. */
export const dailyReminder: DailyReminder | null = {
  async requestPermission() {
    await notifee.requestPermission({
      badge: false,
      carPlay: false,
    });
  },

  async isBlocked() {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    return (
      authorizationStatus < AuthorizationStatus.AUTHORIZED ||
      notifee.isChannelBlocked(ID)
    );
  },

  async schedule(first, {channel, title, body}) {
    await notifee.createChannel({id: ID, name: channel, sound: 'default'});
    await notifee.createTriggerNotification(
      {
        id: ID,
        title,
        body,
        android: {
          channelId: ID,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
        },
        ios: {sound: 'default'},
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: first,
        repeatFrequency: RepeatFrequency.DAILY,
        // Notifee silently drops an exact alarm without a special permission. This kind needs none.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    );
  },

  cancel: () => notifee.cancelTriggerNotification(ID),
};
