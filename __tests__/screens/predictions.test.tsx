import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {HOUR, MINUTE} from '../../models/time';
import {renderApp} from '../support/renderApp';
import {NOON, worldForEachTest} from '../support/world';

const current = worldForEachTest();

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, {name}));
const expectText = (testId: string, text: RegExp) =>
  waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(text));

async function holdEruptions(hoursAgo: number[]) {
  await current.world.server.seedEntries(
    hoursAgo.map(hours => ({time: NOON - hours * HOUR})),
  );
  await current.phone.sync();
}

it('predicts as soon as a fourth eruption is logged offline', async () => {
  const {phone} = current;
  await holdEruptions([4.5, 3, 1.5]);
  phone.device.online.set(false);
  await renderApp(phone.app, {name: 'Predictions'});
  await expectText('app-old-faithful', /Not enough reports/);

  await act(() => phone.log());
  await expectText('app-old-faithful', /Window 13:25–13:35.*in 1 h 30 min/);
});

it("lists today's finished predictions latest first", async () => {
  await holdEruptions([8, 6.5, 5, 3.5, 2, 0.25]);
  await renderApp(current.phone.app, {name: 'Predictions'});
  await press('Earlier today', 'radio');
  const [latest, first] = await screen.findAllByTestId(/^outcome-app/);
  expect(latest).toHaveTextContent(/Erupted 11:45, 10 min after the window/);
  expect(first).toHaveTextContent(/Erupted 10:00, in the window/);
});

it('charts every interval while too few are alike to tell what is usual', async () => {
  await holdEruptions([75, 48, 27, 12, 3]);
  const params = {geyserId: 'old-faithful'};
  await renderApp(current.phone.app, {name: 'GeyserDetail', params});
  await expectText('intervals', /Shortest9 hMedian18 hLongest27 h/);
  await press('Previous interval');
  await expectText('readout', /^00:00 · 15 h$/);
});

it('never gives a favourite a time that has passed', async () => {
  const {world, phone} = current;
  await holdEruptions([5, 3.5, 2, 0.5]);
  await world.server.seedPredictions([{centre: NOON - 20 * MINUTE}]);
  await phone.sync();
  await phone.app.favourites.set('old-faithful', true);
  await renderApp(phone.app, {name: 'ForYou'});
  await expectText('next-old-faithful', /^Standard13:00in 1 h$/);
});

it('stars a geyser found by search', async () => {
  const {app} = current.phone;
  await renderApp(app, {name: 'Geysers'});
  fireEvent.changeText(
    screen.getByLabelText('Search by name or area'),
    'OLD F',
  );
  const star = await screen.findByRole('button', {name: 'Star Old Faithful'});
  await act(async () => fireEvent.press(star));
  expect(await app.favourites.list()).toEqual(['old-faithful']);
});
