import type {ReactElement} from 'react';
import {View} from 'react-native';

export function AccountScreen(): ReactElement {
  return <View />;
}
