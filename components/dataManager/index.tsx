import type {ReactElement} from 'react';
import {View} from 'react-native';

export function DataManagerScreen(): ReactElement {
  return <View />;
}
