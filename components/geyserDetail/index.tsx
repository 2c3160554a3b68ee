import type {ReactElement} from 'react';
import {View} from 'react-native';

export function GeyserDetailScreen(): ReactElement {
  return <View />;
}
