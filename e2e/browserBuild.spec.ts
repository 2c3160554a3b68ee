import {appendFileSync, cpSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {expect, test, WEB_DIR} from './support';

test('the app reopens offline with its fonts, and syncs by itself on reconnecting', async ({
  device,
  page,
}) => {
  await device.onboard();
  await device.goOffline();
  await device.restart();

  await expect(
    device.text(/Offline – showing data synced at 12:0\d/),
  ).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(() =>
        [...document.fonts]
          .filter(font => font.status === 'loaded')
          .map(font => font.family)
          .sort(),
      ),
    )
    .toEqual([
      'Barlow-Bold',
      'Barlow-Regular',
      'Barlow-SemiBold',
      'MaterialDesignIcons',
    ]);

  const synced = page.waitForResponse(/\/sync\?/);
  await device.goOnline();
  expect((await synced).ok()).toBe(true);
  await expect(device.text(/Offline – /)).toBeHidden();
});

test('a second tab says why it cannot start, and starts once the first is closed', async ({
  device,
  page,
}) => {
  await device.onboard();
  const second = await device.context.newPage();
  await second.goto('/');
  await expect(second.getByText('already open in another tab')).toBeVisible();

  await page.close();
  await second.getByRole('button', {name: 'Try again'}).click();
  await expect(second.getByRole('tab', {name: 'Activity'})).toBeVisible();
});

const upgradable = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async serverOptions({}, use, testInfo) {
    const webDir = testInfo.outputPath('web');
    cpSync(WEB_DIR, webDir, {recursive: true});
    await use({webDir});
  },
});

upgradable(
  'a new build replaces the offline copy, and keeps the data',
  async ({device, page, serverOptions}) => {
    await device.onboard();
    await device.goOffline();
    const devTools = await device.context.newCDPSession(page);
    let oldWorker = '';
    devTools.on('ServiceWorker.workerVersionUpdated', ({versions}) => {
      oldWorker ||= versions[0]?.versionId;
    });
    await devTools.send('ServiceWorker.enable');
    await expect.poll(() => oldWorker).toBeTruthy();

    const file = (name: string) => path.join(serverOptions.webDir!, name);
    appendFileSync(file('index.html'), '<meta name="build" content="next">');
    const worker = readFileSync(file('sw.js'), 'utf8');
    writeFileSync(
      file('sw.js'),
      worker.replace(/(?<="index\.html",revision:")\w+/, 'next'),
    );

    await device.goOnline();
    await device.restart();
    const storedPages = () =>
      page.evaluate(async () => {
        const cache = await caches.open((await caches.keys())[0]);
        const copies = await cache.keys('/index.html', {ignoreSearch: true});
        return copies.map(({url}) => url);
      });
    const nextPage = expect.stringMatching(/=next$/);
    await expect.poll(storedPages, {timeout: 60_000}).toContainEqual(nextPage);
    // The new worker takes over, and drops the old copy, once the old one stops. Chromium stops an
    // idle worker by itself only when no debugger is attached.
    await expect(async () => {
      await devTools.send('ServiceWorker.stopWorker', {versionId: oldWorker});
      expect(await storedPages()).toEqual([nextPage]);
    }).toPass({timeout: 15_000});
    await devTools.detach();

    await device.goOffline();
    await device.restart();
    await expect(page.locator('meta[name=build]')).toHaveAttribute(
      'content',
      'next',
    );
    await expect(device.text(/Offline – showing data synced at/)).toBeVisible();
  },
);

test('the keyboard cannot reach a covered screen or a hidden tab', async ({
  device,
  page,
}) => {
  await device.onboard({download: false});
  await device.openTab('Geysers');
  await device.openFromMenu('Settings');
  await expect(device.button('Back')).toBeVisible();
  const reachable = await page.evaluate(() =>
    [
      ...document.querySelectorAll<HTMLElement>('[aria-hidden=true] button'),
    ].map(button => {
      button.focus();
      return document.activeElement === button;
    }),
  );
  expect(new Set(reachable)).toEqual(new Set([false]));
});
