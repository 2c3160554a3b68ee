import type {ReactElement} from 'react';
import {View} from 'react-native';

export function MyEntriesScreen(): ReactElement {
  return <View />;
}
