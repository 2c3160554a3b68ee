import {startTransition} from 'react';
import {AccessibilityInfo} from 'react-native';
import {showMessage} from 'react-native-flash-message';

function flash(message: string, type: 'success' | 'danger'): void {
  // It fades in anyway, so the change that it reports is drawn first.
  startTransition(() =>
    showMessage({message, type, duration: type === 'danger' ? 6000 : 2500}),
  );
  AccessibilityInfo.announceForAccessibility(message);
}

export const flashSuccess = (message: string): void =>
  flash(message, 'success');

export const flashError = (message: string): void => flash(message, 'danger');
