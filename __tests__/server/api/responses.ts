import {randomUUID} from 'node:crypto';

import {DAY, toIso} from '../../../models/time';
import {insertComments} from '../../../server/database/entries';
import {NOW, refused, type Site} from '../site';

export function responseTests(site: Site) {
  test('a comment is stored once, and never dated in the future', async () => {
    const [a, b] = [await site.observer(), await site.observer()];
    const path = `/entries/${(await a.log()).id}/comments`;
    const comment = {
      id: randomUUID(),
      text: ' Seen too ',
      time: toIso(NOW + DAY),
    };
    expect((await b.post(path, comment)).status).toBe(201);
    expect((await b.post(path, comment)).status).toBe(200);
    expect(await a.post(path, comment)).toMatchObject(refused(409, 'id_taken'));
    expect(await b.post(path, {id: randomUUID(), text: ' '})).toMatchObject(
      refused(422, 'comment_empty', 'text'),
    );
    expect((await site.visitor.range()).comments).toMatchObject([
      {text: 'Seen too', authorName: 'Observer B', time: toIso(NOW)},
    ]);
  });

  test('an entry takes 500 comments', async () => {
    const a = await site.observer();
    const {id: entryId} = await a.log();
    await site.store.commit(commit =>
      insertComments(
        commit,
        Array.from({length: 499}, () => ({
          id: randomUUID(),
          entryId,
          authorId: a.id,
          authorName: 'Observer A',
          text: 'Again',
          time: NOW,
        })),
      ),
    );
    expect((await a.comment(entryId, 'Last')).status).toBe(201);
    expect(await a.comment(entryId, 'Over')).toMatchObject(
      refused(422, 'too_many_comments'),
    );
  });

  test("one reaction each, and none on one's own entry", async () => {
    const [a, b] = [await site.observer(), await site.observer()];
    const {id} = await a.log();
    expect(await a.flag(id)).toMatchObject(refused(422, 'own_entry'));
    expect(await b.flag(id, ' ')).toMatchObject(
      refused(422, 'flag_needs_reason', 'reason'),
    );
    const both = await Promise.all([b.confirm(id), b.confirm(id)]);
    expect(both.map(({status}) => status).sort()).toEqual([200, 201]);
    expect(await b.flag(id)).toMatchObject(refused(422, 'already_reacted'));
    expect(await site.entries()).toMatchObject([
      {confirmCount: 1, flagCount: 0},
    ]);
  });

  test('the third flag marks an entry', async () => {
    const {id} = await (await site.observer()).log();
    for (const status of ['active', 'active', 'flagged']) {
      await (await site.observer()).flag(id);
      expect(await site.entries()).toMatchObject([{status}]);
    }
  });

  test('history that its source doubted stays flagged after a confirmation', async () => {
    const [{id}] = await site.seedEntries([{status: 'flagged'}]);
    await (await site.observer()).confirm(id);
    expect(await site.entries()).toMatchObject([
      {status: 'flagged', confirmCount: 1},
    ]);
  });

  test('public answers hold no email address, flagger or reason', async () => {
    const [author, flagger] = [await site.observer(), await site.observer()];
    const {cursor: since} = await author.sync();
    const entry = await author.log();
    await flagger.flag(entry.id, 'A private reason');

    const answers = [
      (await author.get('/account/entries')).body,
      (
        await author.post('/batch', {
          writes: [{key: 'k', write: {op: 'create', body: entry}}],
        })
      ).body,
    ];
    for (const reader of [site.visitor, author]) {
      for (const format of ['plain', 'packed']) {
        answers.push(
          await reader.sync({since, format}),
          await reader.range({format}),
        );
      }
    }
    for (const answer of answers) {
      expect(JSON.stringify(answer)).toMatch(/"flagCount":\[?1/);
      expect(JSON.stringify(answer)).not.toMatch(
        new RegExp(`@|private|Observer B|${flagger.id}`),
      );
    }
    const own = [
      {
        entryId: entry.id,
        userId: flagger.id,
        kind: 'flag',
        reason: 'A private reason',
      },
    ];
    expect((await flagger.range()).reactions).toEqual(own);
    expect((await flagger.get('/account/reactions')).body.reactions).toEqual(
      own,
    );
  });
}
