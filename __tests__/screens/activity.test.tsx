import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import DatePicker from 'react-native-date-picker';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {DAY, HOUR, MINUTE} from '../../models/time';
import {renderApp} from '../support/renderApp';
import {NOON, worldForEachTest} from '../support/world';

const current = worldForEachTest();

async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
}
const rows = () => screen.queryAllByTestId(/^entry-/);

it('counts eruptions in the Summary, and keeps every report in the Timeline', async () => {
  const {world, phone} = current;
  await world.server.seedEntries(
    [150, 60, 59].map(minutes => ({time: NOON - minutes * MINUTE})),
  );
  await phone.sync();
  await renderApp(phone.app);
  expect(await screen.findByTestId('summary-old-faithful')).toHaveTextContent(
    /Last 11:002 eruptions today/,
  );

  await press('Timeline', 'radio');
  expect(rows()).toHaveLength(3);
  expect(rows()[0]).toHaveTextContent(/^11:01/);
  await press(/^Sorted newest first/);
  expect(rows()[0]).toHaveTextContent(/^09:30/);
});

it('marks an entry pending, and then failed when the server refuses it', async () => {
  const {world, phone} = current;
  phone.device.online.set(false);
  await renderApp(phone.app);
  await press('Timeline', 'radio');
  await act(() => phone.log());
  await waitFor(() => expect(rows()[0]).toHaveTextContent(/Pending/));
  expect(screen.getByLabelText('Uploads: 1 pending')).toBeOnTheScreen();
  expect(
    screen.getByText(/^Offline – showing data synced at 12:00/),
  ).toBeOnTheScreen();

  world.clock.time -= HOUR;
  act(() => phone.device.online.set(true));
  await waitFor(() => expect(rows()[0]).toHaveTextContent(/Failed/));
  expect(screen.getByLabelText('Uploads: 1 failed')).toBeOnTheScreen();
});

it('syncs when the list is pulled down', async () => {
  const {world, phone} = current;
  await renderApp(phone.app);
  await act(phone.sync);
  await world.server.seedEntries([{geyserId: 'plume'}]);
  expect(screen.queryByTestId('summary-plume')).toBeNull();

  const list = screen.getByTestId('day-list');
  await act(async () => list.props.refreshControl.props.onRefresh());
  expect(await screen.findByTestId('summary-plume')).toBeOnTheScreen();
});

it('opens the popup on a long press, and the entry from it', async () => {
  const {phone} = current;
  await phone.log({time: NOON - 95 * MINUTE});
  const id = await phone.log({durationSec: 125});
  await renderApp(phone.app);
  await press('Timeline', 'radio');
  await screen.findByTestId(`entry-${id}`);

  act(() =>
    fireGestureHandler(getByGestureTestId(`entry-${id}-long-press`), [
      {state: State.ACTIVE, absoluteY: 200},
    ]),
  );
  expect(await screen.findByText('1 h 35 min')).toBeOnTheScreen();
  await press('Open details');
  expect(await screen.findByRole('button', {name: 'Edit'})).toBeOnTheScreen();
});

it('says that a day is partly held, until it is downloaded', async () => {
  const {world, phone} = current;
  await world.server.seedEntries(
    [-1, 1].map(hours => ({time: NOON - 60 * DAY + hours * HOUR})),
  );
  await phone.app.downloads.download({
    from: NOON - 60 * DAY,
    to: NOON - 59 * DAY,
  });
  await renderApp(phone.app);
  await press('Timeline', 'radio');
  await press(/Today, /);
  fireEvent(
    screen.UNSAFE_getByType(DatePicker),
    'dateChange',
    new Date('2026-05-16T00:00Z'),
  );
  await press('OK');
  expect(await screen.findByText(/^Partly downloaded/)).toBeOnTheScreen();
  expect(rows()).toHaveLength(1);

  await press('Download this day');
  await waitFor(() => expect(rows()).toHaveLength(2));
  expect(screen.queryByText(/^Partly downloaded/)).toBeNull();
  await press('Previous day');
  expect(await screen.findByText('Not downloaded')).toBeOnTheScreen();
});

it('reads nothing while it is hidden, and catches up when it is shown', async () => {
  const {phone} = current;
  await renderApp(phone.app);
  await act(phone.sync);
  await press('For You', 'tab');
  const reads = jest.spyOn(phone.app.reader, 'entriesIn');
  await act(() => phone.log({geyserId: 'plume'}));
  await act(phone.sync);
  expect(reads).not.toHaveBeenCalled();

  await press('Activity', 'tab');
  expect(await screen.findByTestId('summary-plume')).toBeOnTheScreen();
});
