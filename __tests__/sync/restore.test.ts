import {join} from 'node:path';

import {MINUTE} from '../../models/time';
import {readBackup} from '../../server/backup/readBackup';
import {restoreBackup} from '../../server/backup/restore';
import {writeBackup} from '../../server/backup/writeBackup';
import {scratchFolders} from '../server/folders';
import {NO_SIGNAL} from '../support/transport';
import {NOON, type Phone, worldForEachTest} from '../support/world';

const t = worldForEachTest();
const newFolder = scratchFolders();

/** Returns how to go back to it. */
async function backUp() {
  const {store} = t.world.server;
  const copyDir = newFolder();
  const path = join(copyDir, 'backup');
  await store.read(db => writeBackup(db, path, store.now()));
  return async () =>
    restoreBackup(store, path, await readBackup(path), {force: true, copyDir});
}
const textsOn = async (phone: Phone) =>
  (await phone.entries()).map(({text}) => text);

describe('13. a server restored from a backup', () => {
  test('the phone keeps its outbox, and offers only what was lost, not what was deleted', async () => {
    await t.phone.log({text: 'backed up', time: NOON - 3 * MINUTE});
    const deleted = await t.phone.log({text: 'deleted elsewhere'});
    await t.phone.sync();
    const second = await t.world.phone({user: t.user});
    const restore = await backUp();
    await t.phone.log({text: 'lost', time: NOON - 2 * MINUTE});
    await t.world.server.seedEntries([{text: "another's, lost"}]);
    await t.phone.sync();
    await t.phone.log({text: 'unsent', time: NOON - MINUTE});
    await restore();
    await second.signIn(t.user);
    await second.app.journal.deleteEntry(deleted);
    await second.sync();

    await t.phone.signIn(t.user);
    await t.phone.sync();
    expect(await textsOn(t.phone)).toEqual(['backed up', 'unsent']);
    expect(await t.phone.app.queue.lostEntries()).toMatchObject([
      {text: 'lost'},
    ]);

    await t.phone.app.queue.resendLost();
    await t.phone.sync();
    await second.sync();
    expect(await textsOn(second)).toEqual(['backed up', 'lost', 'unsent']);
    expect(await t.phone.app.queue.lostEntries()).toEqual([]);
  });

  test('losing the signal during the rebuild leaves the old rows on screen until it resumes', async () => {
    const restore = await backUp();
    await t.world.server.seedEntries([{text: 'lost'}]);
    await t.phone.sync();
    await restore();
    t.phone.intercept('/entries', () => Promise.reject(NO_SIGNAL));
    await t.phone.sync();
    expect(await textsOn(t.phone)).toEqual(['lost']);
    await t.phone.restart();
    await t.phone.sync();
    expect(await textsOn(t.phone)).toEqual([]);
  });

  test('a user whose account was lost gets their work back by signing up again', async () => {
    const restore = await backUp();
    const late = await t.world.user();
    const phone = await t.world.phone({user: late});
    await phone.log({text: 'lost', time: NOON - MINUTE});
    await phone.sync();
    await phone.log({text: 'unsent'});
    await restore();
    await phone.sync();
    expect(phone.app.account.session.getState().expired).toBe(true);

    const {user} = await t.world.server.createAccount({email: late.email});
    await phone.signIn(user);
    await phone.sync();
    await phone.app.queue.resendLost();
    await phone.sync();
    expect(await t.world.server.entries()).toMatchObject([
      {text: 'lost', authorId: user.id},
      {text: 'unsent', authorId: user.id},
    ]);
  });
});
