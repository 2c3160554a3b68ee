import {DAY, MINUTE, SECOND} from '../../models/time';
import {fillDisk, killAt} from '../support/sqliteFaults';
import {
  loseAnswer,
  NO_SIGNAL,
  PORTAL_PAGE,
  refusalAnswer,
  type Request,
  TIMED_OUT,
} from '../support/transport';
import {NOON, worldForEachTest} from '../support/world';

const t = worldForEachTest();
const serverTexts = async () =>
  (await t.world.server.entries()).map(({text}) => text);
const batches = () =>
  t.phone.requests.filter(({url}) => url.startsWith('/batch'));
const writesOf = ({body}: Request) =>
  JSON.parse(body!).writes as {
    key: string;
    write: {op: string; body: {text: string}};
  }[];
const counts = () => t.phone.app.queue.counts();

describe('1. the outbox lies over the mirror', () => {
  test('a pending entry shows at once, and as synced after the upload', async () => {
    const id = await t.phone.log({durationSec: 125});
    expect(await t.phone.entries()).toMatchObject([
      {id, durationSec: 125, syncState: 'pending', serverId: null},
    ]);
    await t.phone.sync();
    expect(await t.phone.entries()).toMatchObject([
      {id, durationSec: 125, syncState: 'synced', serverId: id},
    ]);
  });

  test('a row that arrives does not erase an unsent edit of it', async () => {
    const id = await t.phone.log({text: 'first'});
    await t.phone.sync();
    const other = await t.world.phone({user: await t.world.user()});
    await other.app.journal.react(id, {kind: 'confirm', reason: null});
    await other.sync();

    t.phone.intercept('/sync', async (_request, forward) => {
      await t.phone.edit(id, {text: 'edited meanwhile'});
      return forward();
    });
    await t.phone.sync();
    expect(await t.phone.entries()).toMatchObject([
      {text: 'edited meanwhile', confirmCount: 1, syncState: 'pending'},
    ]);
  });
});

describe('2. saved means committed', () => {
  test('on a full disk the save is refused with the reason, and works once there is room', async () => {
    await t.phone.log({text: 'a'.repeat(2000)});
    const makeRoom = fillDisk(t.phone.device.driver);
    const long = {text: 'b'.repeat(2000)};
    await expect(t.phone.log(long)).rejects.toMatchObject({
      problems: [{code: 'storage_full'}],
    });
    expect(await counts()).toEqual({pending: 1, failed: 0});

    makeRoom();
    await t.phone.log(long);
    expect(await counts()).toEqual({pending: 2, failed: 0});
  });

  test('every commit that changes the outbox waits for the disk, also straight after a download', async () => {
    const {driver} = t.phone.device;
    const levels: unknown[] = [];
    await t.phone.sync();
    driver.before = sql => {
      if (/^(INSERT INTO|UPDATE|DELETE FROM) outbox/.test(sql)) {
        levels.push(driver.raw.pragma('synchronous', {simple: true}));
      }
    };
    await t.phone.log();
    await t.phone.sync();
    const FULL = 2;
    expect(levels.length).toBeGreaterThanOrEqual(3);
    expect(new Set(levels)).toEqual(new Set([FULL]));
  });

  test('saving twice at once saves once', async () => {
    const {journal} = t.phone.app;
    const [fields] = await t.world.server.seedEntries([{text: 'seen'}]);
    const id = t.phone.device.newId();
    await Promise.all([
      journal.logEntry(id, fields),
      journal.logEntry(id, fields),
    ]);
    expect(await counts()).toEqual({pending: 1, failed: 0});
    await t.phone.sync();
    await journal.logEntry(id, fields);
    expect(await counts()).toEqual({pending: 0, failed: 0});
  });

  test("a sync's rollback does not undo a save made during it", async () => {
    await t.world.server.seedEntries([{text: 'from the server'}]);
    let saving: Promise<string> | undefined;
    t.phone.device.driver.before = sql => {
      if (sql.startsWith('REPLACE INTO entries') && !saving) {
        saving = t.phone.log({text: 'mine'});
        throw new Error('disk I/O error');
      }
    };
    await t.phone.sync();
    await saving;
    expect(t.phone.app.sync.status.getState().trouble).toBe('storage');
    expect(await t.phone.entries()).toMatchObject([{text: 'mine'}]);
  });
});

