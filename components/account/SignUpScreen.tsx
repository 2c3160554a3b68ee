import type {ReactElement} from 'react';
import {View} from 'react-native';

export function SignUpScreen(): ReactElement {
  return <View />;
}
