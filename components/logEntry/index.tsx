import type {ReactElement} from 'react';
import {View} from 'react-native';

export function LogEntryScreen(): ReactElement {
  return <View />;
}
