import type {ReactElement} from 'react';
import {View} from 'react-native';

export function StopwatchScreen(): ReactElement {
  return <View />;
}
