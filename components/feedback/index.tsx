import type {ReactElement} from 'react';
import {View} from 'react-native';

export function FeedbackScreen(): ReactElement {
  return <View />;
}
