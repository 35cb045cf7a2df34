import {
  DefaultTheme,
  NavigationContainer,
  type DocumentTitleOptions,
} from '@react-navigation/native';
import type { User } from '@waystamp/domain/records';
import { useMemo, type ReactElement } from 'react';
import { LaunchScreen } from '../components/LaunchScreen';
import type { AuthController } from '../data/auth/authController';
import { SessionProvider } from '../data/SessionProvider';
import { formatPageTitle } from '../device/browserPage';
import { useColors } from '../theme/useColors';
import { linking } from './linking';
import { StackNavigator } from './StackNavigator';

export interface SignedInAppProps {
  auth: AuthController;
  user: User;
}

const documentTitle: DocumentTitleOptions = {
  formatter: (options, route) => formatPageTitle(String(options?.title ?? route?.name ?? 'Trips')),
};

export function SignedInApp({ auth, user }: SignedInAppProps): ReactElement {
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <SessionProvider auth={auth} user={user} fallback={<LaunchScreen />}>
      <NavigationContainer linking={linking} theme={theme} documentTitle={documentTitle}>
        <StackNavigator />
      </NavigationContainer>
    </SessionProvider>
  );
}
