import {randomUUID} from 'node:crypto';

import {sql} from 'kysely';

import {packedBatchAnswerSchema} from '../../../models/writes';
import {eruption, idsOf, refused, type Site} from '../site';

const keyed = (...writes: unknown[]) => ({
  writes: writes.map(write => ({key: randomUUID(), write})),
});
const create = (body = eruption()) => ({op: 'create', body});
const FEEDBACK = {op: 'feedback', body: {text: 'Thanks'}};
const statusesOf = ({body}: {body: {outcomes: {status: number}[]}}) =>
  body.outcomes.map(({status}) => status);

export function batchTests(site: Site) {
  const feedback = () =>
    site.store.db.selectFrom('feedback').selectAll().execute();

  test('runs in order, fails writes alone, and answers with the present rows', async () => {
    const a = await site.observer();
    const [kept, gone] = [eruption(), eruption()];
    const batch = keyed(
      create(kept),
      create(eruption({durationSec: 0})),
      create(eruption({time: 7})),
      {
        op: 'edit',
        entryId: kept.id,
        body: {...kept, text: 'Edited', baseRev: 1},
      },
      {op: 'comment', entryId: kept.id, body: {id: randomUUID(), text: 'Mine'}},
      create(gone),
      {op: 'delete', entryId: gone.id},
      FEEDBACK,
    );
    const first = await a.post('/batch', batch);
    expect(statusesOf(first)).toEqual([201, 422, 422, 200, 201, 201, 200, 200]);
    expect(first.body.outcomes[2].error).toMatchObject({
      code: 'malformed',
      field: 'time',
    });

    const again = await a.post('/batch', batch);
    expect(again.body.outcomes).toEqual(first.body.outcomes);
    expect(again.body).toMatchObject({
      entries: [{id: kept.id, text: 'Edited', rev: 2}],
      comments: [{text: 'Mine'}],
      deleted: [{kind: 'entry', id: gone.id}],
    });
    expect(await feedback()).toHaveLength(1);
  });

  test('takes 500 writes in one commit, and refuses 501', async () => {
    const a = await site.observer();
    const {writes} = keyed(...Array.from({length: 501}, () => create()));
    expect(await a.post('/batch', {writes})).toMatchObject(
      refused(422, 'malformed', 'writes'),
    );
    const {body} = await a.post('/batch?format=packed', {
      writes: writes.slice(1),
    });
    const {entries, asOf} = packedBatchAnswerSchema.parse(body);
    expect(entries.timeStep).toHaveLength(500);
    expect(
      await site.store.db
        .selectFrom('entries')
        .select('stamp')
        .distinct()
        .execute(),
    ).toEqual([{stamp: asOf}]);
  });

  test('a key gets its first outcome on either route, even from requests that race', async () => {
    const a = await site.observer();
    const entry = await a.log();
    const body = {...entry, text: 'Edited', baseRev: 1};
    const put = () => a.put(`/entries/${entry.id}`, body, 'edit');
    const [first, second] = await Promise.all([put(), put()]);
    expect([first.status, second.status, second.body]).toEqual([
      200,
      200,
      first.body,
    ]);
    expect(
      statusesOf(
        await a.post('/batch', {
          writes: [{key: 'edit', write: {op: 'edit', entryId: entry.id, body}}],
        }),
      ),
    ).toEqual([200]);
    expect(await site.entries()).toMatchObject([{rev: 2}]);
  });

  test('a refusal is repeated too, though the write would now pass', async () => {
    const a = await site.observer();
    const entry = eruption();
    const comment = {id: randomUUID(), text: 'Early'};
    const send = () => a.post(`/entries/${entry.id}/comments`, comment, 'key');
    expect((await send()).status).toBe(404);
    await a.post('/entries', entry);
    expect((await send()).status).toBe(404);
  });

  test('keys belong to a user, and to one write', async () => {
    const [a, b] = [await site.observer(), await site.observer()];
    await a.post('/entries', eruption(), 'key');
    expect((await b.post('/entries', eruption(), 'key')).body.authorId).toBe(
      b.id,
    );
    expect(await a.post('/entries', eruption(), 'key')).toMatchObject(
      refused(422, 'key_reused'),
    );
  });

  test('without a token only feedback passes, and after sign-in it is not doubled', async () => {
    const batch = keyed(create(), FEEDBACK);
    expect(
      await site.request('POST', '/batch', {body: batch, token: 'dead'}),
    ).toMatchObject(refused(401, 'sign_in_needed'));
    expect(statusesOf(await site.visitor.post('/batch', batch))).toEqual([
      401, 200,
    ]);
    expect(
      statusesOf(await (await site.observer()).post('/batch', batch)),
    ).toEqual([201, 200]);
    expect(await feedback()).toHaveLength(1);
  });

  test('a fault undoes its own write only, which can then be retried', async () => {
    const a = await site.observer();
    const entries = [eruption(), eruption(), eruption()];
    const batch = {
      writes: entries.map((body, place) => ({
        key: `${place}`,
        write: create(body),
      })),
    };
    // The second write's entry goes in, and then its receipt breaks this index.
    await a.post('/entries', eruption(), 'taken');
    const run = (text: string) =>
      site.store.write(db => sql.raw(text).execute(db));
    await run(
      `create unique index fault on receipts (owner) where key in ('1', 'taken')`,
    );
    const first = await a.post('/batch', batch);
    await run('drop index fault');

    expect(statusesOf(first)).toEqual([201, 500, 201]);
    expect(idsOf(first.body.entries).sort()).toEqual(
      [entries[0].id, entries[2].id].sort(),
    );
    expect(site.logged.splice(0)).toEqual([
      expect.stringContaining('A write failed'),
    ]);
    expect(statusesOf(await a.post('/batch', batch))).toEqual([201, 201, 201]);
  });
}