describe('4. order and idempotency', () => {
  test('writes go in the order they were saved, whatever the clock did', async () => {
    for (const text of ['one', 'two', 'three']) {
      await t.phone.log({text});
      t.world.clock.time -= MINUTE;
    }
    await t.phone.sync();
    expect(writesOf(batches()[0]).map(({write}) => write.body.text)).toEqual([
      'one',
      'two',
      'three',
    ]);
  });

  test('200 writes upload in at most 2 requests', async () => {
    for (let count = 0; count < 100; count++) {
      const id = await t.phone.log({time: NOON - count * MINUTE});
      await t.phone.app.journal.comment(t.phone.device.newId(), id, 'Tall one');
    }
    await t.phone.sync();
    expect(batches().length).toBeLessThanOrEqual(2);
    expect(await counts()).toEqual({pending: 0, failed: 0});
    expect(await t.world.server.entries()).toHaveLength(100);
    expect(
      await t.world.server.store.db
        .selectFrom('comments')
        .select('id')
        .execute(),
    ).toHaveLength(100);
  });

  test('the longest entries are split into requests that the server accepts', async () => {
    for (let count = 0; count < 200; count++) {
      await t.phone.log({text: '泉'.repeat(2000)});
    }
    await t.phone.sync();
    expect(await t.world.server.entries()).toHaveLength(200);
  });

  test('the server commits and its answer is lost: one entry, one comment', async () => {
    const id = await t.phone.log();
    t.phone.intercept('/batch', loseAnswer);
    await t.phone.sync();
    await t.phone.sync();
    await t.phone.app.journal.comment(t.phone.device.newId(), id, 'Tall one');
    t.phone.intercept('/batch', loseAnswer);
    await t.phone.sync();
    expect(await counts()).toEqual({pending: 1, failed: 0});
    await t.phone.sync();

    expect(await t.world.server.entries()).toHaveLength(1);
    expect((await t.phone.app.reader.entry(id))!.comments).toMatchObject([
      {text: 'Tall one', syncState: 'synced'},
    ]);
  });

  test('killed between the answer and recording it: one copy', async () => {
    await t.phone.log();
    const revive = killAt(t.phone.device.driver, sql =>
      sql.startsWith('DELETE FROM outbox'),
    );
    await t.phone.sync();
    expect(revive()).toBe(true);
    await t.phone.restart();
    await t.phone.sync();

    expect(await t.world.server.entries()).toHaveLength(1);
    expect(await t.phone.entries()).toMatchObject([{syncState: 'synced'}]);
  });
});

describe('5. deleting and editing around an upload', () => {
  test('an entry that was never sent simply goes, even after syncs without signal', async () => {
    t.phone.device.online.set(false);
    const id = await t.phone.log();
    await t.phone.sync();
    await t.phone.app.journal.deleteEntry(id);
    t.phone.device.online.set(true);
    await t.phone.sync();
    expect(batches()).toEqual([]);
    expect(await t.phone.entries()).toEqual([]);
  });

  test('an entry that may have landed gets a delete', async () => {
    const id = await t.phone.log();
    t.phone.intercept('/batch', loseAnswer);
    await t.phone.sync();
    await t.phone.app.journal.deleteEntry(id);
    expect(await t.phone.entries()).toEqual([]);
    await t.phone.sync();
    expect(await t.world.server.entries()).toEqual([]);
    expect(await t.phone.entries()).toEqual([]);
  });

  test('deleted offline after it uploaded, it stays gone through two syncs', async () => {
    const id = await t.phone.log();
    await t.phone.sync();
    t.phone.device.online.set(false);
    await t.phone.app.journal.deleteEntry(id);
    t.phone.device.online.set(true);
    for (let round = 0; round < 2; round++) {
      await t.phone.sync();
      expect(await t.phone.entries()).toEqual([]);
    }
    expect(await t.world.server.entries()).toEqual([]);
  });

  test('edits made during uploads follow them', async () => {
    const id = await t.phone.log({text: 'first'});
    for (const text of ['second', 'third']) {
      t.phone.intercept('/batch', async (_request, forward) => {
        await t.phone.edit(id, {text});
        return forward();
      });
    }
    await t.phone.sync();
    expect(await t.world.server.entries()).toMatchObject([
      {text: 'third', rev: 3},
    ]);
    expect(await counts()).toEqual({pending: 0, failed: 0});
  });
});

