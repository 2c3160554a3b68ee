export type CastOutcome =
  'use_airplay_button' | 'settings_opened' | 'unavailable';

export interface CastService {
  /** Takes the user as near to choosing a TV as the platform allows. It never throws. */
  start(): Promise<CastOutcome>;
}

export const noCasting: CastService = {
  start: async () => 'unavailable',
};
