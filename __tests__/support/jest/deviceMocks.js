// Stand-ins for the libraries that need native code. A library's own mock is used where it has one.

require('react-native-gesture-handler/jestSetup');

// An animation that outlived its test would start timers in the next one.
Object.defineProperty(require('react-native').Platform, 'isDisableAnimations', {
  value: true,
});

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-background-timer', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setInterval: (callback, ms) => setInterval(callback, ms),
  clearInterval: id => clearInterval(id),
  setTimeout: (callback, ms) => setTimeout(callback, ms),
  clearTimeout: id => clearTimeout(id),
}));

// Location is denied until a test says otherwise.
jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(async () => 'denied'),
  getCurrentPosition: jest.fn((_found, failed) =>
    failed?.({code: 1, message: 'Location permission not granted.'}),
  ),
}));

// Native views become host components, whose props a test can read and call.
jest.mock('react-native-date-picker', () => 'DatePicker');
jest.mock('react-native-video', () => ({__esModule: true, default: 'Video'}));
jest.mock('react-native-webview', () => ({
  __esModule: true,
  default: 'WebView',
  WebView: 'WebView',
}));
jest.mock('@react-native-vector-icons/material-design-icons', () => ({
  __esModule: true,
  default: 'Icon',
  MaterialDesignIcons: 'Icon',
}));

// The presets' views never answer a measurement, and the dropdown opens only after one.
require('@react-native/jest-preset/jest/MockNativeMethods').default.measureInWindow.mockImplementation(
  answer => answer(16, 120, 328, 48),
);
