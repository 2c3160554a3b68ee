import {act, screen} from '@testing-library/react-native';

import {SECOND} from '../../models/time';
import {tapLabel, typeInto} from '../support/gestures';
import {renderApp} from '../support/renderApp';
import {NOON, worldForEachTest} from '../support/world';

const current = worldForEachTest();

async function syncRefused() {
  current.world.server.standIn.set({refuse: 422});
  await current.phone.sync();
  current.world.server.standIn.reset();
}

async function openUploads() {
  await renderApp(current.phone.app, {name: 'Queue'});
}

it('says why a comment waits for its refused entry, and discards both only after asking', async () => {
  const {phone} = current;
  const id = await phone.log({geyserId: 'grand'});
  await syncRefused();
  await phone.app.journal.comment(phone.device.newId(), id, 'Second burst');
  await openUploads();
  expect(await screen.findByTestId('waiting-item')).toHaveTextContent(
    /Comment · Grand.*Second burst.*Waiting for an earlier item/,
  );

  await tapLabel('Discard: New eruption · Grand');
  await tapLabel('Keep it');
  expect(await phone.app.queue.counts()).toEqual({pending: 1, failed: 1});

  await tapLabel('Discard: New eruption · Grand');
  await tapLabel('Discard');
  expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
});

it('edits the reason of a refused flag under the same rule as the first time', async () => {
  const {phone, world} = current;
  const [entry] = await world.server.seedEntries([{}]);
  await phone.sync();
  await phone.app.journal.react(entry.id, {kind: 'flag', reason: 'Wrong'});
  await syncRefused();
  await openUploads();

  await tapLabel('Edit: Flag · Old Faithful');
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Wrong');
  await typeInto('Text', ' ');
  await tapLabel('Save and retry');
  expect(
    await screen.findByText('Say what is wrong with this entry.'),
  ).toBeOnTheScreen();

  await typeInto('Text', 'It was Beehive');
  await tapLabel('Save and retry');
  await screen.findByText('Everything is uploaded');
  await act(phone.sync);
  expect(await world.server.entries()).toMatchObject([{flagCount: 1}]);
});

it('marks a clash that is only in the seconds, and Retry sends the draft', async () => {
  const {phone, world, user} = current;
  const id = await phone.log({text: 'Same'});
  await phone.sync();
  const other = await world.phone({user});
  await other.edit(id, {time: NOON + 10 * SECOND});
  await other.sync();
  await phone.edit(id, {time: NOON + 40 * SECOND});
  await phone.sync();
  await openUploads();

  expect(await screen.findByTestId('clash-time')).toHaveTextContent(
    /Differs.*12:00:10.*12:00:40/,
  );
  expect(screen.getByTestId('clash-text')).not.toHaveTextContent(/Differs/);
  await tapLabel('Retry: Edit · Old Faithful');
  await screen.findByText('Everything is uploaded');
  await act(phone.sync);
  expect(await world.server.entries()).toMatchObject([
    {time: NOON + 40 * SECOND},
  ]);
});

it('keeps the draft of an entry that was deleted elsewhere, and sends it as a new one', async () => {
  const {phone, world, user} = current;
  const id = await phone.log();
  await phone.sync();
  const other = await world.phone({user});
  await other.app.journal.deleteEntry(id);
  await other.sync();
  await phone.edit(id, {text: 'My words'});
  await phone.sync();
  await openUploads();

  expect(await screen.findByTestId('failed-item')).toHaveTextContent(
    /has been deleted.*My words.*as a new entry/,
  );
  await tapLabel('Retry: Edit · Old Faithful');
  await screen.findByText('Everything is uploaded');
  await act(phone.sync);
  expect(await world.server.entries()).toMatchObject([{text: 'My words'}]);
});

it('tells on Activity of entries that a restored server lost, and sends them again', async () => {
  const {phone, world} = current;
  const id = await phone.log();
  await phone.sync();
  await world.server.store.write(async db => {
    await db.deleteFrom('entries').execute();
    await db.updateTable('site').set({epoch: 'restored'}).execute();
  });
  await phone.sync();
  await renderApp(phone.app);

  expect(
    await screen.findByText('The server lost 1 of your entries.'),
  ).toBeOnTheScreen();
  await tapLabel('Review');
  await tapLabel('Send again');
  await screen.findByText('Everything is uploaded');
  await act(phone.sync);
  expect(await world.server.entries()).toMatchObject([{id}]);
});
