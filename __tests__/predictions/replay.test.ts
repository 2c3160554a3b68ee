import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {scratchFolders} from '../server/folders';
import {spawnGeyser} from '../support/command';
import {recordPath, testOnRecords} from '../support/records';

const newFolder = scratchFolders();

async function replay(file: string) {
  const {code, stdout} = await spawnGeyser(['replay', file]).ended;
  expect(code).toBe(0);
  return stdout;
}

test('a replay never looks ahead, whatever the order of the file', async () => {
  const folder = newFolder();
  const rows = Array.from(
    {length: 40},
    (_, index) => `Grand,${1_700_000_000 + index * 5400 + (index % 3) * 300}`,
  );
  const [early, whole] = await Promise.all(
    [rows.slice(0, 20), [...rows].reverse()].map(async (lines, index) => {
      const file = join(folder, `${index}.csv`);
      writeFileSync(file, ['geyser,time', ...lines].join('\n'));
      return (await replay(file))
        .trimEnd()
        .split('\n')
        .map(line => JSON.parse(line));
    }),
  );

  expect(whole).toHaveLength(40);
  expect(whole.slice(0, 20)).toEqual(early);
  expect(whole[0]).toEqual({
    geyser: 'Grand',
    after: '2023-11-14T22:13:20.000Z',
    standard: null,
    adjusted: null,
  });
  expect(whole[3].standard).toEqual({
    windowStart: '2023-11-15T04:13:20.000Z',
    centre: '2023-11-15T04:18:20.000Z',
    windowEnd: '2023-11-15T04:23:20.000Z',
    basisCount: 3,
  });
});

for (const [name, geyser, mostError, mostWidth] of [
  ['old-faithful-1992-1993', 'Old Faithful', 5.2, 23],
  ['old-faithful-crowd-2023-06', 'Old Faithful', 8.2, 45],
  ['daisy-2009-2019', 'Daisy', 7.7, 35],
  ['beehive-2011-2019', 'Beehive', 157, 640],
] as const) {
  testOnRecords(
    `the adjusted estimate meets its targets on ${name}`,
    async () => {
      const file = recordPath(`eruptions/${name}.tsv`);
      const scorer = recordPath('../tools/score-forecasts.mjs');
      const input = await replay(file);
      const {adjusted} = JSON.parse(
        execFileSync(process.execPath, [scorer, file, geyser], {
          input,
          encoding: 'utf8',
        }),
      );
      expect(adjusted.meanErrorMin).toBeLessThanOrEqual(mostError);
      expect(adjusted.meanWidthMin).toBeLessThanOrEqual(mostWidth);
      expect(adjusted.answered).toBeGreaterThanOrEqual(0.98);
      expect(adjusted.inWindow).toBeGreaterThanOrEqual(0.87);
      expect(adjusted.inWindow).toBeLessThanOrEqual(0.93);
    },
    120_000,
  );
}
