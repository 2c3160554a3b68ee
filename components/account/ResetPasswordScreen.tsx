import type {ReactElement} from 'react';
import {View} from 'react-native';

export function ResetPasswordScreen(): ReactElement {
  return <View />;
}
