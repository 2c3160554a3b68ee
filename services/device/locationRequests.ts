import type {Fix} from '../../models/location';
import {HOUR, SECOND} from '../../models/time';

export interface FixRequest {
  enableHighAccuracy: boolean;
  timeout: number;
  maximumAge: number;
}

/** Without a network, a first satellite fix can take half a minute. */
export const PRECISE: FixRequest = {
  enableHighAccuracy: true,
  timeout: 40 * SECOND,
  maximumAge: 30 * SECOND,
};

export const APPROXIMATE: FixRequest = {
  enableHighAccuracy: false,
  timeout: 15 * SECOND,
  maximumAge: 6 * HOUR,
};

interface DevicePosition {
  coords: {latitude: number; longitude: number; accuracy: number};
  timestamp: number;
}

export const toFix = ({coords, timestamp}: DevicePosition): Fix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy,
  time: timestamp,
});
