import { useEffect, type ComponentType, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppProviders } from './components/AppProviders';
import { LaunchScreen } from './components/LaunchScreen';
import { createAuthController, type AuthController } from './data/auth/authController';
import type { Services } from './data/services';
import { claimPageAddress } from './device/browserPage';
import { useLazyModule } from './hooks/useLazyModule';
import type { SignedInAppProps } from './navigation/SignedInApp';
import { SignInScreen } from './signIn/SignInScreen';

const loadSignedInModule = () => import('./navigation/SignedInApp');

function LazySignedInApp(props: SignedInAppProps): ReactElement {
  const signedInModule = useLazyModule(loadSignedInModule);
  return signedInModule ? <signedInModule.SignedInApp {...props} /> : <LaunchScreen />;
}

function AuthGate({ auth }: { auth: AuthController }): ReactElement {
  const authState = useStore(auth.store);
  const isSignedOut = authState.status === 'signedOut';

  // Downloads the other chunks while the user types. A failure is reported when a chunk is needed.
  useEffect(() => {
    if (isSignedOut) void Promise.allSettled([auth.loadServices().then(loadSignedInModule)]);
  }, [auth, isSignedOut]);

  switch (authState.status) {
    case 'restoring':
      return <LaunchScreen />;
    case 'signedOut':
      return <SignInScreen auth={auth} signOutReason={authState.reason} />;
    case 'signedIn':
      return <LazySignedInApp key={authState.user.id} auth={auth} user={authState.user} />;
  }
}

/**
 * Builds the root component. `loadServices` supplies the Firebase backend, the MediaStore and the
 * PushGateway; it is asynchronous so that a browser shows the first screen before they load.
 */
export function createApp(loadServices: () => Promise<Services>): ComponentType {
  const auth = createAuthController(loadServices);
  auth.store.subscribe((state) => {
    if (state.status === 'signedIn') claimPageAddress(state.user.id);
  });
  return function App(): ReactElement {
    return (
      <AppProviders>
        <AuthGate auth={auth} />
      </AppProviders>
    );
  };
}
