import type {LocationAccess, Reading} from '../../models/location';
import {APPROXIMATE, type FixRequest, PRECISE, toFix} from './locationRequests';

async function presentAccess(): Promise<LocationAccess> {
  const {state} = await navigator.permissions.query({name: 'geolocation'});
  return ({granted: 'granted', prompt: 'denied', denied: 'blocked'} as const)[
    state
  ];
}

function locate(request: FixRequest): Promise<Reading> {
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      position => resolve({fix: toFix(position)}),
      error =>
        resolve({
          failure:
            error.code === error.PERMISSION_DENIED ? 'denied' : 'no_answer',
        }),
      request,
    ),
  );
}

/** A browser prompts whenever it is asked for a position, so the permission is looked up first. */
async function read(request: FixRequest): Promise<Reading> {
  const access = await presentAccess();
  return access === 'granted' ? locate(request) : {failure: access};
}

export async function requestLocationAccess(): Promise<LocationAccess> {
  // The time-out starts once the user has answered, so this waits for the prompt and not for a fix.
  await locate({...APPROXIMATE, timeout: 0});
  return presentAccess();
}

export const readPrecisePosition = (): Promise<Reading> => read(PRECISE);

export const readApproximatePosition = (): Promise<Reading> =>
  read(APPROXIMATE);

export const openLocationSettings = null;
