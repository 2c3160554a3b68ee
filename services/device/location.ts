import {Linking, PermissionsAndroid, Platform} from 'react-native';
import Geolocation, {
  type AuthorizationResult,
  type GeoError,
} from 'react-native-geolocation-service';

import type {
  LocationAccess,
  LocationFailure,
  Reading,
} from '../../models/location';
import {APPROXIMATE, type FixRequest, PRECISE, toFix} from './locationRequests';

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;

/** iOS asks only once, so any refusal is for good. */
const IOS_ACCESS: Record<AuthorizationResult, LocationAccess> = {
  granted: 'granted',
  denied: 'blocked',
  restricted: 'blocked',
  disabled: 'off',
};

async function requestOnAndroid(): Promise<LocationAccess> {
  // From Android 12, both must be asked for together, and the user may grant only the coarse one.
  const answers = Object.values(
    await PermissionsAndroid.requestMultiple([
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ]),
  );
  if (answers.includes('granted')) {
    return 'granted';
  }
  return answers.includes('never_ask_again') ? 'blocked' : 'denied';
}

/** Shows the system's prompt if it still may, and waits for as long as the user takes. */
export async function requestLocationAccess(): Promise<LocationAccess> {
  return Platform.OS === 'android'
    ? requestOnAndroid()
    : IOS_ACCESS[await Geolocation.requestAuthorization('whenInUse')];
}

function failureOf({code, message}: GeoError): LocationFailure {
  if (code === PERMISSION_DENIED) {
    return 'denied';
  }
  // iOS gives this code to any failed fix, and tells the cases apart only in words.
  const isOff =
    code === POSITION_UNAVAILABLE &&
    (Platform.OS === 'android' || message.includes('turned off'));
  return isOff ? 'off' : 'no_answer';
}

function read(request: FixRequest): Promise<Reading> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      position => resolve({fix: toFix(position)}),
      error => resolve({failure: failureOf(error)}),
      // Satellites alone will do, so Android must not ask to switch on network location.
      {...request, showLocationDialog: false, forceRequestLocation: true},
    ),
  );
}

/** The best fix that the user allows. It never prompts. */
export const readPrecisePosition = (): Promise<Reading> => read(PRECISE);

/** Good enough for sunrise and sunset. It never prompts. */
export const readApproximatePosition = (): Promise<Reading> =>
  read(APPROXIMATE);

/** Null where an app cannot open the system's settings. */
export const openLocationSettings:
  ((obstacle: 'blocked' | 'off') => Promise<void>) | null = obstacle =>
  Platform.OS === 'android' && obstacle === 'off'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
