import {HOUR} from '../models/time';
import {expect, START_TIME, test} from './support';

const PIXEL = Buffer.from('R0lGODlhAQABAAAAACwAAAAAAQABAAACAkwBADs=', 'base64');

test('a comment, a confirmation and a flag made offline survive a restart and upload', async ({
  device,
  page,
  server,
}) => {
  const [first] = await server.seedEntries([
    {time: START_TIME - 2 * HOUR},
    {geyserId: 'grand', time: START_TIME - HOUR},
  ]);
  const openFirst = async () => {
    await page.getByRole('radio', {name: 'Timeline'}).click();
    await page.getByTestId(`entry-${first.id}`).click();
  };
  await device.onboard();
  await device.signIn();
  await device.goOffline();
  await openFirst();

  await device.button('Confirm').click();
  await device.field('Add comment').fill('<b>Very</b> tall');
  await device.button('Send comment').click();
  await expect(device.text(/^Pending$/)).toHaveCount(2);
  await device.expectAccessible();

  await device.button('Later entry').click();
  await expect(device.button(/^Grand\./)).toBeVisible();
  await device.button('Flag').click();
  await device.button('Send flag').click();
  await expect(device.text('Say what is wrong with this entry.')).toBeVisible();
  await device.expectAccessible();
  await device.field('Reason').fill('That was Turban');
  await device.button('Send flag').click();
  await expect(device.text('You flagged this entry.')).toBeVisible();

  await device.restart();
  await expect(device.button('Uploads: 3 pending')).toBeVisible();
  await openFirst();
  await expect(device.text('<b>Very</b> tall')).toBeVisible();
  await device.goOnline();
  await expect(device.text(/^Pending$/)).toHaveCount(0);
  expect(await server.entries()).toMatchObject([
    {confirmCount: 1, flagCount: 0},
    {confirmCount: 0, flagCount: 1},
  ]);
});

test('a swipe turns to the next entry, whose thumbnail loads only then', async ({
  device,
  page,
  server,
}) => {
  const [first] = await server.seedEntries([
    {time: START_TIME - 2 * HOUR},
    {
      geyserId: 'grand',
      time: START_TIME - HOUR,
      attachments: ['https://youtu.be/abcdefghijk', 'https://vimeo.com/1'],
    },
  ]);
  const fetched: string[] = [];
  await page.route('https://img.youtube.com/**', route => {
    fetched.push(route.request().url());
    return route.fulfill({body: PIXEL, contentType: 'image/gif'});
  });
  await device.onboard();
  await page.getByRole('radio', {name: 'Timeline'}).click();
  await page.getByTestId(`entry-${first.id}`).click();
  await expect(device.text('1 of 2')).toBeVisible();
  expect(fetched).toEqual([]);

  const touch = await device.context.newCDPSession(page);
  for (const x of [340, 300, 250, 200, 150, 100]) {
    await touch.send('Input.dispatchTouchEvent', {
      type: x === 340 ? 'touchStart' : 'touchMove',
      touchPoints: [{x, y: 260}],
    });
  }
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await expect(device.text('2 of 2')).toBeVisible();
  await expect(device.button(/^Open externally/)).toHaveCount(2);
  await expect
    .poll(() => [...new Set(fetched)])
    .toEqual(['https://img.youtube.com/vi/abcdefghijk/mqdefault.jpg']);
  await device.expectAccessible();
});
