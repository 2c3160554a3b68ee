import {DeviceEventEmitter} from 'react-native';

import type {Network} from '../../services/ports';

const mockSend = jest.fn();
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  default: {
    sendRequest: mockSend,
    addListener: (name: string, listener: () => void) =>
      jest
        .requireActual('react-native')
        .DeviceEventEmitter.addListener(name, listener),
  },
}));

const REQUEST = 7;
const native = (event: string, ...values: unknown[]) =>
  DeviceEventEmitter.emit(event, [REQUEST, ...values]);
const receive = (text: string) =>
  native('didReceiveNetworkIncrementalData', text, -1, -1);

/** React Native's own XMLHttpRequest and axios's adapter for it, over a stand-in for the native module. */
async function request(status: number) {
  globalThis.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
  const axios = jest.requireActual('axios');
  const network: Network = jest.requireActual(
    '../../services/device/network',
  ).network;

  const heard: string[] = [];
  const sent = new Promise<unknown[]>(resolve =>
    mockSend.mockImplementation((...values) => resolve(values)),
  );
  const response = axios.get('https://geysers.example.com/sync', {
    adapter: network(text => text && heard.push(text)),
    responseType: 'text',
    validateStatus: null,
  });
  const [, , , , , , isIncremental, , onCreated] = await sent;
  expect(isIncremental).toBe(true);
  (onCreated as (id: number) => void)(REQUEST);
  native('didReceiveNetworkResponse', status, {}, '');
  return {heard, response};
}

test('each piece of an answer is heard at once, and only once', async () => {
  const {heard, response} = await request(200);
  const pieces = ['one\ntw', 'o\n', 'three'];
  pieces.forEach(receive);
  expect(heard).toEqual(pieces);
  native('didCompleteNetworkResponse', '');
  expect((await response).data).toBe(pieces.join(''));
  expect(heard).toEqual(pieces);
});

test('an answer that comes all at once is heard too', async () => {
  const {heard, response} = await request(200);
  native('didReceiveNetworkData', 'one\ntwo\n');
  native('didCompleteNetworkResponse', '');
  await response;
  expect(heard).toEqual(['one\ntwo\n']);
});

test("a failure's message is not taken for text", async () => {
  const {heard, response} = await request(200);
  ['one\n', 'tw'].forEach(receive);
  native('didCompleteNetworkResponse', 'The network connection was lost.');
  await expect(response).rejects.toMatchObject({code: 'ERR_NETWORK'});
  expect(heard).toEqual(['one\n', 'tw']);
});

test('a refusal is left for the caller to read whole', async () => {
  const {heard, response} = await request(503);
  receive('Down\n');
  native('didCompleteNetworkResponse', '');
  expect(await response).toMatchObject({status: 503, data: 'Down\n'});
  expect(heard).toEqual([]);
});
