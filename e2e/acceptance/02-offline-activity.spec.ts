import {DAY, HOUR, MINUTE} from '../../models/time';
import {expect, START_TIME, test} from '../support';

test('check 2: offline after the download, today’s entries appear with the "synced at" banner', async ({
  clock,
  device,
  page,
  server,
}) => {
  const [grand, note] = await server.seedEntries([
    {geyserId: 'grand', time: START_TIME - 2 * HOUR, durationSec: 615},
    {kind: 'note', time: START_TIME - HOUR, text: 'Steaming heavily'},
    {geyserId: 'daisy', time: START_TIME - 6 * DAY},
  ]);
  await device.onboard();
  await device.settleOffline();
  await clock.advance(30 * MINUTE);
  await device.restart();

  await expect(
    device.text(/^Offline – showing data synced at 12:0[01]$/),
  ).toBeVisible();
  await expect(page.getByTestId('summary-grand')).toContainText('Last 10:00');
  await device.expectAccessible();

  await page.getByRole('radio', {name: 'Timeline'}).click();
  await expect(page.getByTestId(`entry-${grand.id}`)).toContainText(
    /10:00.*Grand.*10 min 15 s/,
  );
  await expect(page.getByTestId(`entry-${note.id}`)).toContainText(
    'Steaming heavily',
  );
  await device.expectAccessible();

  for (let daysBack = 0; daysBack < 6; daysBack++) {
    await device.button('Previous day').click();
  }
  await expect(page.getByTestId(/^entry-/)).toHaveText([/12:00Daisy/]);
});
