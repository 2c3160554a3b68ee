export const onboarding = {
  welcome: {
    title: 'Made for no signal',
    offline: {
      title: 'Works offline first',
      text: 'Reports and predictions are kept on this phone. What you log uploads when a connection returns.',
    },
    sync: {
      title: 'Sync before you go',
      text: 'The park has little signal. Sync before you arrive, and each day before you leave your lodging.',
    },
    natural: {
      title: 'Geysers keep no schedule',
      text: 'Predictions are estimates, made from visitors’ reports.',
    },
    privacy:
      'Anonymous usage counts and crash reports go to this app’s own server. You can change this later in Settings.',
    analytics: 'Usage analytics',
    crashes: 'Crash reports',
    noConnection: 'You are offline. Connect to download the latest activity.',
    download: 'Download the last 7 days',
    skip: 'Skip for now',
  },
  download: {
    title: 'Downloading',
    step: 'Step {{step}} of {{steps}}',
    recent: 'All geysers, park predictions and the last 7 days',
    history: 'Earlier eruptions of the slower geysers',
    background: 'Continue while it downloads',
    failed: 'The download did not finish',
    offline: 'Connect to the internet. The download then goes on by itself.',
    unreachable:
      'The server cannot be reached. On hotel Wi-Fi, you may have to accept its terms in a browser first.',
    server: 'The server had a problem. Try again in a little while.',
    storage: 'This phone is out of storage. Free some space and try again.',
    without: 'Continue without it',
  },
  location: {
    title: 'Use your location?',
    precise: {
      title: 'Precise location',
      text: 'Suggests the geysers next to you when you log an eruption.',
    },
    approximate: {
      title: 'Approximate location',
      text: 'Gives sunrise and sunset, for the automatic night theme.',
    },
    private: {
      title: 'It never leaves this phone',
      text: 'Without it, suggestions follow your last entry and night has fixed times.',
    },
    allow: 'Allow location',
    skip: 'Not now',
  },
};
