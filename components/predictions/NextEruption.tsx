import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ParkDay} from '../../models/time';

export function NextEruption(_props: {
  geyserId: string;
  day?: ParkDay;
}): ReactElement {
  return <View />;
}
