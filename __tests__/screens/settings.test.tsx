import notifee, {AlarmType, RepeatFrequency} from '@notifee/react-native';
import {
  act,
  cleanup,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Share, Text} from 'react-native';

import {CrashBoundary} from '../../components/crash/CrashBoundary';
import {nextAtPhoneClock} from '../../rules/phoneClock';
import {createMemorySink} from '../../services/telemetry/sinks';
import {renderApp, renderWithServices} from '../support/renderApp';
import {createWorld, NOON, type World} from '../support/world';

let world: World;
beforeEach(async () => {
  jest.clearAllMocks();
  world = await createWorld();
});
afterEach(async () => {
  cleanup();
  await world.close();
});

const flip = (label: string, value: boolean) =>
  act(async () =>
    fireEvent(screen.getByLabelText(label), 'valueChange', value),
  );
const press = (name: string | RegExp) =>
  act(async () => fireEvent.press(screen.getByRole('button', {name})));

describe('the sync reminder', () => {
  const lastTrigger = () =>
    jest.mocked(notifee.createTriggerNotification).mock.lastCall;

  test('asks for permission, follows the chosen time, and is cancelled', async () => {
    const {app} = await world.phone();
    await renderApp(app, {name: 'Settings'});
    expect(notifee.requestPermission).not.toHaveBeenCalled();
    expect(lastTrigger()).toBeUndefined();

    await flip('Remind me each day', true);
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
    await press('Reminder time 07:00');
    fireEvent(
      screen.UNSAFE_getByType('DatePicker' as never),
      'dateChange',
      new Date('2001-01-01T06:30Z'),
    );
    await press('OK');
    const [channel] = jest.mocked(notifee.createChannel).mock.lastCall!;
    expect(lastTrigger()).toMatchObject([
      {title: 'Sync before you head out', android: {channelId: channel.id}},
      {
        timestamp: nextAtPhoneClock('06:30', NOON),
        repeatFrequency: RepeatFrequency.DAILY,
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    ]);

    jest.mocked(notifee.cancelTriggerNotification).mockClear();
    await flip('Remind me each day', false);
    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith(
      lastTrigger()![0].id,
    );
  });

  test('says so when notifications are refused', async () => {
    jest
      .mocked(notifee.getNotificationSettings)
      .mockResolvedValueOnce({authorizationStatus: 0} as never);
    await renderApp((await world.phone()).app, {name: 'Settings'});
    await flip('Remind me each day', true);
    expect(await screen.findByText(/Notifications are off/)).toBeVisible();
  });
});

test('without a store address the app can be recommended, and not rated', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({action: 'sharedAction'});
  await renderApp((await world.phone()).app, {name: 'Settings'});
  expect(screen.queryByText('Rate the app')).toBeNull();
  await press(/Recommend the app/);
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/^Geyser Activity Tracker .*signal\.$/),
  });
});

test.each([false, true])(
  'feedback queues offline, with device details: %s',
  async ticked => {
    const phone = await world.phone();
    phone.device.online.set(false);
    await renderApp(phone.app, {name: 'Feedback'});
    await press('Send');
    expect(await screen.findByText('Write your feedback first.')).toBeVisible();

    const shown = screen.getByText(/, app /).props.children;
    fireEvent.changeText(screen.getByLabelText('Your feedback'), 'Add a map');
    if (ticked) {
      await flip('Include device details', true);
    }
    await press('Send');
    await waitFor(() =>
      expect(screen.queryByLabelText('Your feedback')).toBeNull(),
    );
    expect(await phone.app.queue.list()).toMatchObject([
      {write: {body: {text: 'Add a map', deviceInfo: ticked ? shown : null}}},
    ]);
  },
);

test('a crash in a screen or a handler shows the way back, is reported, and loses no write', async () => {
  const logged = jest
    .spyOn(console, 'error')
    .mockImplementation(() => undefined);
  const original = ErrorUtils.getGlobalHandler();
  const nativeHandler = jest.fn();
  ErrorUtils.setGlobalHandler(nativeHandler);
  const sink = createMemorySink();
  const phone = await world.phone({
    user: await world.user(),
    telemetrySink: sink,
  });
  await phone.app.settings.update({onboarded: true});
  const id = await phone.log();
  let isBroken = true;
  function Fragile() {
    if (isBroken) {
      throw new RangeError('broken');
    }
    return <Text>Working</Text>;
  }

  await renderWithServices(
    phone.app,
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeVisible();
  isBroken = false;
  await press('Back to the app');
  expect(screen.getByText('Working')).toBeVisible();

  const thrown = new TypeError('in a handler');
  await act(async () => ErrorUtils.getGlobalHandler()(thrown, true));
  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(nativeHandler).toHaveBeenCalledWith(thrown, false);

  world.clock.time += 1000;
  await act(() => phone.sync());
  expect(await world.server.entries()).toMatchObject([{id}]);
  await waitFor(() =>
    expect(sink.crashes.map(crash => crash.errorName)).toEqual([
      'RangeError',
      'TypeError',
    ]),
  );
  cleanup();
  ErrorUtils.setGlobalHandler(original);
  logged.mockRestore();
});
