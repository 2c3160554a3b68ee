import type {ReactElement} from 'react';
import {View} from 'react-native';

export function LinkPreviewScreen(): ReactElement {
  return <View />;
}
