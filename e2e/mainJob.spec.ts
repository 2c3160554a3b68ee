import {hasRecords, NO_RECORDS, recordPath} from '../__tests__/support/records';
import {SECOND} from '../models/time';
import {importEruptions} from '../server/importing/eruptions';
import {importGeysers} from '../server/importing/geysers';
import {type Device, expect, test} from './support';
import {beside, radio, suggestions, timelineRows} from './support/logging';

test.skip(!hasRecords, NO_RECORDS);

// Old Faithful did erupt then. The importer leaves out what is still to come.
const ERUPTION = Date.parse('2023-06-15T12:15:00-06:00');

// In the records, the eruption before was at 10:38. The median of the last
// nine intervals is 104 minutes, both without the new eruption and with it.
const PREDICTED = {before: '12:22', after: '13:59'};

async function expectPrediction(device: Device, clock: string) {
  await device.openTab('Predictions');
  await expect(device.page.getByTestId('app-old-faithful')).toContainText(
    clock,
  );
  await device.openTab('Activity');
}

test.use({startTime: Date.parse('2023-06-15T12:06:00-06:00')});

test('a new user times Old Faithful offline, and it reaches a second phone once', async ({
  server,
  clock,
  newDevice,
}) => {
  await importGeysers(server.store, recordPath('geysers-2019.json'));
  await importEruptions(
    server.store,
    recordPath('eruptions/old-faithful-crowd-2023-06.tsv'),
  );
  const imported = await server.entries();

  const phone = await newDevice({geolocation: beside('old-faithful')});
  await phone.onboard();
  await phone.signUp({fullName: 'Observer A', email: 'a@example.com'});
  await phone.goOffline();
  await expectPrediction(phone, PREDICTED.before);

  await clock.advance(ERUPTION - clock.now());
  await phone.button('Erupting now').click();
  await suggestions(phone, 'Near you').first().click();
  await clock.advance(255 * SECOND);
  await phone.button('Stop and save').click();

  const own = timelineRows(phone, 'Observer A');
  await expect(own).toContainText('Old Faithful');
  await expect(own).toContainText('Pending');
  await expectPrediction(phone, PREDICTED.after);

  await phone.restart();
  await expect(
    phone.text(/^Offline – showing data synced at 12:0\d/),
  ).toBeVisible();
  await radio(phone, 'Timeline').click();
  await expect(own).toContainText('Pending');
  await expectPrediction(phone, PREDICTED.after);

  const second = await newDevice();
  await second.onboard();
  await radio(second, 'Timeline').click();
  expect(await server.entries()).toHaveLength(imported.length);

  await phone.goOnline();
  await expect(own).not.toContainText('Pending');
  await clock.advance(90 * SECOND);
  await expect(timelineRows(second, 'Observer A')).toHaveText([/12:15/]);
  await expectPrediction(second, PREDICTED.after);

  const added = (await server.entries()).slice(imported.length);
  expect(added).toMatchObject([
    {geyserId: 'old-faithful', authorName: 'Observer A'},
  ]);
  expect(added[0].durationSec).toBeGreaterThanOrEqual(255);
});
