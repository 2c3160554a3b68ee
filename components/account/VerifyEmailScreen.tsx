import type {ReactElement} from 'react';
import {View} from 'react-native';

export function VerifyEmailScreen(): ReactElement {
  return <View />;
}
