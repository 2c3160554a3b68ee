import {randomUUID} from 'node:crypto';

import {MINUTE} from '../../../models/time';
import {TABLE_NAMES} from '../../../server/database/tables';
import {eruption, idsOf, NOW, refused, type Site} from '../site';

export function accountTests(site: Site) {
  test.each(['', '/entries', '/reactions'])(
    '/account%s needs a live token',
    async path => {
      expect(
        await site.request('GET', `/account${path}`, {token: 'dead'}),
      ).toMatchObject(refused(401, 'sign_in_needed'));
    },
  );

  test("pages the user's own entries, newest first, through equal times", async () => {
    const a = await site.observer();
    await (await site.observer()).log();
    const own = await site.seedEntries(
      Array.from({length: 130}, (_, index) => ({
        authorId: a.id,
        time: NOW - Math.floor(index / 60) * MINUTE,
      })),
    );
    const first = (await a.get('/account/entries')).body;
    const second = (await a.get('/account/entries', {after: first.next})).body;
    const listed = [...first.entries, ...second.entries];
    const times = listed.map(({time}) => time);

    expect(second.next).toBeNull();
    expect(idsOf(listed).sort()).toEqual(idsOf(own).sort());
    expect(times).toEqual([...times].sort().reverse());
  });

  test('tells lost entries from stored and deleted ones', async () => {
    const a = await site.observer();
    const [kept, deleted, lost] = [
      (await a.log()).id,
      (await a.log()).id,
      randomUUID(),
    ];
    await a.delete(`/entries/${deleted}`);
    expect(
      (await a.post('/account/entries/missing', {ids: [kept, deleted, lost]}))
        .body,
    ).toEqual({ids: [lost]});
    expect((await a.post('/account/entries/missing', {ids: []})).body).toEqual({
      ids: [],
    });
  });

  test('deletion erases all that it wrote, recounts, and reaches phones', async () => {
    const a = await site.observer({fullName: 'Observer Leaving'});
    const [b, c, d] = [
      await site.observer(),
      await site.observer(),
      await site.observer(),
    ];
    const own = eruption({text: 'leaving text'});
    await a.post('/entries', own, 'key');
    await b.comment(own.id, 'On the entry that goes');
    await b.confirm(own.id);
    const others = await b.log();
    await a.comment(others.id, 'leaving comment');
    await Promise.all([
      a.flag(others.id, 'leaving reason'),
      c.flag(others.id),
      d.flag(others.id),
    ]);
    await site.visitor.post('/auth/forgot', {email: a.email});
    const {cursor} = await b.sync();

    expect((await a.delete('/account')).body).toEqual({ok: true});

    const page = await b.sync({since: cursor});
    expect(page.entries).toMatchObject([
      {id: others.id, flagCount: 2, status: 'active'},
    ]);
    expect(page.comments).toEqual([]);
    expect(page.deleted).toEqual(
      expect.arrayContaining([
        {kind: 'entry', id: own.id},
        {kind: 'author', id: a.id},
      ]),
    );
    expect((await a.get('/account')).status).toBe(401);
    expect((await a.post('/batch', {writes: []})).status).toBe(401);
    expect((await b.get('/account/reactions')).body.reactions).toEqual([]);
    for (const table of TABLE_NAMES.filter(name => name !== 'tombstones')) {
      const rows = await site.store.db.selectFrom(table).selectAll().execute();
      expect(JSON.stringify(rows)).not.toMatch(
        new RegExp(`leaving|${a.email}|${a.id}`, 'i'),
      );
    }
  });
}
