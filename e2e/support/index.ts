import path from 'node:path';

import {
  type BrowserContextOptions,
  expect,
  test as base,
} from '@playwright/test';

import {
  createTestServer,
  type TestServer,
  type TestServerOptions,
} from '../../__tests__/support/server';
import {hasBrowserBuild} from '../../server/http/web';
import {Clock} from './clock';
import {Device} from './device';
import {watchForFaults} from './guard';

export {expect};
export {type Device, PASSWORD} from './device';

export const WEB_DIR = path.resolve(
  __dirname,
  '../..',
  process.env.WEB_DIR || 'dist/web',
);

/** Noon in the park. */
export const START_TIME = Date.parse('2023-06-15T12:00:00-06:00');

/** Playwright's options, such as `timezoneId`, `colorScheme` and `viewport`. Giving `geolocation` also allows it. */
export interface DeviceOptions extends BrowserContextOptions {
  /** How far this device's clock is ahead of the server's, in milliseconds. */
  clockSkew?: number;
}

interface Fixtures {
  /** The first three are options, for `test.use`. */
  startTime: number;
  serverOptions: TestServerOptions;
  deviceOptions: DeviceOptions;
  clock: Clock;
  server: TestServer & {url: string};
  newDevice(options?: DeviceOptions): Promise<Device>;
  /** The test's first device, whose page is also the `page` fixture. The app is not yet open. */
  device: Device;
}

export const test = base.extend<Fixtures>({
  startTime: [START_TIME, {option: true}],
  serverOptions: [{}, {option: true}],
  deviceOptions: [{}, {option: true}],

  clock: ({startTime}, use) => use(new Clock(startTime)),

  async server({clock, serverOptions}, use) {
    if (!hasBrowserBuild(WEB_DIR)) {
      throw new Error(
        `${WEB_DIR} has no browser build. Run "npm run build:web".`,
      );
    }
    const server = await createTestServer({
      now: clock.now,
      webDir: WEB_DIR,
      ...serverOptions,
    });
    await use({...server, url: await server.listen()});
    await server.close();
    expect(server.logged, 'faults in the server').toEqual([]);
  },

  async newDevice({browser, clock, server}, use) {
    const devices: Device[] = [];
    await use(async ({clockSkew = 0, ...options} = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        permissions: options.geolocation ? ['geolocation'] : [],
        ...options,
      });
      await clock.drive(context, clockSkew);
      const faults = await watchForFaults(context);
      const device = new Device(await context.newPage(), server, faults);
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map(device => device.context.close()));
    expect(
      devices.flatMap(device => device.faults),
      'faults in the app',
    ).toEqual([]);
  },

  device: async ({newDevice, deviceOptions}, use) =>
    use(await newDevice(deviceOptions)),
  page: ({device}, use) => use(device.page),
});
