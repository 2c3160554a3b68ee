import type {ReactElement} from 'react';
import {View} from 'react-native';

export function ActivityDock(): ReactElement {
  return <View />;
}
