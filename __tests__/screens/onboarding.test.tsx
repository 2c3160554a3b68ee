import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, PermissionsAndroid, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';

import {DAY, MINUTE} from '../../models/time';
import {SMALL_PAGE} from '../../services/sync/ranges';
import {renderApp} from '../support/renderApp';
import {worldForEachTest} from '../support/world';

const current = worldForEachTest();

const press = async (name: string) => {
  const target = await screen.findByRole('button', {name});
  await act(async () => fireEvent.press(target));
};

it('fetches nothing unasked, downloads in steps, and then asks for location', async () => {
  const {world} = current;
  // More of a slow geyser's history than the first page has room for.
  const earlier = Array.from({length: SMALL_PAGE}, (_, index) => ({
    time: world.now() - 9 * DAY - index * MINUTE,
  }));
  await world.server.seedEntries([{geyserId: 'plume'}, ...earlier]);
  const phone = await world.phone({synced: false});
  const prompt =
    Platform.OS === 'android'
      ? jest
          .spyOn(PermissionsAndroid, 'requestMultiple')
          .mockResolvedValue({} as never)
      : Geolocation.requestAuthorization;
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  phone.intercept('/entries', (_, forward) => released.then(forward));
  await renderApp(phone.app, {name: 'Onboarding'});
  expect(screen.getByText(/before you leave your lodging/)).toBeOnTheScreen();
  fireEvent(screen.getByLabelText('Usage analytics'), 'valueChange', false);
  expect(phone.requests).toEqual([]);

  await press('Download the last 7 days');
  expect(await screen.findByText('Step 2 of 2')).toBeOnTheScreen();
  release();
  expect(prompt).not.toHaveBeenCalled();
  await press('Allow location');

  expect(await screen.findByTestId('summary-plume')).toBeOnTheScreen();
  expect(prompt).toHaveBeenCalledTimes(1);
  expect(phone.app.settings.store.getState()).toMatchObject({
    onboarded: true,
    analyticsOn: false,
    crashOn: true,
  });
});

it('names a portal page as the obstacle, and goes on after another try', async () => {
  const phone = await current.world.phone({synced: false});
  phone.intercept('/sync', async () => ({
    status: 200,
    headers: {},
    body: '<html>Welcome to the lodge</html>',
  }));
  await renderApp(phone.app, {name: 'Onboarding'});
  await press('Download the last 7 days');
  expect(await screen.findByText(/hotel Wi-Fi/)).toBeOnTheScreen();

  await press('Try again');
  expect(await screen.findByText('Use your location?')).toBeOnTheScreen();
});

it('returns to the welcome on Android’s back button', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const phone = await current.world.phone({synced: false});
  await renderApp(phone.app, {name: 'Onboarding'});
  listen.mockClear();
  await press('Skip for now');
  expect(await screen.findByText('Use your location?')).toBeOnTheScreen();

  const isAndroid = Platform.OS === 'android';
  const handlers = listen.mock.calls.map(([, handler]) => handler);
  act(() => expect(handlers.some(handle => handle())).toBe(isAndroid));
  expect(screen.queryAllByText('Made for no signal')).toHaveLength(
    Number(isAndroid),
  );
});
