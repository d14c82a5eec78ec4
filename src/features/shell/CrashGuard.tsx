import { Component, type ReactNode } from 'react';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/Screen';

interface State {
  crashed: boolean;
}

/** Catches a failure while drawing. Trying again starts from Inventory. */
export class CrashGuard extends Component<{ children: ReactNode }, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Slowleaf couldn't show this screen. Everything that you saved is safe."
        >
          <Button label="Try again" onPress={() => this.setState({ crashed: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
