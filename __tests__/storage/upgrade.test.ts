import {copyFileSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import {HOUR} from '../../models/time';
import {SETTINGS_KEY} from '../../services/settings';
import {scratchFolders} from '../server/folders';
import {createWorld, EVERYTHING, NOON} from '../support/world';

/** Written by release 1.0.0. Never regenerate them: every later release must open them as they are. */
const fixture = (name: string) => join(__dirname, '../fixtures', name);
const id = (place: number) => `00000000-0000-4000-8000-00000000000${place}`;
const newFolder = scratchFolders();

test("opens the first release's phone whole, and sends what it had not", async () => {
  const file = join(newFolder(), 'geysers.db');
  copyFileSync(fixture('phone-1.0.0.sqlite'), file);
  const world = await createWorld();
  const phone = await world.phone({file, synced: false});
  await phone.device.keyValues.setItem(
    SETTINGS_KEY,
    readFileSync(fixture('settings-1.0.0.json'), 'utf8'),
  );
  await phone.restart();
  const {account, favourites, logging, queue, reader, settings} = phone.app;

  expect(await phone.entries()).toMatchObject([
    {
      text: 'Seen by another',
      durationSec: 600,
      confirmCount: 1,
      attachments: ['https://youtu.be/abcdefghijk'],
      syncState: 'synced',
    },
    {text: 'Unsent edit', syncState: 'pending'},
    {text: 'Failed draft', syncState: 'failed'},
    {text: 'Attempted', syncState: 'pending'},
    {text: 'Unsent 🌋', time: NOON, durationSec: 125, syncState: 'pending'},
  ]);
  expect((await reader.entry(id(1)))!.comments).toMatchObject([
    {text: 'Synced comment'},
    {text: 'Unsent comment'},
  ]);
  expect(await queue.counts()).toEqual({pending: 7, failed: 1});
  expect(await reader.parkPredictions(EVERYTHING)).toMatchObject([
    {centre: NOON + HOUR},
  ]);
  expect(await reader.coverage({from: NOON - HOUR, to: NOON})).toBe('whole');
  expect(await favourites.list()).toEqual(['grand']);
  expect(logging.store.getState().drafts).toMatchObject([
    {
      form: {text: 'Half-filled'},
      stopwatch: {startedAt: NOON, stoppedAt: null},
    },
  ]);
  expect(settings.store.getState()).toMatchObject({
    onboarded: true,
    theme: 'dark',
    analyticsOn: false,
    crashOn: true,
    nightStart: '21:30',
    lastEntryGeyserId: 'grand',
  });

  const {user} = await world.server.createAccount(
    account.session.getState().user!,
  );
  await world.server.seedEntries([
    {id: id(1), time: NOON - 4 * HOUR},
    ...[2, 3].map(place => ({
      id: id(place),
      authorId: user.id,
      authorName: user.fullName,
    })),
  ]);
  await phone.signIn(user);
  await phone.sync();
  expect(await queue.counts()).toEqual({pending: 0, failed: 1});
  expect(await world.server.entries()).toMatchObject([
    {confirmCount: 1},
    {text: 'Unsent edit'},
    {text: 'Attempted'},
    {text: 'Unsent 🌋'},
  ]);
  await world.close();
});
