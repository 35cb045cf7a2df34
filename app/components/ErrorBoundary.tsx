import { reloadAppAsync } from 'expo';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Column } from './Stack';

/** A browser restarts at the root address, because the current one may fail again. */
function restartApp(): void {
  if (Platform.OS === 'web') window.location.assign('/');
  else void reloadAppAsync();
}

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Column role="main" flex={1} justifyContent="center">
        <EmptyState
          icon="alert-outline"
          headingLevel={1}
          title="Something went wrong"
          message="Your drafts and documents are kept on this device."
        >
          <Button label="Restart Waystamp" onPress={restartApp} />
        </EmptyState>
      </Column>
    );
  }
}
