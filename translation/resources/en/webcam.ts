export const webcam = {
  title: 'Old Faithful webcam',
  player: 'Webcam stream',
  loading: 'Loading the stream',
  offline: 'Stream needs a connection',
  offlineHint: 'It starts by itself when you are back online.',
  unreachableHint: 'The server did not answer. Find a better signal and retry.',
  none: 'No stream is set up',
  noneHint: 'Whoever runs this app’s server has not added a webcam.',
  failed: 'The stream could not be played',
  failedHint: 'The camera may be down, or the signal too weak.',
  retry: 'Retry',
  dataUse:
    'Video uses a lot of data, so it stops whenever you leave this tab or switch to another app.',
  cast: 'Cast to a TV',
  castOutcome: {
    use_airplay_button:
      'Tap the video, then its AirPlay button, and choose your TV.',
    settings_opened:
      'Choose your TV in the cast settings, then come back and play the stream in full screen.',
    unavailable: 'Casting is not available on this device.',
  },
};
