import {useEffect, useState} from 'react';

import {foreground} from '../../services/device/signals';

/** False while the app is in the background. */
export function useIsInFront(): boolean {
  const [isInFront, setIsInFront] = useState(true);
  useEffect(() => foreground.watch(setIsInFront), []);
  return isInFront;
}
