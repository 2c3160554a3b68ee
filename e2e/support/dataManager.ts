import {expect} from '@playwright/test';

import type {TestServer} from '../../__tests__/support/server';
import {HOUR} from '../../models/time';
import type {Device} from './device';

/** An Old Faithful eruption every `step`, from `from` up to `to`. */
export function seedHistory(
  server: TestServer,
  from: number,
  to: number,
  step = 2 * HOUR,
) {
  const length = Math.ceil((to - from) / step);
  return server.seedEntries(
    Array.from({length}, (_, index) => ({
      time: from + index * step,
      durationSec: 200,
    })),
  );
}

export const monthRow = (device: Device, month: string) =>
  device.page.getByTestId(`month-${month}`);

/** The first size in a text, in kilobytes. */
export function kilobytesIn(text: string) {
  const [, amount, unit] = text.match(/([\d.]+) (KB|MB)/)!;
  return Number(amount) * (unit === 'MB' ? 1000 : 1);
}

export const storedKilobytes = async (device: Device) =>
  kilobytesIn(await device.page.getByTestId('storage-total').innerText());

/** In the Data Manager: starts a download from this day up to today. */
export async function downloadFrom(device: Device, day: string) {
  await device.button('Download range').click();
  await device.button(/^From:/).click();
  await device.page.locator('input[type=date]').fill(day);
  await device.button('OK').click();
  await expect(device.text(/days? to download/)).toBeVisible();
  await device.button('Download').click();
}
