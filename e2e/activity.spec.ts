import {STARTER_CATALOGUE} from '../models/starterCatalogue';
import {DAY, HOUR, MINUTE} from '../models/time';
import {expect, START_TIME, test} from './support';
import {logEruption, timelineRows} from './support/logging';

test('a hover and a long press show an entry’s popup, and a tap opens it', async ({
  device,
  page,
  server,
}) => {
  const [, entry] = await server.seedEntries([
    {time: START_TIME - 152 * MINUTE},
    {time: START_TIME - HOUR, durationSec: 245, confirmCount: 2},
  ]);
  await device.onboard();
  await page.getByRole('radio', {name: 'Timeline'}).click();
  const row = page.getByTestId(`entry-${entry.id}`);
  const facts =
    /Time11:00TypeMajorDuration4 min 5 sObserverUnknown observerConfirmations2Since last eruption1 h 32 min/;

  await row.hover();
  await expect(page.getByRole('tooltip')).toHaveText(facts);
  await page.mouse.move(0, 0);
  await expect(page.getByRole('tooltip')).toBeHidden();

  const {x, y} = (await row.boundingBox())!;
  const touch = await device.context.newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{x: x + 100, y: y + 20}],
  });
  const popup = page.getByRole('dialog', {name: 'Quick look'});
  await expect(popup).toHaveText(facts);
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await device.expectAccessible();
  await device.button('Close').tap();
  await expect(popup).toBeHidden();

  await row.tap();
  await expect(device.button('Earlier entry')).toBeEnabled();
});

test('a day that is not held is picked, offered and downloaded', async ({
  device,
  page,
  server,
}) => {
  await server.seedEntries([{geyserId: 'castle', time: START_TIME - 60 * DAY}]);
  await device.onboard();
  await device.button(/Choose a day$/).click();
  await page.getByRole('dialog').locator('input').fill('2023-04-16');
  await device.button('OK').click();

  await expect(device.text('Not downloaded')).toBeVisible();
  await device.expectAccessible();
  await device.button('Download this day').click();
  await expect(page.getByTestId(/^summary-/)).toHaveText([
    /CastleLast 12:001 eruption$/,
  ]);
});

test.describe('on a phone that is on Berlin time and 10 minutes fast', () => {
  test.use({
    deviceOptions: {timezoneId: 'Europe/Berlin', clockSkew: 10.5 * MINUTE},
  });

  test('Activity says "park time" and that the clock is wrong', async ({
    device,
    page,
    server,
  }) => {
    await server.seedEntries([{time: START_TIME - HOUR}]);
    await device.onboard();
    await expect(device.text('Thu, Jun 15, 2023 · park time')).toBeVisible();
    await expect(device.text(/clock is 10 min fast/)).toBeVisible();
    await expect(page.getByTestId('summary-old-faithful')).toContainText(
      'Last 11:00',
    );
  });
});

test('today rolls over at the park’s midnight, also offline', async ({
  clock,
  device,
  page,
  server,
}) => {
  await server.seedEntries([{time: START_TIME - HOUR}]);
  await device.onboard();
  await device.settleOffline();
  await clock.advance(12 * HOUR + MINUTE);

  await expect(device.button(/^Today, Fri, Jun 16/)).toBeVisible();
  await expect(device.text(/synced at 12:0\d on Thu, Jun 15/)).toBeVisible();
  await expect(device.text('Not downloaded')).toBeVisible();

  await device.goOnline();
  await expect(page.getByTestId('summary-old-faithful')).toContainText(
    'Last Jun 15 11:000 eruptions today',
  );
});

test('an entry saved for hours ago is scrolled into view', async ({
  device,
  page,
  server,
}) => {
  await server.seedEntries(
    Array.from({length: 60}, (_, index) => ({
      geyserId: 'plume',
      time: START_TIME - index * 6 * MINUTE,
    })),
  );
  await device.onboard();
  await device.signIn();
  await device.goOffline();
  await device.button('Log entry').click();
  await device.button('Choose a geyser').click();
  await device.field('Search geysers').fill('Riverside');
  await page.getByTestId('geyser-choice').first().click();
  await device.button(/^Time:/).click();
  await page.getByRole('dialog').locator('input').fill('07:03');
  await device.button('OK').click();
  await device.button('Save').click();

  const row = page.getByTestId(/^entry-/).filter({hasText: 'Riverside'});
  await expect(row).toContainText(/07:03.*Pending/);
  await expect(row).toBeInViewport({ratio: 0.9});
  await device.button('Uploads: 1 pending').click();
  await expect(page.getByRole('heading', {name: 'Uploads'})).toBeVisible();
});

test('closing the form leaves the list as it was, and each save starts the Timeline at its entry', async ({
  device,
  page,
  server,
}) => {
  await server.seedEntries(
    STARTER_CATALOGUE.map(({id}, index) => ({
      geyserId: id,
      time: START_TIME - (index + 1) * 6 * MINUTE,
    })),
  );
  await device.onboard();
  await device.signIn();
  await device.goOffline();
  const list = page.getByTestId('day-list').filter({visible: true});
  const scrollDown = async () => {
    await expect(list.getByRole('button').nth(16)).toBeAttached();
    await list.evaluate(element => (element.scrollTop = 300));
  };

  await scrollDown();
  await device.button('Erupting now').click();
  await device.button('Close').click();
  await expect(device.text(/^Since /)).toBeVisible();
  await expect(list).toHaveJSProperty('scrollTop', 300);
  await expect(page.getByRole('radio', {name: 'Summary'})).toBeChecked();
  await device.expectAccessible();

  for (const name of ['Grand', 'Daisy', 'Castle']) {
    await logEruption(device, name);
    await expect(
      timelineRows(device, name).filter({hasText: 'Pending'}),
    ).toBeInViewport({ratio: 0.9});
    await scrollDown();
  }
});