describe('6. only a well-formed answer counts', () => {
  test.each([
    ['no signal', () => Promise.reject(NO_SIGNAL), 'unreachable'],
    ['a time-out', () => Promise.reject(TIMED_OUT), 'unreachable'],
    ['a portal page', async () => PORTAL_PAGE, 'unreachable'],
    [
      "a portal's JSON",
      async () => ({...PORTAL_PAGE, body: '{"ok":true}'}),
      'unreachable',
    ],
    [
      "a portal's 401",
      async () => ({...PORTAL_PAGE, status: 401}),
      'unreachable',
    ],
    [
      "a proxy's 422",
      async () => ({...PORTAL_PAGE, status: 422}),
      'unreachable',
    ],
    ['500', async () => refusalAnswer(500), 'server'],
    ['429', async () => refusalAnswer(429), 'server'],
  ])('%s leaves the write pending', async (_name, answer, trouble) => {
    await t.phone.log({text: 'kept'});
    t.phone.intercept('/batch', answer);
    await t.phone.sync();
    expect(t.phone.app.sync.status.getState().trouble).toBe(trouble);
    expect(t.phone.app.account.session.getState().expired).toBe(false);
    expect(await t.phone.app.queue.list()).toMatchObject([
      {error: null, waitsFor: 'retrying'},
    ]);
    await t.phone.sync();
    expect(await serverTexts()).toEqual(['kept']);
  });

  test('nothing is sent before Retry-After has passed', async () => {
    await t.phone.log();
    t.phone.intercept('/batch', async () =>
      refusalAnswer(429, {'retry-after': '30'}),
    );
    await t.phone.sync();
    const sent = t.phone.requests.length;
    t.world.clock.time += 29 * SECOND;
    await t.phone.sync();
    expect(t.phone.requests).toHaveLength(sent);
    t.world.clock.time += 2 * SECOND;
    await t.phone.sync();
    expect(await t.world.server.entries()).toHaveLength(1);
  });

  test('a signal too weak for the whole queue still drains it', async () => {
    for (let count = 0; count < 100; count++) {
      await t.phone.log();
    }
    for (let count = 0; count < 20; count++) {
      t.phone.intercept('/batch', (request, forward) =>
        writesOf(request).length > 40 ? Promise.reject(TIMED_OUT) : forward(),
      );
    }
    for (let round = 0; round < 3; round++) {
      await t.phone.sync();
    }
    expect(await t.world.server.entries()).toHaveLength(100);
  });

  test('a refused entry holds up its own comment and nothing else', async () => {
    const refused = await t.phone.log({
      geyserId: 'no-such-geyser',
      text: 'refused',
    });
    await t.phone.app.journal.comment(t.phone.device.newId(), refused, 'waits');
    await t.phone.log({text: 'goes'});
    await t.phone.sync();
    expect(await serverTexts()).toEqual(['goes']);
    expect(await t.phone.app.queue.list()).toMatchObject([
      {error: {code: 'geyser_unknown'}},
      {error: null, attempts: 0, waitsFor: 'earlier_write'},
    ]);
  });

  test('a write that the server faults on stays pending while the others land', async () => {
    await t.phone.log({text: 'stuck'});
    await t.phone.log({text: 'goes'});
    t.phone.intercept('/batch', async (request, forward) => {
      const [stuck, ...rest] = writesOf(request);
      request.body = JSON.stringify({writes: rest});
      const answer = await forward();
      const body = JSON.parse(answer.body);
      body.outcomes.unshift({
        key: stuck.key,
        status: 500,
        error: {code: 'server_trouble', message: ''},
      });
      return {...answer, body: JSON.stringify(body)};
    });
    await t.phone.sync();
    expect(await serverTexts()).toEqual(['goes']);
    expect(await counts()).toEqual({pending: 1, failed: 0});
    expect(t.phone.app.sync.status.getState().trouble).toBe('server');
  });
});

describe('8. the 30 days count from when the entry was made', () => {
  async function comeBackAfter(days: number) {
    t.world.clock.time += days * DAY;
    await t.phone.signIn(t.user);
    await t.phone.sync();
  }

  test('a queue that waited for months is accepted, and stays in view', async () => {
    await t.phone.log({text: 'waited', time: NOON - 29 * DAY});
    await comeBackAfter(179);
    expect(await serverTexts()).toEqual(['waited']);
    expect(await t.phone.entries()).toMatchObject([
      {text: 'waited', syncState: 'synced'},
    ]);
  });

  test('after 180 days it fails with its text kept', async () => {
    await t.phone.log({text: 'too late'});
    await comeBackAfter(181);
    expect(await t.phone.app.queue.list()).toMatchObject([
      {error: {code: 'made_too_long_ago'}, write: {body: {text: 'too late'}}},
    ]);
  });

  test('an old entry can be edited, but its time cannot leave its window', async () => {
    const id = await t.phone.log();
    await comeBackAfter(40);
    await expect(
      t.phone.edit(id, {time: NOON - 31 * DAY}),
    ).rejects.toMatchObject({
      problems: [{code: 'time_too_old', field: 'time'}],
    });
    await t.phone.edit(id, {text: 'remembered'});
    await t.phone.sync();
    expect(await serverTexts()).toEqual(['remembered']);
  });
});

test('8. a phone whose clock is slow refuses the same edits as the server', async () => {
  const by = {authorId: t.user.id, authorName: t.user.fullName};
  const [{id}] = await t.world.server.seedEntries([{time: NOON, ...by}]);
  const slow = await t.world.phone({user: t.user, now: () => NOON - 3 * DAY});
  const {entry} = (await slow.app.reader.entry(id))!;
  const moveTo = (time: number) =>
    slow.app.journal.editEntry(entry, {...entry, time});

  await expect(moveTo(NOON - 31 * DAY)).rejects.toMatchObject({
    problems: [{code: 'time_too_old'}],
  });
  await moveTo(NOON - 30 * DAY);
  await slow.sync();
  expect(await t.world.server.entries()).toMatchObject([
    {time: NOON - 30 * DAY},
  ]);
});
