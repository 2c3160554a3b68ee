import {expect} from '@playwright/test';

import {STARTER_CATALOGUE} from '../../models/starterCatalogue';
import type {Device} from './device';

/** About 45 m north of a geyser, as Playwright's `geolocation`. */
export function beside(geyserId: string, accuracy = 5) {
  const {lat, lon} = STARTER_CATALOGUE.find(({id}) => id === geyserId)!;
  return {latitude: lat + 0.0004, longitude: lon, accuracy};
}

export const radio = (device: Device, name: string | RegExp) =>
  device.page.getByRole('radio', {name, exact: true});

export const suggestions = (device: Device, reason: string) =>
  device.page
    .getByRole('radiogroup', {name: reason, exact: true})
    .getByRole('radio');

export const pickerRows = (device: Device) =>
  device.page.getByTestId('geyser-choice');

export async function chooseGeyser(device: Device, name: string) {
  await device.button(/^(Choose a geyser|Geyser:)/).click();
  await device.field('Search geysers').fill(name);
  await pickerRows(device).getByText(name, {exact: true}).click();
}

export const timelineRows = (device: Device, text: string) =>
  device.page.getByTestId(/^entry-/).filter({hasText: text, visible: true});

/** From Activity and back to it. */
export async function logEruption(device: Device, name: string) {
  await device.button('Log entry').click();
  await chooseGeyser(device, name);
  await device.button('Save').click();
  await expect(timelineRows(device, name).first()).toBeVisible();
}
