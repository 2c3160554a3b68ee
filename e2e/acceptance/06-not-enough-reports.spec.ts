import {expect, test} from '../support';
import {everyNinetyMinutes, part} from '../support/predictions';

test('check 6: a geyser with 2 eruptions has "Not enough reports"', async ({
  device,
  server,
}) => {
  await server.seedEntries(everyNinetyMinutes(2));
  await device.onboard();
  await device.openTab('Predictions');

  const row = part(device, 'app-old-faithful');
  await expect(row).toContainText('Not enough reports');
  await expect(row).not.toContainText(/Window|Adjusted/);
  await device.expectAccessible();
});
