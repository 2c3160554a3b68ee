import {Platform, Share} from 'react-native';

/** The app's page in this phone's store. Null until its publisher sets one. */
export const storeUrl: string | null =
  (Platform.OS === 'ios'
    ? process.env.EXPO_PUBLIC_APP_STORE_URL
    : process.env.EXPO_PUBLIC_PLAY_STORE_URL) || null;

/** Passes the message on, with the app's address where it has one. */
export async function recommendApp(
  message: string,
): Promise<'shared' | 'copied'> {
  await Share.share({message: storeUrl ? `${message} ${storeUrl}` : message});
  return 'shared';
}
