import {randomUUID} from 'node:crypto';

import {DAY, MINUTE, SECOND, toIso} from '../../../models/time';
import {eruption, NOW, refused, type Site} from '../site';

const VIDEO = 'https://youtu.be/abcdefghijk';

export function entryTests(site: Site) {
  test('stores a tidied entry as its author, whatever else the body claims', async () => {
    const a = await site.observer();
    const text =
      ' 🌋 "quoted" \\ \'; drop table entries; --\n\t<b>second line</b> ';
    const entry = await a.log({
      text,
      attachments: [VIDEO],
      durationSec: 125,
      authorName: 'Forged',
      status: 'hidden',
      confirmCount: 9,
      createdAt: toIso(NOW + DAY),
    });
    expect(entry).toEqual({
      id: entry.id,
      serverId: entry.id,
      geyserId: 'old-faithful',
      kind: 'eruption',
      type: 'major',
      time: toIso(NOW),
      uncertaintyMin: 0,
      durationSec: 125,
      text: text.trim(),
      attachments: [VIDEO],
      authorId: a.id,
      authorName: 'Observer A',
      status: 'active',
      confirmCount: 0,
      flagCount: 0,
      rev: 1,
      createdAt: toIso(NOW),
      updatedAt: toIso(NOW),
    });
    expect(await site.visitor.range()).toMatchObject({
      entries: [entry],
      attachments: [{entryId: entry.id, url: VIDEO, provider: 'video'}],
    });
  });

  test('a visitor hears of sign-in before anything else', async () => {
    expect(await site.visitor.post('/entries', {})).toMatchObject(
      refused(401, 'sign_in_needed'),
    );
  });

  test.each([
    [{time: toIso(NOW + 5 * MINUTE + SECOND)}, 'time_in_future', 'time'],
    [{time: toIso(NOW - 30 * DAY - SECOND)}, 'time_too_old', 'time'],
    [
      {time: toIso(NOW - 181 * DAY), createdAt: toIso(NOW - 181 * DAY)},
      'made_too_long_ago',
      'createdAt',
    ],
    [{time: 'noon'}, 'malformed', 'time'],
    [{durationSec: 36001}, 'duration_range', 'durationSec'],
    [{uncertaintyMin: 0.5}, 'uncertainty_range', 'uncertaintyMin'],
    [{kind: 'note'}, 'note_needs_text', 'text'],
    [{text: 'a\0b'}, 'text_has_control', 'text'],
    [{geyserId: 'no-such-geyser'}, 'geyser_unknown', 'geyserId'],
    [{attachments: ['http://youtu.be/a']}, 'link_not_https', 'attachments.0'],
    [
      {attachments: [VIDEO, 'https://youtube.com.example.com/a']},
      'link_host',
      'attachments.1',
    ],
  ])('refuses %j', async (fields, code, field) => {
    const a = await site.observer();
    expect(await a.post('/entries', eruption(fields))).toMatchObject(
      refused(422, code, field),
    );
    expect(await site.entries()).toEqual([]);
  });

  test('accepts an entry that waited months for signal, and an edit that leaves its time', async () => {
    const a = await site.observer();
    const then = toIso(NOW - 100 * DAY);
    const entry = await a.log({time: then, createdAt: then});
    const edit = (fields: object) =>
      a.put(`/entries/${entry.id}`, {...entry, baseRev: 1, ...fields});
    expect(await edit({time: toIso(NOW - 131 * DAY)})).toMatchObject(
      refused(422, 'time_too_old'),
    );
    expect((await edit({text: 'Tall'})).body).toMatchObject({
      text: 'Tall',
      rev: 2,
    });
  });

  test('the same entry again is a success, and another with its id a clash', async () => {
    const [a, b] = [await site.observer(), await site.observer()];
    const entry = await a.log();
    expect(
      await a.post('/entries', {...entry, id: entry.id.toUpperCase()}),
    ).toMatchObject({status: 200, body: entry});
    expect(await a.post('/entries', {...entry, text: 'Other'})).toMatchObject(
      refused(409, 'id_taken'),
    );
    expect(await b.post('/entries', entry)).toMatchObject(
      refused(409, 'id_taken'),
    );
    expect(await site.entries()).toHaveLength(1);
  });

  test('of edits from one revision exactly one wins, and reactions do not count as edits', async () => {
    const [a, b] = [await site.observer(), await site.observer()];
    const entry = await a.log();
    await b.confirm(entry.id);
    await b.comment(entry.id, 'Seen');
    const answers = await Promise.all(
      ['One', 'Two', 'Three'].map(text =>
        a.put(`/entries/${entry.id}`, {...entry, text, baseRev: 1}),
      ),
    );
    const [won, ...lost] = answers.sort((x, y) => x.status - y.status);
    expect(lost).toMatchObject([
      refused(409, 'entry_changed'),
      refused(409, 'entry_changed'),
    ]);
    expect(await site.entries()).toMatchObject([
      {text: won.body.text, rev: 2, confirmCount: 1},
    ]);
  });

  test('only the author edits or deletes', async () => {
    const [a, b] = [await site.observer(), await site.observer()];
    const [imported] = await site.seedEntries([{}]);
    for (const {id} of [await a.log(), imported]) {
      expect(
        await b.put(`/entries/${id}`, eruption({baseRev: 1})),
      ).toMatchObject(refused(403, 'not_author'));
      expect(await b.delete(`/entries/${id}`)).toMatchObject(
        refused(403, 'not_author'),
      );
    }
    expect(await b.delete(`/entries/${randomUUID()}`)).toMatchObject(
      refused(404, 'entry_missing'),
    );
  });

  test('nothing brings a deleted entry back', async () => {
    const [a, b] = [await site.observer(), await site.observer()];
    const entry = await a.log();
    const path = `/entries/${entry.id}`;
    expect([
      (await a.delete(path)).status,
      (await a.delete(path)).status,
    ]).toEqual([200, 200]);
    expect([
      await a.post('/entries', entry),
      await a.put(path, {...entry, baseRev: 1}),
      await b.comment(entry.id, 'Late'),
      await b.confirm(entry.id),
    ]).toMatchObject(Array(4).fill(refused(409, 'entry_deleted')));
    expect(await site.entries()).toEqual([]);
  });
}
