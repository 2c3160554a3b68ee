import type {ReactElement} from 'react';
import {View} from 'react-native';

export function GeysersScreen(): ReactElement {
  return <View />;
}
