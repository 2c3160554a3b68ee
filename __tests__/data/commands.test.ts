import {existsSync} from 'node:fs';
import {join} from 'node:path';

import {DAY, HOUR, toIso, wholeSecond} from '../../models/time';
import {scratchFolders} from '../server/folders';
import {spawnGeyser} from '../support/command';
import {createWorld} from '../support/world';
import {scratchFiles} from './helpers';

const newFolder = scratchFolders();
const fileOf = scratchFiles();
const geyser = (dataDir: string, ...args: string[]) =>
  spawnGeyser(['--data', dataDir, ...args]).ended;

test('an operator imports, predicts, exports, backs up and restores beside a running server', async () => {
  const dataDir = newFolder();
  const backup = join(newFolder(), 'site.backup');
  const world = await createWorld({dataDir, now: Date.now});
  const phone = await world.phone({user: await world.user()});
  const now = wholeSecond(Date.now());
  const file = fileOf(
    `geyser,time,duration\nDaisy,${toIso(now - HOUR)},3m43s\nDasy,${toIso(now - HOUR)},\n`,
  );

  const [imported, predicted] = await Promise.all([
    geyser(dataDir, 'import', 'eruptions', file, '--credit', 'Example Archive'),
    geyser(
      dataDir,
      'predict',
      'old faithful',
      toIso(now + HOUR),
      '--window',
      '10',
    ),
  ]);
  expect(imported).toEqual({
    code: 0,
    stdout: 'eruptions: 1 added, 0 already present, 1 skipped\n',
    stderr: expect.stringMatching(/^Skipped line 3: .*"Dasy"/),
  });
  expect(predicted).toMatchObject({
    code: 0,
    stdout: expect.stringMatching(/^Old Faithful: .* park time/),
  });

  const [exported, backedUp] = await Promise.all([
    geyser(dataDir, 'export', 'eruptions'),
    geyser(dataDir, 'backup', backup),
  ]);
  expect(exported.stdout).toMatch(
    /^id,geyser,time,type,durationSec,.*\n.*,Daisy,.*Z,major,223,/,
  );
  expect(exported.stderr).toContain('Example Archive');
  expect(backedUp.code).toBe(0);

  const lost = await phone.log();
  await phone.sync();
  expect(await geyser(dataDir, 'restore', backup, '--force')).toMatchObject({
    code: 0,
    stdout: expect.stringContaining(join(dataDir, 'before-restore-')),
  });
  await phone.sync();
  expect(await phone.app.queue.lostEntries()).toMatchObject([{id: lost}]);
  expect(await phone.entries()).toMatchObject([
    {geyserId: 'daisy', durationSec: 223},
  ]);
  expect(
    await phone.app.reader.parkPredictions({from: now, to: now + DAY}),
  ).toMatchObject([{centre: now + HOUR}]);
  await world.close();
});

test('a dry run and a refused restore do not even create the data folder', async () => {
  const dataDir = join(newFolder(), 'new');
  const file = fileOf('geyser,time\nDasy,1686686700\n');
  const [dryRun, restore] = await Promise.all([
    geyser(dataDir, 'import', 'eruptions', file, '--dry-run'),
    geyser(dataDir, 'restore', file),
  ]);
  expect(dryRun).toMatchObject({
    code: 1,
    stdout: expect.stringContaining('1 skipped (dry run'),
    stderr: expect.stringContaining('No row'),
  });
  expect(restore).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('not a backup'),
  });
  expect(existsSync(dataDir)).toBe(false);
});
