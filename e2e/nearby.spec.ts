import {expect, test} from './support';
import {beside, logEruption, pickerRows, suggestions} from './support/logging';

test('the picker goes from alphabetical, by the last entry, to a position that is offered and not forced', async ({
  device,
  page,
}) => {
  const picker = page.getByRole('dialog');
  const requests: string[] = [];
  device.context.on('request', request =>
    requests.push(request.url() + request.postData()),
  );
  await device.onboard();
  await device.signIn();
  await device.button('Log entry').click();
  await device.button('Choose a geyser').click();
  await expect(picker.getByRole('heading')).toHaveText([
    'Choose a geyser',
    'All geysers',
  ]);
  const names = (await pickerRows(device).allInnerTexts()).map(
    text => text.split('\n')[0],
  );
  expect(names.slice(0, 3)).toEqual(['Artemisia', 'Aurum', 'Bead']);
  await device.field('Search geysers').fill('zzz');
  await expect(device.text('No geyser has that name')).toBeVisible();
  await picker.getByRole('button', {name: 'Close'}).click();
  await device.button('Close').click();

  await logEruption(device, 'Great Fountain');
  await logEruption(device, 'Riverside');
  await device.button('Log entry').click();
  const byLastEntry = suggestions(device, 'Near your last entry');
  await byLastEntry.nth(2).click();
  const layout = () =>
    page
      .getByRole('radio')
      .evaluateAll(radios =>
        radios.map(radio => [
          radio.ariaLabel,
          radio.ariaChecked,
          radio.getBoundingClientRect().y,
        ]),
      );
  const before = await layout();

  await device.context.grantPermissions(['geolocation']);
  await device.context.setGeolocation(beside('old-faithful'));
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expect(device.button(/Show nearby/)).toBeVisible();
  expect(await layout()).toEqual(before);

  await device.button(/Show nearby/).click();
  await expect(suggestions(device, 'Near you').first()).toHaveText(
    /^Old Faithful40 m/,
  );
  await device.button('Geyser: Rocket').click();
  await expect(picker.getByRole('heading')).toHaveText([
    'Choose a geyser',
    'Near you',
    'Recently logged',
    'All geysers',
  ]);
  await device.expectAccessible();
  expect(requests.filter(request => /44\.46|110\.82/.test(request))).toEqual(
    [],
  );
});

test('the picker closes only when asked, forgets its search, and works by keyboard', async ({
  device,
  page,
}) => {
  const picker = page.getByRole('dialog', {name: 'Choose a geyser'});
  const search = device.field('Search geysers');
  await device.onboard();
  await device.signIn();
  await device.button('Log entry').click();
  await device.button('Choose a geyser').click();
  await search.pressSequentially('old faithful\n');
  await expect(pickerRows(device)).toHaveCount(1);
  await picker.getByRole('heading', {name: 'All geysers'}).click();
  await page.mouse.click(100, page.viewportSize()!.height - 5);
  await expect(search).toHaveValue('old faithful');
  await page.keyboard.press('Escape');
  await expect(picker).toBeHidden();

  await device.button('Choose a geyser').press('Enter');
  await expect(search).toHaveValue('');
  await picker.getByRole('button', {name: /^Aurum, /}).press('Enter');
  await expect(picker).toBeHidden();
  await expect(device.button('Geyser: Aurum')).toBeFocused();
});

test('an approximate fix gives no distances, and one far away gives no suggestions', async ({
  newDevice,
}) => {
  const device = await newDevice({geolocation: beside('old-faithful', 1500)});
  await device.onboard();
  await device.signIn();
  await device.button('Log entry').click();
  const rough = suggestions(device, 'Near you (approximate)');
  await expect(rough).toHaveCount(5);
  await expect(rough.first()).toHaveText('Old Faithful');

  await device.context.setGeolocation({latitude: 52.52, longitude: 13.4});
  await device.restart();
  await device.button('Log entry').click();
  await expect(device.text('No active geyser within 2 km')).toBeVisible();
  await expect(
    device.page.getByRole('radiogroup', {name: /^Near/}),
  ).toHaveCount(0);
});
