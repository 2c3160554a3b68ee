import {expect, test} from '../support';
import {everyNinetyMinutes, part} from '../support/predictions';

test('check 5: 4 majors 90 min apart predict last + 90 min, with a ±5 min window', async ({
  device,
  server,
}) => {
  await server.seedEntries(everyNinetyMinutes(4));
  await device.onboard();
  await device.openTab('Predictions');

  const row = part(device, 'app-old-faithful');
  await expect(row.getByText('13:00', {exact: true})).toBeVisible();
  await expect(row).toContainText('Window 12:55–13:05');
  await expect(row).toContainText(/Computed 12:0\d · 3 intervals/);
  await expect(device.text(/keep no schedule/)).toBeVisible();
  await device.expectAccessible();
});
