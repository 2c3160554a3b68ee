import {useNavigation} from '@react-navigation/native';

import type {ScreenNavigation} from './routes';

export const useAppNavigation = (): ScreenNavigation =>
  useNavigation<ScreenNavigation>();
