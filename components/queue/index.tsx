import type {ReactElement} from 'react';
import {View} from 'react-native';

export function QueueScreen(): ReactElement {
  return <View />;
}
