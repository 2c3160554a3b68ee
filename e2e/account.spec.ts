import {DAY} from '../models/time';
import {type Device, expect, PASSWORD, START_TIME, test} from './support';
import {logEruption, timelineRows} from './support/logging';

async function signOut(device: Device) {
  await device.openFromMenu('Account');
  await device.button('Sign out').click();
  return device.page.getByRole('dialog', {name: 'Sign out?'});
}

test('sign-up keeps what was typed, confirms the email, and a forgotten password is reset', async ({
  device,
  page,
  server,
}) => {
  const email = 'observer@example.com';
  await device.onboard({download: false});
  await device.openFromMenu('Account');
  await device.button('Sign in').click();
  await device.expectAccessible();
  await device.field('Email').fill(email);
  await device.button('Create an account').click();
  await expect(device.text('Your real name is public')).toBeVisible();
  await device.field('Full name').fill('Observer A');
  await expect(device.field('Email')).toHaveValue(email);
  await device.field('Password').fill('short');
  await device.button('Create account').click();
  await expect(
    device.text('Use a password of 8 to 200 characters.'),
  ).toBeVisible();
  await device.expectAccessible();

  await device.field('Password').fill(PASSWORD);
  await device.field('Password').press('Enter');
  await expect(device.field('8-digit code')).toBeVisible();
  await device.expectAccessible();
  await expect(() => server.mailedCode(email)).toPass();
  await device.field('8-digit code').fill(` ${server.mailedCode(email)} `);
  await device.button('Confirm email').click();
  await expect(device.text(email)).toBeVisible();
  await device.expectAccessible();

  await device.button(/^Change password/).click();
  const mailsBefore = server.mails.length;
  await device.button('Send code').click();
  await expect.poll(() => server.mails.length).toBe(mailsBefore + 1);
  await device.field('8-digit code').fill(server.mailedCode(email));
  await device.field('New password').fill('another long password');
  await device.button('Show password').click();
  await expect(device.field('New password')).not.toHaveAttribute(
    'type',
    'password',
  );
  await device.expectAccessible();
  await device.button('Set password and sign in').click();
  await expect(
    page.getByRole('heading', {name: 'Account', exact: true}),
  ).toBeVisible();
  const body = {email, password: 'another long password'};
  expect((await server.request('POST', '/auth/signin', {body})).status).toBe(
    200,
  );
});

test('unsent work outlasts an expired sign-in and another account, and uploads as its author', async ({
  device,
  server,
}) => {
  await device.onboard();
  const author = await device.signIn();
  await server.expireSessions();
  await logEruption(device, 'Grand');
  await expect(device.text('Your sign-in has expired.')).toBeVisible();

  const warning = await signOut(device);
  await expect(warning).toContainText('1 item has not been uploaded.');
  await warning.getByRole('button', {name: 'Sign out'}).click();
  await device.goBack();
  await device.signIn();
  await device.button('Sync now').click();
  await expect(device.text('Up to date')).toBeVisible();
  await expect(timelineRows(device, 'Grand')).toBeHidden();
  expect(await server.entries()).toEqual([]);

  await (await signOut(device)).getByRole('button', {name: 'Sign out'}).click();
  await device.goBack();
  await device.signIn(author);
  await expect.poll(server.entries).toMatchObject([{authorId: author.id}]);

  await server.expireSessions();
  await logEruption(device, 'Daisy');
  await device.button('Sign in again').click();
  await expect(device.field('Email')).toHaveValue(author.email);
  await device.field('Password').fill(PASSWORD);
  await device.button('Sign in').click();
  await expect(timelineRows(device, 'Daisy')).not.toContainText('Pending');
  expect(await server.entries()).toHaveLength(2);
});

test('My entries reaches back past what is stored, and deleting the account reaches a second device', async ({
  device,
  page,
  server,
  newDevice,
}) => {
  await device.onboard();
  const {id: authorId, fullName: authorName} = await device.signIn();
  await server.seedEntries([
    {authorId, authorName, geyserId: 'castle'},
    {
      authorId,
      authorName,
      geyserId: 'grand',
      time: START_TIME - 100 * DAY,
      text: 'In the snow',
    },
  ]);
  await device.button('Sync now').click();
  const visitor = await newDevice();
  await visitor.onboard();
  await visitor.page.getByRole('radio', {name: 'Timeline'}).click();
  await expect(timelineRows(visitor, 'Castle')).toBeVisible();

  await device.openFromMenu('Account');
  await device.button(/^My entries/).click();
  await expect(page.getByTestId('own-entry')).toHaveText([
    /Castle/,
    /Grand.*On server/,
  ]);
  await device.expectAccessible();
  await page.getByTestId('own-entry').last().click();
  await expect(device.button('Edit')).toBeVisible();
  await expect(device.text('In the snow')).toBeVisible();
  await device.goBack();
  await device.goBack();

  await device.goOffline();
  await device.button('Delete account').click();
  await device.field('Type DELETE to confirm').fill('DELETE');
  await expect(device.text('Connection needed')).toBeVisible();
  await expect(device.button('Delete for good')).toBeDisabled();
  await device.expectAccessible();
  await device.goOnline();
  await device.button('Delete for good').click();
  await expect(device.text('You are not signed in')).toBeVisible();
  expect(await server.entries()).toEqual([]);

  await visitor.button('Sync now').click();
  await expect(timelineRows(visitor, 'Castle')).toBeHidden();
});
