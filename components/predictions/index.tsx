import type {ReactElement} from 'react';
import {View} from 'react-native';

export function PredictionsScreen(): ReactElement {
  return <View />;
}
