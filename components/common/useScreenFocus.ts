import {NavigationContext} from '@react-navigation/native';
import {useContext, useMemo} from 'react';

interface ScreenFocus {
  isFocused(): boolean;
  onFocus(listener: () => void): () => void;
}

/** Unlike `useIsFocused`, this renders nothing again when the screen comes or goes. */
export function useScreenFocus(): ScreenFocus {
  const navigation = useContext(NavigationContext);
  return useMemo(
    () => ({
      isFocused: () => navigation?.isFocused() ?? true,
      onFocus: listener =>
        navigation?.addListener('focus', listener) ?? (() => undefined),
    }),
    [navigation],
  );
}
