import {expect, test} from './support';
import {
  chooseGeyser,
  logEruption,
  radio,
  timelineRows,
} from './support/logging';

test('each mistake is named beside its field, and nothing typed is lost', async ({
  device,
  page,
  server,
}) => {
  const errorBeside = (label: string) =>
    page
      .getByRole('alert')
      .locator('..')
      .filter({has: page.getByText(label, {exact: true})})
      .getByRole('alert');
  await device.onboard();
  await device.signIn();
  await device.button('Log entry').click();
  await device.button(/^Time:/).click();
  await device.field('Time').last().fill('25:00');
  await expect(device.text(/on the 24-hour clock/)).toBeVisible();
  await expect(device.button('OK')).toBeDisabled();
  await device.field('Time').last().fill('1230');
  await device.expectAccessible();
  await device.button('OK').click();
  await device.field('Duration (seconds)').fill('36001');
  await device.field('Uncertainty (minutes)').fill('121');
  await device.field('Note text').fill('x'.repeat(2001));
  for (let count = 0; count < 5; count++) {
    await device.button('Add a video or photo link').click();
  }
  await expect(device.button('Add a video or photo link')).toHaveCount(0);
  await device.field('Link 2').fill('https://youtube.com.example.com/a');
  await device.button('Save').click();

  await expect(errorBeside('Geyser')).toBeInViewport();
  await expect(errorBeside('Date and time')).toContainText(
    '5 minutes in the future',
  );
  await expect(errorBeside('Duration (seconds)')).toContainText('1 to 36000');
  await expect(errorBeside('Uncertainty (minutes)')).toContainText('0 to 120');
  await expect(errorBeside('Note text')).toContainText('2000 characters');
  await expect(errorBeside('Link 2')).toContainText('YouTube, Vimeo');
  await expect(device.field('Duration (seconds)')).toHaveValue('36001');
  await device.expectAccessible();

  await radio(device, 'Note').click();
  await device.field('Note text').fill(' ');
  await device.button(/^Date:/).click();
  await device.field('Date').last().fill('2023-05-15');
  await device.button('OK').click();
  await device.button('Save').click();
  await expect(errorBeside('Note text')).toContainText(
    'A note needs some text.',
  );
  await expect(errorBeside('Date and time')).toContainText(
    '30 days in the past',
  );
  expect(await server.entries()).toEqual([]);
});

test('a repeat is questioned, a double tap saves once, and an entry can be edited', async ({
  device,
  server,
}) => {
  await device.onboard();
  await device.signIn();
  await logEruption(device, 'Daisy');
  await device.button('Log entry').click();
  await radio(device, /^Daisy/).click();
  await device.button('Save').click();
  await expect(device.text(/^You logged Daisy at 12:0\d/)).toBeVisible();
  await device.button('Cancel').click();
  await radio(device, 'Minor').click();
  await device.button('Save').click();
  await device.button('Save anyway').dblclick();
  await expect(timelineRows(device, 'Daisy')).toHaveCount(2);

  await timelineRows(device, 'Minor').click();
  await device.button('Edit').click();
  await device.field('Duration (seconds)').fill('200');
  await device.button('Save').click();
  await expect(timelineRows(device, 'Minor')).toContainText('3 min 20 s');
  await expect
    .poll(async () =>
      (await server.entries()).map(entry => entry.durationSec).sort(),
    )
    .toEqual([200, null]);
});

test.describe('on a phone on Berlin time, at 00:05 in the park', () => {
  test.use({
    startTime: Date.parse('2023-06-16T00:05:00-06:00'),
    deviceOptions: {timezoneId: 'Europe/Berlin'},
  });

  test('picked times are park time, and 23:58 is minutes ago', async ({
    device,
    server,
  }) => {
    await device.onboard();
    await device.signIn();
    for (const clock of ['18:30', '23:58']) {
      await device.button('Log entry').click();
      await chooseGeyser(device, 'Grand');
      await device.button(/^Time:/).click();
      await device.field('Time (park time)').last().fill(clock);
      await device.button('OK').click();
      await expect(device.button('Date: Yesterday')).toBeVisible();
      await device.button('Save').click();
      await expect(timelineRows(device, clock)).toBeVisible();
    }
    await expect
      .poll(server.entries)
      .toMatchObject([
        {time: Date.parse('2023-06-15T18:30:00-06:00')},
        {time: Date.parse('2023-06-15T23:58:00-06:00')},
      ]);
  });
});
