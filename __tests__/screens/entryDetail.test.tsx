import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import type {Entry} from '../../models/entry';
import {HOUR} from '../../models/time';
import {renderApp} from '../support/renderApp';
import {NOON, worldForEachTest} from '../support/world';

const current = worldForEachTest();

const button = (name: string | RegExp) => screen.findByRole('button', {name});
const press = async (name: string | RegExp) => {
  const target = await button(name);
  await act(async () => fireEvent.press(target));
};

async function openFirstOf(...wanted: Partial<Entry>[]) {
  const {world, phone} = current;
  const [{id}] = await world.server.seedEntries(wanted);
  await phone.sync();
  phone.device.online.set(false);
  await renderApp(phone.app, {name: 'EntryDetail', params: {entryId: id}});
  await screen.findByText('Observer');
  return id;
}

it('lets the author delete an entry, after asking', async () => {
  const {phone, user} = current;
  const id = await openFirstOf({authorId: user.id, authorName: user.fullName});
  expect(await button('Flag')).toBeDisabled();
  await press('Delete');
  await press('Cancel');
  expect(await phone.app.reader.entry(id)).not.toBeNull();

  await press('Delete');
  await press('Delete entry');
  expect(await button('Erupting now')).toBeOnTheScreen();
  expect(await phone.app.reader.entry(id)).toBeNull();
});

it('takes one reaction, however often Confirm is tapped', async () => {
  await openFirstOf({});
  expect(screen.queryByRole('button', {name: 'Edit'})).toBeNull();
  const confirm = await button('Confirm');
  await act(async () => {
    fireEvent.press(confirm);
    fireEvent.press(confirm);
  });
  expect(await screen.findByText(/^You confirmed/)).toBeOnTheScreen();
  expect(await button('Flag')).toBeDisabled();
  expect(await current.phone.app.queue.list()).toHaveLength(1);
});

it('keeps a comment that is refused, and asks before dropping it', async () => {
  await openFirstOf({time: NOON - HOUR}, {geyserId: 'grand'});
  const tooLong = 'x'.repeat(1001);
  fireEvent.changeText(screen.getByLabelText('Add comment'), tooLong);
  await press('Send comment');
  expect(await screen.findByText(/at most 1000 characters/)).toBeOnTheScreen();

  await press('Back');
  await press('Keep writing');
  expect(screen.getByLabelText('Add comment')).toHaveDisplayValue(tooLong);

  await press('Later entry');
  await press('Discard');
  expect(await button(/^Grand\./)).toBeOnTheScreen();
  expect(screen.getByLabelText('Add comment')).toHaveDisplayValue('');
  expect(screen.queryByText(/at most 1000 characters/)).toBeNull();

  fireEvent.changeText(screen.getByLabelText('Add comment'), 'Unsent');
  await press('Back');
  await press('Discard');
  expect(await button('Erupting now')).toBeOnTheScreen();
});

it('explains a hidden entry, which takes no comment or reaction', async () => {
  await openFirstOf({status: 'hidden'});
  expect(screen.getByText(/does not count towards/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add comment')).toBeNull();
  expect(await button('Confirm')).toBeDisabled();
});

it('opens a link externally, and loads its thumbnail only when online', async () => {
  const link = 'https://youtu.be/abcdefghijk';
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const thumbnail = () =>
    screen.queryByTestId('thumbnail', {includeHiddenElements: true});
  await openFirstOf({attachments: [link]});
  expect(thumbnail()).toBeNull();
  await press(/^Open externally/);
  expect(openURL).toHaveBeenCalledWith(link);

  act(() => current.phone.device.online.set(true));
  await waitFor(() => expect(thumbnail()).not.toBeNull());
});

it('says why the server refused an entry', async () => {
  const {world, phone} = current;
  const entryId = await phone.log();
  world.clock.time -= HOUR;
  await phone.sync();
  await renderApp(phone.app, {name: 'EntryDetail', params: {entryId}});
  expect(
    await screen.findByText(/refused this entry.*5 minutes in the future/),
  ).toBeOnTheScreen();
});
