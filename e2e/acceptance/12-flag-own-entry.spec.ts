import {expect, PASSWORD, test} from '../support';

test('check 12: Flag is disabled on one’s own entry', async ({
  device,
  page,
  server,
}) => {
  const {user} = await server.createAccount({password: PASSWORD});
  const [own, other] = await server.seedEntries([
    {authorId: user.id, authorName: user.fullName},
    {geyserId: 'grand'},
  ]);
  await device.onboard();
  await device.signIn(user);
  await page.getByRole('radio', {name: 'Timeline'}).click();

  await page.getByTestId(`entry-${own.id}`).click();
  await expect(device.button('Flag')).toBeDisabled();
  await expect(device.button('Confirm')).toBeDisabled();
  await expect(device.text(/cannot confirm or flag your own/)).toBeVisible();
  await device.expectAccessible();

  await device.goBack();
  await page.getByTestId(`entry-${other.id}`).click();
  await expect(device.button('Flag')).toBeEnabled();
});
