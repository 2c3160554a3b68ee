import {HOUR, MINUTE} from '../models/time';
import {type Device, expect, PASSWORD, START_TIME, test} from './support';
import {
  beside,
  chooseGeyser,
  suggestions,
  timelineRows,
} from './support/logging';

test.use({
  deviceOptions: {
    viewport: {width: 360, height: 640},
    geolocation: beside('old-faithful'),
  },
});

const dockRows = (device: Device) => device.page.getByTestId('dock-row');

/** A browser has no keyboard to raise, but a phone's leaves this much of the screen. */
const ABOVE_KEYBOARD = {width: 360, height: 340};

async function expectLargeTargets({page}: Device) {
  const controls = page
    .getByRole('button')
    .or(page.getByRole('radio'))
    .or(page.getByRole('textbox'));
  const sizes = await controls.evaluateAll(elements =>
    elements.map(element => {
      const {width, height} = element.getBoundingClientRect();
      return {
        name: element.ariaLabel ?? element.textContent,
        least: Math.min(width, height),
      };
    }),
  );
  expect(sizes.length).toBeGreaterThan(5);
  expect(sizes.filter(({least}) => least < 48)).toEqual([]);
}

test('a nearby eruption is saved in three taps, with all three in view', async ({
  device,
  server,
}) => {
  await device.onboard();
  await device.signIn();

  await device.button('Erupting now').tap();
  const nearest = suggestions(device, 'Near you').first();
  await expect(suggestions(device, 'Near you').last()).toBeInViewport({
    ratio: 1,
  });
  await expectLargeTargets(device);
  await device.expectAccessible();
  await nearest.tap();
  await device.button('Save start only').tap();

  await expect(timelineRows(device, 'Old Faithful')).toBeInViewport();
  await expect
    .poll(server.entries)
    .toMatchObject([{geyserId: 'old-faithful', durationSec: null}]);
});

test('stopwatches and a half-filled form survive a restart, and go only after a question', async ({
  device,
  page,
  clock,
}) => {
  await device.onboard();
  await device.signIn();
  await device.button('Log entry').click();
  await device.field('Note text').fill('Steam, then');
  await device.button('Close').click();
  for (const name of ['Beehive', 'Lion']) {
    await device.button('Erupting now').click();
    await chooseGeyser(device, name);
    await device.button('Close').click();
    await clock.advance(10 * MINUTE);
  }
  await expect(page.getByRole('timer')).toHaveText([/^10:/, /^20:/]);

  await device.restart();
  await expect(dockRows(device)).toHaveText([
    /^10:\d\dLion/,
    /^20:\d\dBeehive/,
    /Not saved yet/,
  ]);
  expect((await dockRows(device).first().boundingBox())!.y).toBeGreaterThan(
    640 / 2,
  );
  await expectLargeTargets(device);
  await device.expectAccessible();

  await device.button('Stop Beehive').click();
  await clock.advance(10 * HOUR);
  await expect(dockRows(device)).toHaveText([
    /^10 h\+LionLeft on since 12:1\d/,
    /^20:\d\dBeehive/,
    /Not saved yet/,
  ]);
  await device.button('Discard Beehive').click();
  await device.button('Keep').click();

  await dockRows(device).getByText('Lion').click();
  await expect(device.text(/probably left on/)).toBeVisible();
  await device.button('Save').click();
  await expect(timelineRows(device, 'Lion')).toContainText(/12:1\d/);

  await device.button('Discard Beehive').click();
  await device.button('Discard').click();
  await expect(dockRows(device)).toHaveCount(1);
  await device.button('Log entry').click();
  await expect(device.text(/^Your unfinished entry from 12:0\d/)).toBeVisible();
  await expect(device.field('Note text')).toHaveValue('Steam, then');
  await device.button('New entry').click();
  await expect(device.field('Note text')).toHaveValue('');
});

test("a visitor's instant survives signing in, and Reset asks first", async ({
  device,
  page,
  server,
  clock,
}) => {
  const {user} = await server.createAccount({password: PASSWORD});
  await device.onboard();
  await device.button('Erupting now').click();
  await chooseGeyser(device, 'Grand');
  await page.getByRole('timer').click();
  await device.button('Reset').click();
  await device.button('Keep').click();
  await clock.advance(4 * MINUTE);
  await device.button('Use').click();

  await device.button('Sign in to save').click();
  await device.field('Email').fill(user.email);
  await device.field('Password').fill(PASSWORD);
  await device.button('Sign in').click();
  await device.button('Save').click();

  await expect
    .poll(server.entries)
    .toMatchObject([{geyserId: 'grand', authorId: user.id}]);
  const [entry] = await server.entries();
  expect(entry.time).toBeLessThan(START_TIME + 2 * MINUTE);
  expect(entry.durationSec).toBeGreaterThanOrEqual(240);
});

test('the field being typed in and Save stay above the keyboard', async ({
  device,
  page,
}) => {
  await device.onboard();
  await device.signIn();
  await device.button('Log entry').click();
  for (const label of ['Duration (seconds)', 'Note text']) {
    await page.setViewportSize({width: 360, height: 640});
    await device.field(label).click();
    await page.setViewportSize(ABOVE_KEYBOARD);
    await expect(device.field(label)).toBeInViewport({ratio: 1});
    await expect(device.button('Save')).toBeInViewport({ratio: 1});
  }
});
