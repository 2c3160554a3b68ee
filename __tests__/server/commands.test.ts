import {randomUUID} from 'node:crypto';
import {join} from 'node:path';

import {toIso} from '../../models/time';
import {createProgram} from '../../server/cli/program';
import {markAsDemo} from '../../server/database/site';
import {scratchFolders} from './folders';
import {NOW, siteForTests} from './site';

const dataDir = scratchFolders()();
const site = siteForTests(() => ({dataDir, now: Date.now}));
const justNow = () => ({time: toIso(Date.now())});

/** Runs the command in this process, on the folder of the running server. */
async function geyser(...args: string[]): Promise<string> {
  let output = '';
  const env = jest.replaceProperty(process, 'env', {} as NodeJS.ProcessEnv);
  const stdout = jest
    .spyOn(process.stdout, 'write')
    .mockImplementation(text => Boolean((output += text)));
  try {
    await createProgram().parseAsync(['--data', dataDir, ...args], {
      from: 'user',
    });
    return output;
  } finally {
    stdout.mockRestore();
    env.restore();
  }
}

describe('geyser curate', () => {
  test('lists flags with reasons, acts while the server runs, and keeps a record', async () => {
    const a = await site.observer();
    const {id} = await a.log({...justNow(), text: 'Erupted 900 ft'});
    const {body: comment} = await a.comment(id, 'It really did');
    expect(await geyser('curate')).toBe('No flagged entries.\n');
    for (const reason of ['Too tall', 'Wrong geyser', 'Not seen']) {
      await (await site.observer()).flag(id, reason);
    }
    const list = await geyser('curate');
    for (const part of [
      id,
      a.id,
      comment.id,
      '| Erupted 900 ft',
      'Flag by Observer C\n  | Wrong geyser',
    ]) {
      expect(list).toContain(part);
    }

    const {cursor: since} = await a.sync();
    await geyser('curate', 'hide', id, '--note', 'Implausible');
    expect((await a.sync({since})).entries).toMatchObject([
      {id, status: 'hidden'},
    ]);
    expect(await geyser('curate', 'list', 'hidden')).toContain(
      'Erupted 900 ft',
    );
    expect(await geyser('curate', 'comments')).toContain(comment.id);
    await geyser('curate', 'remove-comment', comment.id);
    await geyser('curate', 'restore', id);
    expect(await geyser('curate', 'show', id)).toMatch(
      /\(active\)[^]*Reviewed flag/,
    );
    expect(await geyser('curate', 'log')).toMatch(
      new RegExp(
        `restore ${id}\n.* remove-comment ${comment.id}\n.* hide ${id}\n  \\| Implausible\n$`,
      ),
    );
  });

  test.each(['hide', 'restore', 'remove-comment', 'suspend', 'show'])(
    '%s fails on an unknown id, and records nothing',
    async action => {
      await expect(geyser('curate', action, randomUUID())).rejects.toThrow(
        'There is no',
      );
      expect(await geyser('curate', 'log')).toBe('');
    },
  );
});

describe('geyser inbox', () => {
  test('shows feedback, crashes and usage', async () => {
    const build = {platform: 'android', appVersion: '1.0.0'};
    const time = toIso(NOW);
    const view = {name: 'screen_viewed', screen: 'Activity', time};
    await site.visitor.post('/feedback', {
      text: 'The chart is hard to read',
      deviceInfo: 'Android 15',
    });
    await site.visitor.post('/crashes', {
      ...build,
      crashes: [
        {
          errorName: 'TypeError',
          frames: ['draw index.js:4:2'],
          screen: 'Geysers',
          fatal: true,
          time,
        },
      ],
    });
    await site.visitor.post('/events', {...build, events: [view, view]});

    const inbox = await geyser('inbox');
    expect(inbox).toContain(
      '  | The chart is hard to read\nDevice\n  | Android 15\n',
    );
    expect(inbox).toContain(
      'Crash, 2026-07-15 12:00, android 1.0.0\n  | TypeError on Geysers\n  | draw index.js:4:2\n',
    );
    expect(await geyser('inbox', 'usage')).toMatch(/ 2 {2}Activity\n/);
  });

  test("users' text cannot drive the terminal or pass for the command's own", async () => {
    const text = 'a\u001b[2J\u009b\rb\u202ec\nNo crashes.';
    await site.store.write(db =>
      db
        .insertInto('feedback')
        .values({id: randomUUID(), receivedAt: NOW, text})
        .execute(),
    );
    expect(await geyser('inbox', 'feedback')).toBe(
      'Feedback, 2026-07-15 12:00\n  | a\\u001b[2J\\u009b\\u000db\\u202ec\n  | No crashes.\n\n',
    );
  });

  test('a mistyped folder is an error, not an empty inbox', async () => {
    await expect(
      geyser('inbox', '--data', join(dataDir, 'typo')),
    ).rejects.toThrow('There is no database');
  });
});

describe('geyser serve', () => {
  test('keeps the demo out of a real database, even an empty one', async () => {
    await expect(geyser('serve', '--demo', '--port', '0')).rejects.toThrow(
      'This is a real database',
    );
    expect((await site.visitor.sync()).site.demo).toBe(false);
  });

  test('does not serve a demo database as a real one', async () => {
    await site.store.write(markAsDemo);
    await expect(geyser('serve', '--port', '0')).rejects.toThrow(
      'Serve it with --demo',
    );
  });

  test('says when its port is taken', async () => {
    const {port} = new URL(await site.listen());
    await expect(geyser('serve', '--stand-in', '--port', port)).rejects.toThrow(
      `Port ${port} is in use`,
    );
  });
});
