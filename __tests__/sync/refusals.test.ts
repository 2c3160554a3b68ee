import {HOUR, MINUTE} from '../../models/time';
import {loseAnswer} from '../support/transport';
import {NOON, type Phone, worldForEachTest} from '../support/world';

const t = worldForEachTest();
const firstQueued = async (phone: Phone) => (await phone.app.queue.list())[0];

/** One entry, on two phones of its author. */
async function sharedEntry() {
  const id = await t.phone.log({text: 'original'});
  await t.phone.sync();
  return {id, other: await t.world.phone({user: t.user})};
}

describe('7. a refused write keeps the draft', () => {
  test('422 gives the reason, and the entry uploads once it is mended', async () => {
    const fast = await t.world.phone({
      user: t.user,
      now: () => t.world.now() + HOUR,
    });
    expect(fast.app.sync.status.getState().clockSkew).toBe(HOUR);
    const id = await fast.log({text: 'from the future'});
    await fast.app.journal.comment(fast.device.newId(), id, 'follows');
    await fast.sync();
    const [entry] = await fast.entries();
    expect(entry.syncState).toBe('failed');
    const item = await firstQueued(fast);
    expect(item.error).toMatchObject({code: 'time_in_future', field: 'time'});

    await fast.app.queue.reviseEntry(item.seq, {...entry, time: NOON});
    await fast.sync();
    expect(await fast.app.reader.entry(id)).toMatchObject({
      entry: {time: NOON, text: 'from the future', syncState: 'synced'},
      comments: [{text: 'follows', syncState: 'synced'}],
    });
  });

  test('retrying is a new attempt, not a repeat of the refusal', async () => {
    await t.phone.log();
    t.world.server.standIn.set({refuse: 422});
    await t.phone.sync();
    t.world.server.standIn.reset();
    await t.phone.app.queue.retry((await firstQueued(t.phone)).seq);
    await t.phone.sync();
    expect(await t.world.server.entries()).toHaveLength(1);
  });

  test('discarding a refused entry takes its comments along, but a sent write cannot be discarded', async () => {
    const id = await t.phone.log({geyserId: 'no-such-geyser'});
    await t.phone.app.journal.comment(t.phone.device.newId(), id, 'waits');
    await t.phone.sync();
    await t.phone.app.queue.discard((await firstQueued(t.phone)).seq);
    expect(await t.phone.app.queue.list()).toEqual([]);

    await t.phone.log();
    t.phone.intercept('/batch', loseAnswer);
    await t.phone.sync();
    await expect(
      t.phone.app.queue.discard((await firstQueued(t.phone)).seq),
    ).rejects.toMatchObject({
      problems: [{code: 'already_sent'}],
    });
  });

  test("409 shows the server's copy and keeps the whole draft, which can then replace it", async () => {
    const {id, other} = await sharedEntry();
    await other.edit(id, {text: 'theirs'});
    await other.sync();
    const draft = {text: 'mine', durationSec: 200, time: NOON - MINUTE};
    await t.phone.edit(id, draft);
    await t.phone.sync();

    expect(await t.phone.entries()).toMatchObject([
      {text: 'theirs', syncState: 'synced'},
    ]);
    const item = await firstQueued(t.phone);
    expect(item).toMatchObject({
      error: {code: 'entry_changed'},
      write: {body: draft},
      serverCopy: {text: 'theirs'},
    });

    await t.phone.app.queue.retry(item.seq);
    await t.phone.sync();
    expect(await t.world.server.entries()).toMatchObject([{...draft, rev: 3}]);
  });

  test('an edit made during a clashing upload does not slip past the clash', async () => {
    const {id, other} = await sharedEntry();
    await other.edit(id, {text: 'theirs'});
    await other.sync();
    await t.phone.edit(id, {text: 'mine'});
    t.phone.intercept('/batch', async (_request, forward) => {
      await t.phone.edit(id, {text: 'mine, improved'});
      return forward();
    });
    await t.phone.sync();
    expect(await t.world.server.entries()).toMatchObject([{text: 'theirs'}]);
    expect(await t.phone.app.queue.list()).toMatchObject([
      {error: {code: 'entry_changed'}, write: {body: {text: 'mine, improved'}}},
    ]);
  });

  test('an entry that changed while its form was open is a clash too', async () => {
    const {id, other} = await sharedEntry();
    const [seen] = await t.phone.entries();
    await other.edit(id, {text: 'theirs'});
    await other.sync();
    await t.phone.sync();
    await t.phone.app.journal.editEntry(seen, {...seen, text: 'mine'});
    await t.phone.sync();
    expect(await t.world.server.entries()).toMatchObject([{text: 'theirs'}]);
    expect(await firstQueued(t.phone)).toMatchObject({
      error: {code: 'entry_changed'},
      write: {body: {text: 'mine'}},
    });
  });

  test('a confirmation is no clash', async () => {
    const {id} = await sharedEntry();
    const onlooker = await t.world.phone({user: await t.world.user()});
    await onlooker.app.journal.react(id, {kind: 'confirm', reason: null});
    await onlooker.sync();
    await t.phone.edit(id, {text: 'edited'});
    await t.phone.sync();
    expect(await t.phone.entries()).toMatchObject([
      {text: 'edited', confirmCount: 1, syncState: 'synced'},
    ]);
  });

  test('an edit of an entry deleted elsewhere keeps its text and holds up no new entry', async () => {
    const {id, other} = await sharedEntry();
    await other.app.journal.deleteEntry(id);
    await other.sync();
    await t.phone.edit(id, {text: 'edited'});
    await t.phone.log({text: 'new 1', time: NOON + MINUTE});
    await t.phone.log({text: 'new 2', time: NOON + 2 * MINUTE});
    await t.phone.sync();

    expect(await t.phone.entries()).toMatchObject([
      {text: 'new 1'},
      {text: 'new 2'},
    ]);
    const item = await firstQueued(t.phone);
    expect(item).toMatchObject({
      error: {code: 'entry_deleted'},
      write: {body: {text: 'edited'}},
      serverCopy: null,
    });

    await t.phone.app.queue.retry(item.seq);
    await t.phone.sync();
    const [again] = await t.world.server.entries();
    expect(again.text).toBe('edited');
    expect(again.id).not.toBe(id);
  });
});

