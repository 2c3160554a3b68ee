import {MINUTE} from '../../models/time';
import {expect, test} from '../support';

test('check 9: analytics stay off after a restart, and no usage events are sent', async ({
  device,
  page,
  clock,
}) => {
  const sent: string[] = [];
  device.context.on('request', request => {
    if (request.url().endsWith('/events')) {
      sent.push(request.postData()!);
    }
  });
  const analytics = page.getByRole('switch', {name: 'Usage analytics'});
  async function letTimePass() {
    const synced = page.waitForResponse(/\/sync\?/, {timeout: 5000});
    await clock.advance(6 * MINUTE);
    await synced;
  }
  const browse = async () => {
    await device.openTab('Geysers');
    await device.openFromMenu('Settings');
  };

  await device.onboard();
  await browse();
  await expect(analytics).toBeChecked();
  await expect(async () => {
    await clock.advance(6 * MINUTE);
    expect(sent.join()).toContain('"screen":"Settings"');
  }).toPass();

  await device.goBack();
  await browse();
  await analytics.click();
  await expect(analytics).not.toBeChecked();
  sent.length = 0;
  await device.restart();
  await browse();
  await expect(analytics).not.toBeChecked();

  // Events would leave just after a sync, so they would be here by the next one.
  await expect(letTimePass).toPass();
  await expect(letTimePass).toPass();
  expect(sent).toEqual([]);
});
