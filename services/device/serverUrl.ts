import {StartupError} from './startupError';

const ADDRESS = /^(https?):\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

/** The address that the app was built with. Only a debug build may use plain http. */
export function serverUrl(): string {
  const setting = process.env.EXPO_PUBLIC_SERVER_URL?.trim() ?? '';
  const scheme = ADDRESS.exec(setting)?.[1];
  if (scheme === 'https' || (scheme === 'http' && __DEV__)) {
    return setting.replace(/\/+$/, '');
  }
  throw new StartupError(
    'server_setting',
    `EXPO_PUBLIC_SERVER_URL must be the server's https address, but this build has "${setting}".`,
  );
}
