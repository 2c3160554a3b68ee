import {expect, test} from '../support';

test('check 3: a visitor who taps Confirm is asked to sign in, and no reaction is stored', async ({
  device,
  page,
  server,
}) => {
  const [entry] = await server.seedEntries([{}]);
  await device.onboard();
  await page.getByRole('radio', {name: 'Timeline'}).click();
  await page.getByTestId(`entry-${entry.id}`).click();
  await expect(device.field('Add comment')).not.toBeEditable();
  await device.expectAccessible();

  await device.button('Confirm').click();
  const prompt = page.getByRole('dialog', {name: 'Sign in to contribute'});
  await expect(prompt.getByRole('button', {name: 'Sign in'})).toBeVisible();
  await device.expectAccessible();
  await device.button('Cancel').click();
  await device.goBack();

  // Nothing was kept to be sent later either.
  await device.signIn();
  await device.button('Sync now').click();
  await expect(device.text('Up to date')).toBeVisible();
  expect(
    await server.store.db.selectFrom('reactions').selectAll().execute(),
  ).toEqual([]);
  await page.getByTestId(`entry-${entry.id}`).click();
  await expect(device.button('Confirm')).toBeEnabled();
});
