import {expect, test} from '../support';
import {expectTheme} from '../support/theme';

// The June sun is still up in the park at 21:00, so only the fixed times can make it dark.
test.use({startTime: Date.parse('2023-06-15T21:00:00-06:00')});

test('check 8: without location, the automatic theme is dark at 21:00', async ({
  device,
  page,
}) => {
  await device.onboard();
  await device.openFromMenu('Settings');
  await expect(page.getByRole('radio', {name: 'Automatic'})).toBeChecked();
  await expect(device.button('Night starts 20:00')).toBeVisible();
  await expectTheme(device, 'dark');
  await device.expectAccessible();

  await page.getByRole('radio', {name: 'Light'}).click();
  await expectTheme(device, 'light');
});
