import type {User} from '../../models/account';
import type {EntryForm} from '../../models/draft';
import {HOUR, MINUTE, SECOND} from '../../models/time';
import {fieldsOf} from '../../rules/drafts';
import {killAt} from '../support/sqliteFaults';
import {createWorld, NOON, type Phone, type World} from '../support/world';

let world: World;
let user: User;
let phone: Phone;

beforeEach(async () => {
  world = await createWorld();
  user = await world.user();
  phone = await world.phone({user});
});
afterEach(() => world.close());

const logging = () => phone.app.logging;
const drafts = () => logging().store.getState().drafts;
const draftIds = () => drafts().map(({id}) => id);

function fill(changes: Partial<EntryForm> = {}) {
  const id = logging().begin('grand');
  logging().change(id, changes);
  return id;
}

/** The next save commits, and nothing after it reaches the disk. */
async function saveAndDie(id: string) {
  await logging().written();
  let commits = 0;
  const powerUp = killAt(
    phone.device.driver,
    sql => sql === 'COMMIT' && ++commits > 1,
  );
  await logging().save(id);
  await logging().written();
  expect(powerUp()).toBe(true);
  await phone.restart();
}

test('several stopwatches run at once, and go on through a restart', async () => {
  const first = logging().capture();
  world.clock.time += 30 * SECOND;
  const second = logging().capture();
  await phone.restart();
  world.clock.time += 95 * SECOND;
  logging().stopStopwatch(first);
  await phone.restart();
  world.clock.time += 5 * SECOND;
  logging().stopStopwatch(second);

  expect(drafts().map(fieldsOf)).toMatchObject([
    {time: NOON, durationSec: 125},
    {time: NOON + 30 * SECOND, durationSec: 100},
  ]);
});

test('a half-filled form comes back as typed, and one that was only opened does not', async () => {
  const typed = {
    text: ' Steam, then ',
    durationSec: '1x',
    attachments: ['htt'],
  };
  const id = fill(typed);
  logging().begin();
  await phone.restart();

  expect(draftIds()).toEqual([id]);
  expect(await logging().open({})).toMatchObject({id, form: typed});
  expect((await logging().open({geyserId: 'daisy'}))?.id).not.toBe(id);
});

test('typing faster than the disk stores the last state', async () => {
  const id = fill();
  let commits = 0;
  phone.device.driver.before = sql =>
    void (commits += Number(sql === 'COMMIT'));
  for (let length = 1; length <= 50; length++) {
    logging().change(id, {text: 'x'.repeat(length)});
  }
  await logging().written();
  expect(commits).toBe(1);
  await phone.restart();
  expect(drafts()[0].form.text).toHaveLength(50);
});

test('saving twice at once, and once more, makes one entry', async () => {
  const id = fill();
  await Promise.all([logging().save(id), logging().save(id)]);
  expect(await logging().save(id)).toEqual({is: 'gone'});
  await phone.sync();
  expect(await world.server.entries()).toMatchObject([{id, rev: 1}]);
  await phone.restart();
  expect(drafts()).toEqual([]);
  expect(phone.app.settings.store.getState().lastEntryGeyserId).toBe('grand');
});

test('a kill between saving and clearing the draft leaves one entry and no draft', async () => {
  const id = fill();
  await saveAndDie(id);
  expect(drafts()).toEqual([]);
  expect(await phone.entries()).toMatchObject([{id}]);
});

test('so does one after an edit', async () => {
  const entryId = await phone.log();
  await logging().open({entryId});
  logging().change(entryId, {text: 'Tall'});
  await saveAndDie(entryId);
  expect(drafts()).toEqual([]);
  expect(await phone.entries()).toMatchObject([{text: 'Tall'}]);
});

test('on a full disk the instant is still captured, and the save can be repeated', async () => {
  phone.device.driver.before = sql => {
    if (sql === 'COMMIT') {
      throw new Error('database or disk is full');
    }
  };
  const id = logging().capture();
  logging().change(id, {geyserId: 'grand'});
  await expect(logging().save(id)).rejects.toMatchObject({
    problems: [{code: 'storage_full'}],
  });
  await logging().written();
  expect(logging().store.getState()).toMatchObject({
    isStored: false,
    drafts: [{id}],
  });
  expect(phone.app.settings.store.getState().lastEntryGeyserId).toBeNull();

  phone.device.driver.before = () => undefined;
  await logging().save(id);
  await logging().written();
  expect(await phone.entries()).toMatchObject([{id, time: NOON}]);
  expect(logging().store.getState().isStored).toBe(true);
});

