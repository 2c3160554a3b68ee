import {Linking, Platform} from 'react-native';

import {type CastService, noCasting} from '../webcam/castService';

/** The player's own controls hold the AirPlay picker, and iOS lets no other button open it. */
const airPlay: CastService = {
  start: async () => 'use_airplay_button',
};

const systemCastSettings: CastService = {
  start: () =>
    Linking.sendIntent('android.settings.CAST_SETTINGS').then(
      () => 'settings_opened',
      // Some makers leave that page out.
      () => 'unavailable',
    ),
};

export const castService: CastService = Platform.select({
  ios: airPlay,
  android: systemCastSettings,
  default: noCasting,
});
