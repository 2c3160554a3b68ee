import BackgroundTimer from 'react-native-background-timer';

/** Calls back after `delay` ms, also while the app is in the background. Returns how to cancel. */
export function afterDelay(delay: number, callback: () => void): () => void {
  const timer = BackgroundTimer.setTimeout(callback, delay);
  return () => BackgroundTimer.clearTimeout(timer);
}
