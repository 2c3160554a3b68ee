import {useWindowDimensions} from 'react-native';

/** Whether the phone's text size is such that words need the room of what stands beside them. */
export const useIsTextLarge = (): boolean =>
  useWindowDimensions().fontScale >= 1.3;
