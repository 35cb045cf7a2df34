import type { PropsWithChildren, ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from '../theme/ThemeProvider';
import { AppFrame } from './AppFrame';
import { ErrorBoundary } from './ErrorBoundary';

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <AppFrame>
          <ErrorBoundary>{children}</ErrorBoundary>
        </AppFrame>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
