import {t} from 'i18next';
import {Component, type ReactElement, type ReactNode} from 'react';

import {watchUncaughtErrors} from '../../services/device/uncaughtErrors';
import type {Telemetry} from '../../services/telemetry';
import {EmptyState} from '../common/EmptyState';
import {Page} from '../common/Page';
import {useServices} from '../common/useServices';

function RecoveryScreen({onRestart}: {onRestart(): void}): ReactElement {
  return (
    <Page>
      <EmptyState
        icon="alert-outline"
        title={t('crash.title')}
        text={t('crash.text')}
        action={{label: t('crash.restart'), onPress: onRestart}}
      />
    </Page>
  );
}

interface BoundaryProps {
  telemetry: Telemetry;
  children: ReactNode;
}

interface BoundaryState {
  hasCrashed: boolean;
}

class Boundary extends Component<BoundaryProps, BoundaryState> {
  override state = {hasCrashed: false};
  private stopWatching?: () => void;

  static getDerivedStateFromError(): BoundaryState {
    return {hasCrashed: true};
  }

  override componentDidMount(): void {
    this.stopWatching = watchUncaughtErrors((error, fatal) => {
      void this.props.telemetry.crashed(error, fatal);
      if (fatal) {
        this.setState({hasCrashed: true});
      }
    });
  }

  override componentWillUnmount(): void {
    this.stopWatching?.();
  }

  override componentDidCatch(error: unknown): void {
    void this.props.telemetry.crashed(error, true);
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? (
      <RecoveryScreen onRestart={() => this.setState({hasCrashed: false})} />
    ) : (
      this.props.children
    );
  }
}

/** Only the screens start afresh after a crash. The services above it, and the queue, run on. */
export function CrashBoundary({children}: {children: ReactNode}): ReactElement {
  return <Boundary telemetry={useServices().telemetry}>{children}</Boundary>;
}
