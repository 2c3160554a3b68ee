import {MINUTE} from '../models/time';
import {type Device, expect, test} from './support';

const DEMO_STREAM = '/demo-stream/index.m3u8';

const expectPlaying = ({page}: Device) =>
  expect
    .poll(() =>
      page
        .locator('video')
        .evaluate((video: HTMLVideoElement) => video.currentTime),
    )
    .toBeGreaterThan(0.5);

test('says when no stream is set up', async ({device}) => {
  await device.onboard({download: false});
  await device.openTab('Webcam');
  await expect(device.text('No stream is set up')).toBeVisible();
  await device.expectAccessible();
});

test.describe('a stream that cannot be fetched', () => {
  test.use({serverOptions: {webcamUrl: '/gone.m3u8'}});

  test('offers a retry', async ({device, page}) => {
    await device.onboard({download: false});
    await device.openTab('Webcam');
    await expect(device.text('The stream could not be played')).toBeVisible();
    const askedAgain = page.waitForRequest('**/gone.m3u8');
    await device.button('Retry').click();
    await askedAgain;
  });
});

test.describe('with a stream', () => {
  test.use({serverOptions: {webcamUrl: DEMO_STREAM}});

  test('it plays, stops when the tab is left, and needs a connection', async ({
    device,
    page,
  }) => {
    await device.onboard({download: false});
    await device.openTab('Webcam');
    await expectPlaying(device);
    await device.button('Cast to a TV').click();
    await expect(device.text('Casting is not available')).toBeVisible();
    await device.expectAccessible();

    await device.openTab('Geysers');
    await expect(page.locator('video')).toHaveCount(0);
    await device.goOffline();
    await device.openTab('Webcam');
    await expect(device.text('Stream needs a connection')).toBeVisible();
    await device.goOnline();
    await expectPlaying(device);
  });

  test('a whole visit reaches only our server and the link that the user sees', async ({
    newDevice,
    server,
    clock,
  }) => {
    const link = 'https://youtu.be/abcdefghijk';
    await server.seedEntries([
      {
        time: clock.now() - 10 * MINUTE,
        authorName: 'Observer Z',
        attachments: [link],
      },
    ]);
    const device = await newDevice({
      geolocation: {latitude: 44.4605, longitude: -110.8281},
    });
    const {page, context} = device;
    const ours: string[] = [];
    const outside: {host: string; headers: object}[] = [];
    context.on('request', request => {
      if (request.url().startsWith(server.url)) {
        ours.push(`${request.url()} ${request.postData()}`);
      }
    });
    await context.route(
      url => url.protocol.startsWith('http') && url.origin !== server.url,
      async route => {
        const request = route.request();
        outside.push({
          host: new URL(request.url()).host,
          headers: await request.allHeaders(),
        });
        await route.fulfill({body: ''});
      },
    );

    await device.onboard();
    await device.signIn();
    for (const tab of [
      'For You',
      'Geysers',
      'Predictions',
      'Webcam',
    ] as const) {
      await device.openTab(tab);
    }
    await expectPlaying(device);
    for (const item of ['Data Manager', 'Settings'] as const) {
      await device.openFromMenu(item);
      await device.goBack();
    }
    await device.openTab('Activity');
    await device.button('Log entry').click();
    await expect(device.text(/Old Faithful/).first()).toBeVisible();
    await device.button('Close').click();
    await page.getByRole('radio', {name: 'Timeline'}).click();
    await clock.advance(6 * MINUTE);
    expect(outside).toEqual([]);

    await device.button(/Observer Z/).click();
    await device.button('Preview video 1').click();
    await expect(device.text(link)).toBeVisible();
    await device.expectAccessible();
    await device.button('Open externally').click();
    await expect
      .poll(() => [...new Set(outside.map(({host}) => host))].sort())
      .toEqual(['img.youtube.com', 'youtu.be']);
    expect(JSON.stringify(outside)).not.toMatch(/authorization|bearer/i);
    expect(ours.join()).not.toMatch(/110\.8/);
  });
});
