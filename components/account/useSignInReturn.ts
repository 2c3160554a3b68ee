import {t} from 'i18next';

import {flashSuccess} from '../common/flash';
import {useServices} from '../common/useServices';
import type {StackRoutes} from '../navigation/routes';
import {useAppNavigation} from '../navigation/useAppNavigation';

const SIGN_IN_ROUTES: (keyof StackRoutes)[] = [
  'SignIn',
  'SignUp',
  'VerifyEmail',
  'ResetPassword',
];

/** Greets the user, and closes the sign-in screens to show the one that led to them. */
export function useSignInReturn(): () => void {
  const {account} = useServices();
  const navigation = useAppNavigation();
  return () => {
    const name = account.session.getState().user?.fullName;
    flashSuccess(t('account.signIn.done', {name}));
    // None are open if the user went back while the server was answering.
    const openCount = [...navigation.getState().routes]
      .reverse()
      .findIndex(route => !SIGN_IN_ROUTES.includes(route.name));
    if (openCount > 0) {
      navigation.pop(openCount);
    }
  };
}
