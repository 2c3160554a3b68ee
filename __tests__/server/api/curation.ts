import {curate} from '../../../server/curation/actions';
import {entriesToReview, readReview} from '../../../server/curation/review';
import {refused, type Site} from '../site';

export function curationTests(site: Site) {
  async function flagThrice(id: string) {
    for (const reason of ['One', 'Two', 'Three']) {
      await (await site.observer()).flag(id, reason);
      site.clock.time++;
    }
  }

  test('a hidden entry keeps its place and loses its content, until it is restored', async () => {
    const [a, b] = [await site.observer(), await site.observer()];
    const entry = await a.log({
      text: 'Rude',
      attachments: ['https://youtu.be/rude'],
    });
    await b.comment(entry.id, 'Rude reply');
    const {cursor: since} = await a.sync();
    await curate(site.store, 'hide', entry.id);

    const answers = [
      await a.sync({since}),
      await site.visitor.range(),
      (await a.get('/account/entries')).body,
    ];
    for (const answer of answers) {
      expect(answer.entries).toMatchObject([
        {id: entry.id, time: entry.time, status: 'hidden', rev: 1},
      ]);
      expect(JSON.stringify(answer)).not.toMatch(/rude/i);
    }
    expect(JSON.stringify(await a.range({format: 'packed'}))).not.toMatch(
      /rude/i,
    );
    expect([
      await a.put(`/entries/${entry.id}`, {...entry, baseRev: 1}),
      await b.comment(entry.id, 'More'),
      await b.confirm(entry.id),
    ]).toMatchObject(Array(3).fill(refused(422, 'entry_hidden')));

    await curate(site.store, 'restore', entry.id);
    expect(await a.sync({since: answers[0].cursor})).toMatchObject({
      entries: [{status: 'active', text: 'Rude'}],
      comments: [{text: 'Rude reply'}],
    });
  });

  test('after a review, it takes three new flags to mark an entry again', async () => {
    const {db} = site.store;
    const {id} = await (await site.observer()).log();
    const [doubted] = await site.seedEntries([{status: 'flagged'}]);
    await flagThrice(id);
    expect(await entriesToReview(db, 'flagged', 9)).toEqual([id]);
    expect(await entriesToReview(db, 'questionable', 9)).toEqual([doubted.id]);
    expect((await readReview(db, id)).flags.map(flag => flag.reason)).toEqual([
      'One',
      'Two',
      'Three',
    ]);

    await curate(site.store, 'restore', id);
    await (await site.observer()).comment(id, 'Looks right');
    expect(await entriesToReview(db, 'flagged', 9)).toEqual([]);
    await flagThrice(id);
    expect(await entriesToReview(db, 'flagged', 9)).toEqual([id]);
  });

  test('a removed comment leaves phones with its entry', async () => {
    const a = await site.observer();
    const {id} = await a.log();
    await a.comment(id, 'Fine');
    const {body: spam} = await a.comment(id, 'Spam');
    const {cursor: since} = await a.sync();
    await curate(site.store, 'remove-comment', spam.id);
    expect(await a.sync({since})).toMatchObject({
      entries: [{id}],
      comments: [{text: 'Fine'}],
    });
  });

  test('a suspended account is signed out and kept out, through a reset too', async () => {
    const form = {email: 'observer@example.com', password: 'steam and spray'};
    const a = await site.observer(form);
    await curate(site.store, 'suspend', 'Observer@example.com', 'Spam');
    expect((await a.get('/account')).status).toBe(401);
    await site.visitor.post('/auth/forgot', form);
    for (const route of ['signin', 'reset']) {
      expect(
        await site.visitor.post(`/auth/${route}`, {
          ...form,
          code: site.mailedCode(form.email),
        }),
      ).toMatchObject(refused(403, 'account_suspended'));
    }
    await curate(site.store, 'unsuspend', a.id);
    expect((await site.visitor.post('/auth/signin', form)).status).toBe(200);
    expect(
      await site.store.db
        .selectFrom('curation')
        .selectAll()
        .orderBy('stamp')
        .execute(),
    ).toMatchObject([
      {action: 'suspend', target: a.id, note: 'Spam'},
      {action: 'unsuspend', target: a.id, note: null},
    ]);
  });
}
