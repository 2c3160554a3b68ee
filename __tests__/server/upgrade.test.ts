import {copyFileSync} from 'node:fs';
import {join} from 'node:path';

import {toIso} from '../../models/time';
import {databaseFileIn} from '../../server/database/store';
import {createTestServer} from '../support/server';
import {scratchFolders} from './folders';
import {NOW} from './site';

/** Written by release 1.0.0. Never regenerate it: every later release must open it as it is. */
const FIXTURE = join(__dirname, '../fixtures/server-1.0.0.sqlite');
const id = (place: number) => `00000000-0000-4000-8000-00000000000${place}`;
const newFolder = scratchFolders();

test("opens the first release's database whole", async () => {
  const dataDir = newFolder();
  copyFileSync(FIXTURE, databaseFileIn(dataDir));
  const {request, store, close} = await createTestServer({
    dataDir,
    now: () => NOW,
  });
  const fields = {
    geyserId: 'old-faithful',
    kind: 'eruption',
    time: '2026-07-15T11:00:00.000Z',
    durationSec: 125,
    text: 'Tall 🌋',
    attachments: ['https://youtu.be/abcdefghijk'],
  };

  expect(
    (await request('GET', '/sync', {query: {since: toIso(0)}})).body,
  ).toMatchObject({
    entries: [
      {...fields, id: id(1), authorName: 'Observer A', rev: 2, confirmCount: 1},
      {id: id(2), status: 'hidden', text: null},
    ],
    comments: [{entryId: id(1), authorName: 'Observer B', text: 'Seen too'}],
    predictions: [{centre: '2026-07-15T19:00:00.000Z'}],
    deleted: [{kind: 'entry', id: id(3)}],
  });
  expect(
    await store.db.selectFrom('feedback').select('text').execute(),
  ).toEqual([{text: 'Thanks'}]);

  const signedIn = await request('POST', '/auth/signin', {
    body: {email: 'observer-a@example.com', password: 'steam and spray'},
  });
  const repeatedEdit = await request('PUT', `/entries/${id(1)}`, {
    token: signedIn.body.accessToken,
    key: 'edit',
    body: {...fields, baseRev: 1},
  });
  expect(repeatedEdit).toMatchObject({status: 200, body: {rev: 2}});
  await close();
});
