import {MINUTE} from '../models/time';
import {expect, START_TIME, test} from './support';
import {downloadFrom, monthRow, seedHistory} from './support/dataManager';

const MARCH = Date.parse('2023-03-01T00:00:00-07:00');

test('a download can be cancelled, resumes where it was cut, and restores a deleted month', async ({
  device,
  page,
  server,
}) => {
  // More than one page of the download.
  await seedHistory(server, MARCH, START_TIME, 20 * MINUTE);
  await device.onboard();
  await device.openFromMenu('Data Manager');
  await expect(monthRow(device, '2023-06')).toContainText('Partial');

  const asked: string[] = [];
  let link: 'stalls' | 'carriesOnePage' | 'cut' | 'works' = 'stalls';
  await device.context.route('**/entries?*', async route => {
    if (link === 'cut') {
      await route.abort();
    } else if (link !== 'stalls') {
      link = link === 'carriesOnePage' ? 'cut' : link;
      asked.push(new URL(route.request().url()).searchParams.get('to')!);
      await route.continue();
    }
  });

  await downloadFrom(device, '2023-03-01');
  await expect(
    page.getByRole('progressbar', {name: 'Downloading'}),
  ).toBeVisible();
  await device.button('Cancel download').click();
  await expect(device.text('Download cancelled.')).toBeVisible();

  link = 'carriesOnePage';
  await downloadFrom(device, '2023-03-01');
  await expect(device.text('Download stopped')).toBeVisible();
  await expect(monthRow(device, '2023-06')).toContainText('Whole');
  await expect(page.getByTestId(/^month-/).last()).toContainText('Partial');
  await device.expectAccessible();

  link = 'works';
  await device.button('Resume').click();
  const march = monthRow(device, '2023-03');
  // March has an hour less in the park.
  await expect(march).toContainText(/2,229 entries.*Whole/);
  // Each page was fetched once, from the newest back.
  expect(asked.length).toBeGreaterThan(1);
  expect(asked).toEqual([...new Set(asked)].sort().reverse());

  await device.button('Delete March 2023').click();
  await expect(device.text(/^Frees about \d+ KB/)).toBeVisible();
  await device.button('Delete 1 month').click();
  await device.button('Done').click();
  await device.restart();
  await device.openFromMenu('Data Manager');
  await expect(monthRow(device, '2023-04')).toBeVisible();
  await expect(march).toBeHidden();

  await downloadFrom(device, '2023-03-01');
  await expect(march).toContainText(/2,229 entries.*Whole/);
  await device.button('Download range').click();
  await expect(
    device.text('This phone already holds all of this range.'),
  ).toBeVisible();
  await expect(device.button('Download')).toBeDisabled();
  await device.expectAccessible();
});
