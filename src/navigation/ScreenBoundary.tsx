import { useNavigationState } from '@react-navigation/native';
import { Component, type ReactNode } from 'react';
import { Button } from '../ui/components/Button';
import { EmptyState } from '../ui/components/EmptyState';
import { Page } from '../ui/components/Page';

function Crashed({ onRetry }: { onRetry(): void }): ReactNode {
  const pushed = useNavigationState(
    state => state.type === 'stack' && state.index > 0,
  );
  return (
    <Page title="Apronbook" exit={pushed ? 'Back' : undefined}>
      <EmptyState
        icon="alert-circle-outline"
        title="This screen stopped working"
        message="Your records are safe, and the rest of the app still works."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </Page>
  );
}

/** Keeps a crash inside the screen where it happened. */
export class ScreenBoundary extends Component<
  { children: ReactNode },
  { crashed: boolean }
> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <Crashed onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
