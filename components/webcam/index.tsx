import type {ReactElement} from 'react';
import {View} from 'react-native';

export function WebcamScreen(): ReactElement {
  return <View />;
}
