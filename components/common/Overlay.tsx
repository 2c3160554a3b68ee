import type {ReactElement, ReactNode} from 'react';
import {Modal} from 'react-native';

interface OverlayProps {
  /** For screen readers. */
  label: string;
  onDismiss(): void;
  children: ReactNode;
}

/** The platform's modal, which holds a screen reader's focus and answers the back button. */
export function Overlay({
  label,
  onDismiss,
  children,
}: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // By default it would turn an iPhone's screen upright.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
