import {execFileSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, symlinkSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {packages} from '../package-lock.json';
import {bin} from '../package.json';
import {pack, serveDemo} from '../scripts/packed';
import {ROOT} from '../scripts/run';
import {expect, test} from './support';

/** What an install of the package brings. Nested packages come along with their parents. */
const production = Object.entries(packages)
  .filter(
    ([place, about]) =>
      place.split('node_modules/').length === 2 && !('dev' in about),
  )
  .map(([place]) => place);

test('the packed server does not depend on React Native', () => {
  expect(production).toContain('node_modules/fastify');
  expect(production.filter(place => /react|\/@?expo/.test(place))).toEqual([]);
});

test.describe(() => {
  test.use({startTime: Date.now()});

  test('the package serves the demo outside the checkout, with only its own dependencies', async ({
    newDevice,
  }) => {
    test.slow();
    const folder = mkdtempSync(path.join(tmpdir(), 'geyser-package-'));
    try {
      execFileSync('tar', ['-xzf', pack(folder), '-C', folder]);
      for (const place of production) {
        const link = path.join(folder, place);
        mkdirSync(path.dirname(link), {recursive: true});
        symlinkSync(path.join(ROOT, place), link);
      }
      // Without this flag, Node would follow the links and find the checkout's other packages.
      const command = [
        process.execPath,
        '--preserve-symlinks',
        path.join(folder, 'package', bin.geyser),
      ];
      const demo = await serveDemo(command, folder);
      try {
        const device = await newDevice({baseURL: demo.url});
        await device.onboard();
        await expect(device.text('Demo data')).toBeVisible();
        await expect(device.text('Old Faithful').first()).toBeVisible();
      } finally {
        await demo.stop();
      }
    } finally {
      rmSync(folder, {recursive: true, force: true});
    }
  });
});