describe('the phone refuses what the server would', () => {
  test('reactions: one each, none on your own entry, and a flag needs a reason', async () => {
    const {id} = await sharedEntry();
    const confirm = {kind: 'confirm', reason: null} as const;
    const refusedWith = (code: string) => ({problems: [{code}]});
    await expect(t.phone.app.journal.react(id, confirm)).rejects.toMatchObject(
      refusedWith('own_entry'),
    );

    const {journal, reader} = (
      await t.world.phone({user: await t.world.user()})
    ).app;
    await expect(
      journal.react(id, {kind: 'flag', reason: ' '}),
    ).rejects.toMatchObject(refusedWith('flag_needs_reason'));
    await expect(journal.deleteEntry(id)).rejects.toMatchObject(
      refusedWith('not_author'),
    );
    await journal.react(id, confirm);
    await expect(journal.react(id, confirm)).rejects.toMatchObject(
      refusedWith('already_reacted'),
    );
    expect(await reader.entry(id)).toMatchObject({
      entry: {confirmCount: 1},
      ownReaction: {kind: 'confirm', syncState: 'pending'},
    });

    const visitor = await t.world.phone();
    await expect(visitor.app.journal.react(id, confirm)).rejects.toMatchObject(
      refusedWith('sign_in_needed'),
    );
  });

  test("the duplicate warning is for the user's own entry of that geyser within 2 minutes", async () => {
    const id = await t.phone.log();
    await t.world.server.seedEntries([{geyserId: 'grand'}]);
    await t.phone.sync();
    const {entry} = (await t.phone.app.reader.entry(id))!;
    const find = (fields: object, ownId = '') =>
      t.phone.app.journal.findDuplicate({...entry, ...fields}, ownId);

    expect(await find({time: NOON + 2 * MINUTE})).toMatchObject({id});
    expect(await find({time: NOON - 2 * MINUTE})).toMatchObject({id});
    expect(await find({time: NOON + 2 * MINUTE + 1000})).toBeNull();
    expect(await find({geyserId: 'grand'})).toBeNull();
    expect(await find({}, id)).toBeNull();
  });
});
