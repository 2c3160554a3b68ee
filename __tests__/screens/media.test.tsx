import {act, cleanup, fireEvent, screen} from '@testing-library/react-native';
import {AppState, Linking, Platform} from 'react-native';

import {renderApp} from '../support/renderApp';
import {NO_SIGNAL} from '../support/transport';
import {createWorld, type World} from '../support/world';

const STREAM = 'https://webcam.example.com/live';
const LINK = 'https://www.flickr.com/photos/1';

let world: World;
beforeEach(async () => {
  jest.clearAllMocks();
  world = await createWorld({webcamUrl: STREAM});
});
afterEach(async () => {
  cleanup();
  await world.close();
});

const press = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', {name})));
const findPlayer = () => screen.findByLabelText('Webcam stream');
const webView = () => screen.UNSAFE_queryByType('WebView' as never);
const moveApp = (state: string) =>
  act(async () =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(
        ([type, listener]) => type === 'change' && listener(state as never),
      ),
  );

test('the webcam loads, fails, retries, and stops in the background and offline', async () => {
  const phone = await world.phone({user: await world.user()});
  phone.intercept('/webcam', () => Promise.reject(NO_SIGNAL));
  await renderApp(phone.app, {name: 'Webcam'});
  expect(await screen.findByText('Stream needs a connection')).toBeVisible();
  await press('Retry');

  expect((await findPlayer()).props.source).toEqual({
    uri: STREAM,
    type: 'm3u8',
  });
  expect(screen.getByLabelText('Loading the stream')).toBeVisible();
  fireEvent(await findPlayer(), 'load');
  expect(screen.queryByLabelText('Loading the stream')).toBeNull();
  fireEvent(await findPlayer(), 'error');
  expect(screen.getByText('The stream could not be played')).toBeVisible();
  await press('Retry');
  await findPlayer();

  await moveApp('background');
  expect(screen.queryByLabelText('Webcam stream')).toBeNull();
  await moveApp('active');
  await findPlayer();
  await act(async () => phone.device.online.set(false));
  expect(screen.queryByLabelText('Webcam stream')).toBeNull();
  expect(screen.getByText('Stream needs a connection')).toBeVisible();
});

test('the cast button leads to the platform’s own casting', async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  await renderApp((await world.phone()).app, {name: 'Webcam'});
  const player = await findPlayer();
  await press('Cast to a TV');
  if (Platform.OS === 'ios') {
    expect(player.props).toMatchObject({
      controls: true,
      allowsExternalPlayback: true,
    });
    expect(screen.getByText(/AirPlay button/)).toBeVisible();
  } else {
    expect(sendIntent).toHaveBeenCalledWith('android.settings.CAST_SETTINGS');
    sendIntent.mockRejectedValue(new Error('no such page'));
    await press('Cast to a TV');
    expect(screen.getByText(/Casting is not available/)).toBeVisible();
  }
});

test('a link is previewed without the token, and held to the allowed sites', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const phone = await world.phone({user: await world.user()});
  await renderApp(phone.app, {name: 'LinkPreview', params: {url: LINK}});
  expect(webView()!.props.source).toEqual({uri: LINK});

  const answers: boolean[] = [];
  for (const url of [
    'https://flic.kr/p/1',
    'https://flickr.com.example.com/',
    'http://flickr.com/',
    'tel:1',
  ]) {
    act(
      () =>
        void answers.push(
          webView()!.props.onShouldStartLoadWithRequest({
            url,
            isTopFrame: true,
          }),
        ),
    );
  }
  expect(answers).toEqual([true, false, false, false]);
  expect(screen.getByText(/on another site/)).toBeVisible();

  act(() => webView()!.props.onError());
  await press('Try again');
  expect(webView()).not.toBeNull();
  await act(async () => phone.device.online.set(false));
  expect(screen.getByText('This link needs a connection')).toBeVisible();
  await press('Open externally');
  expect(openUrl.mock.calls).toEqual([[LINK]]);
});

test('a link on another host is neither shown nor opened', async () => {
  await renderApp((await world.phone()).app, {
    name: 'LinkPreview',
    params: {url: 'https://example.com/'},
  });
  expect(screen.getByText('This link cannot be opened')).toBeVisible();
  expect(webView()).toBeNull();
  expect(screen.queryByText('Open externally')).toBeNull();
});
