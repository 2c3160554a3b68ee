export const navigation = {
  wordmark: {first: 'Geyser', second: 'Tracker'},
  tabs: {
    Activity: 'Activity',
    ForYou: 'For You',
    Geysers: 'Geysers',
    Predictions: 'Predictions',
    Webcam: 'Webcam',
  },
  titles: {
    EntryDetail: 'Entry',
    GeyserDetail: 'Geyser',
    LogEntry: 'Log entry',
    Stopwatch: 'Stopwatch',
    SignIn: 'Sign in',
    SignUp: 'Create account',
    VerifyEmail: 'Confirm email',
    ResetPassword: 'Reset password',
    Account: 'Account',
    MyEntries: 'My entries',
    Queue: 'Uploads',
    DataManager: 'Data Manager',
    Settings: 'Settings',
    Feedback: 'Feedback',
    LinkPreview: 'Link',
  },
  back: 'Back',
  menu: 'Menu',
  notSignedIn: 'Not signed in',
  demo: 'Demo data',
  syncNow: 'Sync now',
  upToDate: 'Up to date',
  uploads: {
    label: 'Uploads: {{counts}}',
    pending: '{{count}} pending',
    failed: '{{count}} failed',
  },
  startup: {
    title: 'The app cannot start',
    other_tab:
      'It is already open in another tab. Close that tab, then try again here.',
    insecure_page:
      'Browsers keep offline data only for https addresses and localhost. Open the app at such an address.',
    server_setting: 'This build has no usable server address.',
    unknown:
      'Its database could not be opened. Nothing has been deleted. Check that there is free storage, then try again.',
  },
};
