export const settings = {
  notSaved:
    'This applies now, but could not be saved for the next launch. Free some storage and set it again.',
  theme: {
    title: 'Theme',
    light: 'Light',
    dark: 'Dark',
    auto: 'Automatic',
    sun: 'Dark from sunset ({{sunset}}) to sunrise ({{sunrise}}) where you are. The fixed times apply only without your location.',
    polar_day: 'The sun does not set where you are today, so it stays light.',
    polar_night: 'The sun does not rise where you are today, so it stays dark.',
    fixed:
      'Dark between these times, by this phone’s clock. With location allowed, it follows sunset and sunrise instead.',
    nightStart: 'Night starts',
    nightEnd: 'Night ends',
  },
  reminder: {
    title: 'Sync reminder',
    daily: 'Remind me each day',
    purpose: 'To sync before you leave your lodging.',
    time: 'Reminder time',
    blocked: 'Notifications are off for this app, so it cannot remind you.',
    openSettings: 'Open settings',
    phoneOnly:
      'Sync each day before you leave your lodging. The phone app can remind you, but a browser cannot.',
    notificationTitle: 'Sync before you head out',
    notificationBody:
      'The basins have little signal. Open the app now for the latest eruptions and predictions.',
  },
  privacy: {
    title: 'Privacy',
    analytics: 'Usage analytics',
    analyticsDetail: 'Which screens are opened.',
    crashes: 'Crash reports',
    crashesDetail: 'Where in the app an error happened.',
    promise:
      'These reports are anonymous and go only to this app’s server. They never hold your name, your position or anything you type.',
  },
  help: {
    title: 'Help improve the app',
    feedback: 'Send feedback',
    feedbackDetail: 'Report a bug or suggest something.',
    rate: 'Rate the app',
    rateDetail: 'A rating helps other visitors find it.',
    recommend: 'Recommend the app',
    recommendDetail: 'Finding it useful? Tell a fellow geyser gazer.',
    recommendation:
      'Geyser Activity Tracker shows Yellowstone’s eruptions and predictions, even without signal.',
    copied: 'Copied. Paste it into a message.',
  },
  about: {
    title: 'About',
    version: 'Geyser Activity Tracker {{version}}',
  },
};
