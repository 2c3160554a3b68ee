import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import * as Keychain from 'react-native-keychain';

import {openDevicePorts} from '../../services/device/ports';

jest.mock('expo-sqlite', () => ({openDatabaseAsync: async () => ({})}));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => bytes.fill(0xab),
}));
jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('../../node_modules/react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(async () => false),
  setGenericPassword: jest.fn(async () => ({service: 'session'})),
}));

function openWith(address = 'https://geysers.example.com', debug = false) {
  process.env.EXPO_PUBLIC_SERVER_URL = address;
  Object.assign(globalThis, {__DEV__: debug});
  return openDevicePorts();
}

afterEach(() => {
  delete process.env.EXPO_PUBLIC_SERVER_URL;
  Object.assign(globalThis, {__DEV__: true});
});

describe("the server's address", () => {
  test.each([
    ['https://geysers.example.com', 'https://geysers.example.com'],
    [' https://example.com:8443/api/ ', 'https://example.com:8443/api'],
  ])('a release build takes "%s"', async (setting, used) => {
    expect((await openWith(setting)).serverUrl).toBe(used);
  });

  test.each([
    '',
    'http://geysers.example.com',
    'http://localhost:8080',
    'geysers.example.com',
    'https://',
    'https://name:secret@example.com',
    'https://example.com/?page=1',
  ])('a release build refuses "%s"', async setting => {
    await expect(openWith(setting)).rejects.toMatchObject({
      reason: 'server_setting',
    });
  });

  test('a debug build may use plain http', async () => {
    const {serverUrl} = await openWith('http://localhost:8080', true);
    expect(serverUrl).toBe('http://localhost:8080');
  });
});

test("ids are made from the system's random bytes", async () => {
  const {newId} = await openWith();
  expect(newId()).toBe('abababab-abab-4bab-abab-abababababab');
});

test('the token is readable while the phone is locked, and stays on this phone', async () => {
  const {secrets} = await openWith();
  expect(await secrets.read()).toBeNull();
  await secrets.write('token');
  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });

  jest.mocked(Keychain.setGenericPassword).mockResolvedValueOnce(false);
  await expect(secrets.write('token')).rejects.toThrow('did not store');
});

test('connectivity is watched without polling, and only changes are reported', async () => {
  const {online} = await openWith();
  const [[configuration]] = jest.mocked(NetInfo.configure).mock.calls;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);

  const heard: boolean[] = [];
  online.watch(value => heard.push(value));
  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  for (const isConnected of [null, true, false, false, true]) {
    report({isConnected, isInternetReachable: false} as never);
  }
  expect(heard).toEqual([true, false, true]);
});

test('a system prompt does not count as leaving the app', async () => {
  const {foreground} = await openWith();
  const heard: boolean[] = [];
  foreground.watch(value => heard.push(value));
  const [, report] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  for (const state of ['inactive', 'active', 'background', 'active'] as const) {
    report(state);
  }
  expect(heard).toEqual([true, false, true]);
});
