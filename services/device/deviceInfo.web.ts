import app from '../../app.json';
import type {AppBuild} from '../../models/telemetry';

const MAX_LENGTH = 300;

export const appBuild: AppBuild = {
  platform: 'web',
  appVersion: app.expo.version,
};

export const describeDevice = (): string =>
  navigator.userAgent.slice(0, MAX_LENGTH);
