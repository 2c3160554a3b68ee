import {DAY} from '../../models/time';
import {curate} from '../../server/curation/actions';
import {TABLE_NAMES} from '../../server/database/tables';
import {killAt} from '../support/sqliteFaults';
import {injectInto, loseAnswer} from '../support/transport';
import {type Phone, worldForEachTest} from '../support/world';

const t = worldForEachTest();
const comment = (phone: Phone, id: string, text: string) =>
  phone.app.journal.comment(phone.device.newId(), id, text);

/** Everything in the phone's tables, as text. */
function storedText({device: {driver}}: Phone) {
  const tables = driver.raw
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .pluck()
    .all();
  return JSON.stringify(
    tables.map(name => driver.raw.prepare(`SELECT * FROM ${name}`).all()),
  );
}

describe('9. each write belongs to its user', () => {
  test('A queues and B signs in: B neither sees nor sends it, and it uploads when A is back', async () => {
    await t.phone.log({text: "A's"});
    await t.phone.app.account.signOut();
    await t.phone.signIn(await t.world.user());
    await t.phone.sync();
    expect(await t.phone.entries()).toEqual([]);
    expect(await t.phone.app.queue.list()).toEqual([]);
    expect(await t.world.server.entries()).toEqual([]);

    await t.phone.signIn(t.user);
    await t.phone.sync();
    expect(await t.world.server.entries()).toMatchObject([
      {text: "A's", authorId: t.user.id},
    ]);
  });

  test("killed halfway through B's sign-in, A's writes do not go out with B's token", async () => {
    await t.phone.log();
    const other = await t.world.user();
    const revive = killAt(t.phone.device.driver, () => true);
    await expect(t.phone.signIn(other)).rejects.toThrow();
    revive();
    await t.phone.restart();
    await t.phone.sync();
    expect(t.phone.app.account.session.getState()).toEqual({
      user: t.user,
      expired: true,
    });
    expect(await t.world.server.entries()).toEqual([]);
  });

  test('an expired sign-in pauses uploads, while reading and logging go on', async () => {
    await t.phone.log();
    await t.world.server.expireSessions();
    await t.world.server.seedEntries([{geyserId: 'grand'}]);
    await t.phone.sync();
    await t.phone.log();
    expect(t.phone.app.account.session.getState().expired).toBe(true);
    expect(await t.phone.entries()).toHaveLength(3);
    expect(await t.phone.app.queue.list()).toMatchObject([
      {waitsFor: 'sign_in'},
      {waitsFor: 'sign_in'},
    ]);

    await t.phone.signIn(t.user);
    await t.phone.sync();
    expect(await t.world.server.entries()).toHaveLength(3);
  });

  test('feedback needs no account, and arrives once across a sign-in', async () => {
    const visitor = await t.world.phone();
    await visitor.app.journal.sendFeedback(visitor.device.newId(), {
      text: 'Hello',
      deviceInfo: null,
    });
    visitor.intercept('/batch', loseAnswer);
    await visitor.sync();
    await visitor.signIn(t.user);
    await visitor.sync();
    expect(
      await t.world.server.store.db
        .selectFrom('feedback')
        .select('text')
        .execute(),
    ).toEqual([{text: 'Hello'}]);
    expect(await visitor.app.queue.list()).toEqual([]);
  });

  test('the token is in the keychain alone, and a reinstall clears it', async () => {
    const {token} = JSON.parse((await t.phone.device.secrets.read())!);
    expect(storedText(t.phone)).not.toContain(token);
    const reinstalled = await t.world.phone({secrets: t.phone.device.secrets});
    expect(reinstalled.app.account.session.getState().user).toBeNull();
    expect(await t.phone.device.secrets.read()).toBeNull();
  });
});

