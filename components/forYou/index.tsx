import type {ReactElement} from 'react';
import {View} from 'react-native';

export function ForYouScreen(): ReactElement {
  return <View />;
}
