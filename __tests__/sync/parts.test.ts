import fc from 'fast-check';

import {DAY, FOREVER, MINUTE, toIso} from '../../models/time';
import {spanOfDay, spanOfMonth} from '../../rules/parkTime';
import {Lines} from '../../services/api/lines';
import {fillDisk} from '../support/sqliteFaults';
import {type Answer, NO_SIGNAL} from '../support/transport';
import {NOON, worldForEachTest} from '../support/world';

const t = worldForEachTest();
const MARCH = spanOfMonth('2026-03');
const FIRST_PART = 728;

/** Three parts, each with authors of its own and of those before. Returns what a phone should show. */
async function seedUntil(last: number) {
  const entries = await t.world.server.seedEntries(
    Array.from({length: 2500}, (_, index) => ({
      time: last - index * 3 * MINUTE,
      authorName: `Observer ${index % 2 ? index % 7 : Math.floor(index / 90)}`,
    })),
  );
  return entries
    .reverse()
    .map(entry => ({...entry, serverId: entry.id, syncState: 'synced'}));
}

const changeLines =
  (change: (lines: string[]) => string[], cutBy?: Answer['cutBy']) =>
  async (_request: unknown, forward: () => Promise<Answer>) => {
    const answer = await forward();
    return {...answer, body: change(answer.body.split('\n')).join('\n'), cutBy};
  };

test('lines come out whole and in order, wherever the text is divided', async () => {
  const pieces = fc.array(fc.string({unit: fc.constantFrom('a', '泉', '\n')}));
  await fc.assert(
    fc.asyncProperty(pieces, async texts => {
      const handled: string[] = [];
      const lines = new Lines(async line => void handled.push(line));
      [...texts, '\n'].forEach(lines.add);
      await lines.done();
      expect(handled).toEqual(texts.join('').split('\n').filter(Boolean));
    }),
    {seed: 1},
  );
});

