import type {Reading} from '../../models/location';
import {coarsen} from '../../rules/night';
import type {SettingsService} from '.';

/** A refusal brings the fixed times back. A missed fix keeps the last position. */
export async function refreshSunPosition(
  settings: SettingsService,
  readPosition: () => Promise<Reading>,
): Promise<void> {
  const reading = await readPosition();
  if ('failure' in reading && reading.failure === 'no_answer') {
    return;
  }
  const next = 'fix' in reading ? coarsen(reading.fix) : null;
  const {sunPosition} = settings.store.getState();
  if (next?.lat !== sunPosition?.lat || next?.lon !== sunPosition?.lon) {
    await settings.update({sunPosition: next});
  }
}
