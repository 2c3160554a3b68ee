import {expect, test} from './support';

const [WIDTH, INSET] = [740, 60];
test.use({deviceOptions: {viewport: {width: WIDTH, height: 360}}});

test('on its side, controls stay clear of the notch and the navigation bar', async ({
  device,
  page,
}) => {
  const session = await device.context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: {left: INSET, right: INSET},
  });
  const expectClear = async (name: string | RegExp) => {
    const {x, width} = (await device.button(name).last().boundingBox())!;
    expect(x).toBeGreaterThanOrEqual(INSET);
    expect(x + width).toBeLessThanOrEqual(WIDTH - INSET);
  };
  await device.onboard();
  await expectClear('Sync now');
  await expectClear('Menu');
  await expectClear('Erupting now');

  await device.button('Menu').click();
  await expectClear('Settings');
  await page.keyboard.press('Escape');

  await device.button('Log entry').click();
  await device.button('Choose a geyser').click();
  await expect(device.field('Search geysers')).toBeVisible();
  await expectClear('Close');
});
