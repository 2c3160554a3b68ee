import {expect, test} from '../support';
import {logEruption, suggestions} from '../support/logging';

test("check 7: with location denied, the suggestions are the last entry's neighbours", async ({
  device,
}) => {
  await device.onboard();
  await device.signIn();
  await logEruption(device, 'Riverside');
  await device.restart();

  await device.button('Log entry').click();
  await expect(suggestions(device, 'Near your last entry')).toHaveText([
    /^RiversideLast entry/,
    /^Fan and Mortar180 m/,
    /^Rocket190 m/,
    /^Grotto200 m/,
    /^Giant310 m/,
  ]);
  await device.expectAccessible();
});