describe('10. a download keeps the parts that arrived', () => {
  test.each([
    ['is cut', changeLines(([a, b, c]) => [a, b, c.slice(0, 500)], NO_SIGNAL)],
    ['ends inside a line', changeLines(([a, b, c]) => [a, b, c.slice(0, -1)])],
    ['has a spoilt line', changeLines(([a, b, , d]) => [a, b, '<p>', d])],
    [
      'names an author that never came',
      changeLines(([a, b, c, d]) => [
        a,
        b,
        c.replace(/"author":\[\d+/, '"author":[99'),
        d,
      ]),
    ],
  ])('when the first one %s', async (_how, spoil) => {
    const all = await seedUntil(NOON);
    const phone = await t.world.phone({synced: false});
    phone.intercept('/sync', spoil);
    await phone.sync();
    expect(phone.app.sync.status.getState()).toMatchObject({
      trouble: 'unreachable',
      lastSyncAt: null,
    });
    expect(await phone.entries()).toEqual(all.slice(-FIRST_PART));
    expect(await phone.app.reader.heldSpans()).toEqual([
      {from: all[2500 - FIRST_PART].time, to: FOREVER},
    ]);

    await phone.restart();
    await phone.sync();
    expect(await phone.entries()).toEqual(all);
  });

  test('when a line is lost, and holds no time beyond it', async () => {
    await t.world.server.seedEntries(
      Array.from({length: 2500}, (_, index) => ({
        time: MARCH.from + index * MINUTE,
      })),
    );
    t.phone.intercept(
      '/entries',
      changeLines(([a, , c]) => [a, c]),
    );
    await t.phone.app.downloads.download(MARCH);
    expect(await t.phone.app.reader.coverage(MARCH)).toBe('partial');
    expect(await t.phone.entries()).toHaveLength(FIRST_PART);
  });

  test('when it ends between two lines, and then asks for the rest', async () => {
    const all = await seedUntil(NOON);
    const phone = await t.world.phone({synced: false});
    phone.intercept(
      '/sync',
      changeLines(lines => lines.slice(0, 2)),
    );
    await phone.sync();
    expect(phone.requests[1].url).toContain(
      `&to=${toIso(all[2500 - FIRST_PART].time)}`,
    );
    expect(await phone.entries()).toEqual(all);
  });

  test('and the days after a cut first download count as not held', async () => {
    const all = await seedUntil(NOON);
    const phone = await t.world.phone({synced: false});
    phone.intercept(
      '/sync',
      changeLines(([a, b]) => [a, b, ''], NO_SIGNAL),
    );
    await phone.sync();
    const {reader} = phone.app;
    expect(await reader.coverage(spanOfDay('2026-07-15'))).toBe('whole');
    t.world.clock.time += 90 * DAY;
    expect(await reader.coverage(spanOfDay('2026-07-16'))).toBe('none');

    await seedUntil(NOON + 20 * DAY);
    await phone.sync();
    expect(await phone.entries()).toEqual(all.slice(-FIRST_PART));
  });

  test('when the disk fills, and says that it is the storage', async () => {
    const all = await seedUntil(NOON);
    const phone = await t.world.phone({synced: false});
    phone.app.sync.status.subscribe(
      ({progress}) => progress?.fraction && fillDisk(phone.device.driver),
    );
    await phone.sync();
    expect(phone.app.sync.status.getState().trouble).toBe('storage');
    expect(await phone.entries()).toEqual(all.slice(-FIRST_PART));
  });

  test('so a month arrives over a signal that never lasts for a page', async () => {
    const all = await seedUntil(MARCH.to - MINUTE);
    for (let attempt = 0; attempt < 4; attempt++) {
      t.phone.intercept(
        '/entries',
        changeLines(([first]) => [first, ''], NO_SIGNAL),
      );
      await t.phone.app.downloads.download(MARCH);
    }
    expect(await t.phone.app.reader.coverage(MARCH)).toBe('whole');
    expect(await t.phone.entries()).toEqual(all);
  });
});

test('12. the first download reports progress with each part', async () => {
  await seedUntil(NOON);
  const phone = await t.world.phone({synced: false});
  const percents = new Set<number>();
  phone.app.sync.status.subscribe(({progress}) => {
    if (progress?.step === 'recent') {
      percents.add(Math.round(progress.fraction * 100));
    }
  });
  await phone.sync();
  expect([...percents]).toEqual([0, 20, 51, 100]);
});

test('12. a page that comes undivided is stored all the same', async () => {
  const all = await seedUntil(NOON);
  const phone = await t.world.phone({synced: false});
  phone.intercept('/sync', (request, forward) => {
    request.url = request.url.replace('&parts=4', '');
    return forward();
  });
  await phone.sync();
  expect(phone.requests).toMatchObject([
    {url: expect.not.stringContaining('parts')},
  ]);
  expect(await phone.entries()).toEqual(all);
});

test('15. an account that is deleted during a download leaves no entry under another name', async () => {
  const others = await seedUntil(MARCH.to - MINUTE);
  await t.world.server.seedEntries(
    [MARCH.from, MARCH.to - 1000].map(time => ({
      time,
      authorId: t.user.id,
      authorName: t.user.fullName,
    })),
  );
  const {account, downloads} = t.phone.app;
  const storingBegun = new Promise(resolve => {
    t.phone.device.driver.before = sql =>
      sql.includes('BEGIN') && resolve(null);
  });
  let deleting!: Promise<void>;
  t.phone.intercept('/entries', async (_request, forward) => {
    const parts = await forward();
    await new Promise(deleted => {
      t.phone.intercept('/account', async (_deletion, forwardDeletion) => {
        const answer = await forwardDeletion();
        deleted(null);
        await storingBegun;
        return answer;
      });
      deleting = account.deleteAccount();
    });
    return parts;
  });
  await downloads.download(MARCH);
  await deleting;
  expect(await t.phone.entries()).toEqual(others);
});
