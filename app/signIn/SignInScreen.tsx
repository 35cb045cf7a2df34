import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../components/Stack';
import type { AuthController } from '../data/auth/authController';
import { setPageTitle } from '../device/browserPage';
import { describeFailure } from '../messages/describeFailure';
import { SPACE } from '../theme/metrics';
import { CodeStep, type Challenge } from './CodeStep';
import { EmailStep } from './EmailStep';

interface Props {
  auth: AuthController;
  /** Set if the server ended the previous session. */
  signOutReason: 'inactive' | 'session_ended' | undefined;
}

export function SignInScreen({ auth, signOutReason }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [challenge, setChallenge] = useState<Challenge>();
  const [lastEmail, setLastEmail] = useState('');
  useEffect(() => setPageTitle('Sign in'), []);

  async function requestCode(email: string): Promise<void> {
    const response = await auth.requestCode(email);
    setLastEmail(email);
    setChallenge({ ...response, email, sentAt: Date.now() });
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
      <Column
        role="main"
        flexGrow={1}
        width="100%"
        maxWidth={440}
        alignSelf="center"
        paddingHorizontal="xl"
        paddingBottom={insets.bottom + SPACE.xl}
      >
        {challenge ? (
          <CodeStep
            challenge={challenge}
            onVerify={(code) => auth.verifyCode(challenge.challengeId, code)}
            onResend={() => requestCode(challenge.email)}
            onBack={() => setChallenge(undefined)}
          />
        ) : (
          <EmailStep
            initialEmail={lastEmail}
            notice={signOutReason && describeFailure({ reason: signOutReason })}
            onContinue={requestCode}
          />
        )}
      </Column>
    </ScrollView>
  );
}
