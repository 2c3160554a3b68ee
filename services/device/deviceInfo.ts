import {Platform} from 'react-native';
import DeviceInfo from 'react-native-device-info';

import type {AppBuild} from '../../models/telemetry';

export const appBuild: AppBuild = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  appVersion: DeviceInfo.getVersion(),
};

/** The kind of phone, with nothing that tells one from another. */
export const describeDevice = (): string =>
  `${DeviceInfo.getBrand()} ${DeviceInfo.getModel()}, ${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`;