test('14. other phones learn of no flagger or reason, and a hidden entry loses its content', async () => {
  const id = await t.phone.log({
    text: 'doubtful',
    attachments: ['https://youtu.be/a'],
  });
  await comment(t.phone, id, 'a remark');
  await t.phone.sync();
  const flagger = await t.world.user();
  const flagging = await t.world.phone({user: flagger});
  await flagging.app.journal.react(id, {
    kind: 'flag',
    reason: 'private reason',
  });
  await flagging.sync();

  const visitor = await t.world.phone();
  expect(await visitor.entries()).toMatchObject([
    {flagCount: 1, text: 'doubtful'},
  ]);
  expect(storedText(visitor)).not.toMatch(
    new RegExp(`private reason|example.com|${flagger.id}|${flagger.fullName}`),
  );

  await curate(t.world.server.store, 'hide', id);
  await visitor.sync();
  expect(await visitor.app.reader.entry(id)).toMatchObject({
    entry: {status: 'hidden', text: null, attachments: []},
    comments: [],
  });
});

describe('15. deleting an account', () => {
  test('erases what it wrote from every phone, with its unsent writes', async () => {
    const other = await t.world.phone({user: await t.world.user()});
    const theirs = await other.log();
    await other.sync();
    await t.phone.sync();
    await t.phone.log({text: 'sent'});
    await comment(t.phone, theirs, 'a remark');
    await t.phone.app.journal.react(theirs, {kind: 'confirm', reason: null});
    await t.phone.sync();
    await other.sync();
    const second = await t.world.phone({user: t.user});
    await second.log({text: 'unsent'});
    await t.phone.log({text: 'unsent'});

    await t.phone.app.account.deleteAccount();
    for (const phone of [t.phone, second, other]) {
      await phone.sync();
      expect(await phone.entries()).toMatchObject([
        {id: theirs, confirmCount: 0},
      ]);
      expect(storedText(phone)).not.toMatch(
        /Observer A|observer-a|a remark|"(un)?sent/,
      );
    }
    expect(second.app.account.session.getState()).toEqual({
      user: null,
      expired: false,
    });
  });

  test('needs a connection, and changes nothing without one', async () => {
    await t.phone.log();
    t.world.server.standIn.set({portal: true});
    await expect(t.phone.app.account.deleteAccount()).rejects.toMatchObject({
      problems: [{message: 'Connection needed'}],
    });
    expect(await t.phone.app.queue.counts()).toEqual({pending: 1, failed: 0});
  });
});

test('a reaction made on one phone shows on the next that the user signs in on', async () => {
  const [{id}] = await t.world.server.seedEntries([
    {time: t.world.now() - DAY},
  ]);
  await t.phone.sync();
  await t.phone.app.journal.react(id, {kind: 'confirm', reason: null});
  await t.phone.sync();
  const second = await t.world.phone();
  await second.signIn(t.user);
  await second.sync();
  expect((await second.app.reader.entry(id))!.ownReaction).toMatchObject({
    kind: 'confirm',
    syncState: 'synced',
  });
});

test("a stranger's sign-up with the same address does not set the owner's password", async () => {
  const email = 'observer-z@example.com';
  const [owner, stranger] = [await t.world.phone(), await t.world.phone()];
  await owner.app.account.signUp({
    fullName: 'Observer Z',
    email,
    password: 'owner password',
  });
  t.world.clock.time += DAY / 500;
  await stranger.app.account.signUp({
    fullName: 'Stranger',
    email,
    password: 'stranger password',
  });
  await owner.app.account.verify({
    email,
    code: t.world.server.mailedCode(email),
  });

  expect(owner.app.account.session.getState().user).toMatchObject({
    fullName: 'Observer Z',
  });
  await expect(
    stranger.app.account.signIn({email, password: 'stranger password'}),
  ).rejects.toMatchObject({
    problems: [{code: 'credentials_wrong'}],
  });
});

test("a deleted entry's text is nowhere on the server, and a late repeat does not bring it back", async () => {
  const id = await t.phone.log({text: 'regretted'});
  await t.phone.sync();
  const upload = t.phone.requests.find(({url}) => url.startsWith('/batch'))!;
  await t.phone.app.journal.deleteEntry(id);
  await t.phone.sync();
  await injectInto(t.world.server.app)(upload);

  const {db} = t.world.server.store;
  for (const table of TABLE_NAMES) {
    expect(
      JSON.stringify(await db.selectFrom(table).selectAll().execute()),
    ).not.toContain('regretted');
  }
});
