import {MINUTE} from '../../models/time';
import {START_TIME} from '.';
import type {Device} from './device';

/** Major eruptions 90 minutes apart, the last of them at 11:30. */
export const everyNinetyMinutes = (count: number, geyserId = 'old-faithful') =>
  Array.from({length: count}, (_, index) => ({
    geyserId,
    time: START_TIME - (30 + 90 * index) * MINUTE,
  }));

export const part = (device: Device, testId: string | RegExp) =>
  device.page.getByTestId(testId).filter({visible: true});