test('a forgotten stopwatch is saved with its start and no duration', async () => {
  const id = logging().capture();
  logging().change(id, {geyserId: 'grand'});
  world.clock.time += 11 * HOUR;
  logging().applyStopwatch(id);
  await logging().save(id);
  expect(await phone.entries()).toMatchObject([
    {time: NOON, durationSec: null},
  ]);
});

describe('accounts', () => {
  test("a visitor's instant goes into their account, and to nobody else", async () => {
    await phone.app.account.signOut();
    const id = logging().capture();
    await phone.restart();
    world.clock.time += 3 * MINUTE;
    await phone.signIn(user);
    expect(drafts().map(fieldsOf)).toMatchObject([{time: NOON}]);

    await phone.app.account.signOut();
    await logging().written();
    expect(drafts()).toEqual([]);
    await phone.signIn(await world.user());
    await phone.restart();
    expect(drafts()).toEqual([]);
    await phone.signIn(user);
    await logging().written();
    expect(draftIds()).toEqual([id]);
  });

  test('signing in keeps both the earlier drafts and those made while they load', async () => {
    const earlier = fill();
    await phone.app.account.signOut();
    const asVisitor = logging().capture();
    let meanwhile;
    phone.app.account.session.subscribe(
      () => (meanwhile ??= logging().capture()),
    );
    await phone.signIn(user);
    await phone.restart();
    expect(draftIds().sort()).toEqual([earlier, asVisitor, meanwhile].sort());
  });

  test('drafts are erased with their account', async () => {
    fill({text: 'A private thought'});
    await phone.app.account.deleteAccount();
    await logging().written();
    expect(drafts()).toEqual([]);
    const facts = phone.device.driver.raw.prepare('SELECT * FROM facts').all();
    expect(JSON.stringify(facts)).not.toContain('private thought');
  });
});

describe('the duplicate warning', () => {
  test('comes within 2 minutes, and can be overridden', async () => {
    const first = await phone.log({geyserId: 'grand'});
    const id = fill({time: NOON - 2 * MINUTE});
    expect(await logging().save(id)).toMatchObject({
      is: 'repeat',
      of: {id: first},
    });
    expect(await phone.entries()).toHaveLength(1);
    await logging().save(id, {allowRepeat: true});
    expect(await phone.entries()).toHaveLength(2);
  });

  test('does not come a second later', async () => {
    await phone.log({geyserId: 'grand'});
    expect(
      await logging().save(fill({time: NOON + 121 * SECOND})),
    ).toMatchObject({is: 'saved'});
  });

  test('does not come again for an edit that leaves the time alone', async () => {
    await phone.log();
    const entryId = await phone.log();
    await logging().open({entryId});
    logging().change(entryId, {text: 'Tall'});
    expect(await logging().save(entryId)).toMatchObject({is: 'saved'});
  });
});

test('an unfinished edit remembers what it was based on, and so notices a clash', async () => {
  const entryId = await phone.log();
  await phone.sync();
  await logging().open({entryId});
  logging().change(entryId, {text: 'Mine'});
  await phone.restart();
  const other = await world.phone({user});
  await other.edit(entryId, {text: 'From the tablet'});
  await other.sync();
  await phone.sync();

  expect((await logging().open({entryId}))?.form.text).toBe('Mine');
  expect(await logging().save(entryId)).toMatchObject({is: 'clashed'});
  const [failed] = await phone.app.queue.list();

  const mending = (await logging().open({writeSeq: failed.seq}))!;
  expect(mending.form.text).toBe('Mine');
  logging().change(mending.id, {text: 'Both'});
  await logging().save(mending.id);
  await phone.sync();
  expect(await world.server.entries()).toMatchObject([{text: 'Both', rev: 3}]);
});

test('what is gone cannot be opened', async () => {
  const id = phone.device.newId();
  for (const request of [{entryId: id}, {draftId: id}, {writeSeq: 7}]) {
    expect(await logging().open(request)).toBeUndefined();
  }
});

test('a save tells of the entry exactly as the log then shows it', async () => {
  const told = jest.fn();
  logging().onSaved(told);
  const id = logging().begin('daisy');
  logging().change(id, {text: '  Tall  ', durationSec: '95'});
  await logging().save(id);
  const shown = async () => (await phone.app.reader.entry(id))!.entry;
  expect(told.mock.calls).toEqual([[await shown()]]);

  await phone.sync();
  await logging().open({entryId: id});
  logging().change(id, {text: 'Very tall'});
  await logging().save(id);
  expect(told).toHaveBeenLastCalledWith(await shown());
  expect(await shown()).toMatchObject({text: 'Very tall', durationSec: 95});
});
