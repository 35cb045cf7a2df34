import type { CallableOutput } from '@waystamp/domain/contracts';
import {
  CODE_FORMATS,
  CODE_LIFETIME_MINUTES,
  formatCode,
  normalizeCode,
  RESEND_DELAY_SECONDS,
} from '@waystamp/domain/signIn';
import { useState, type ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { Button } from '../components/Button';
import { TextField } from '../components/form/TextField';
import { Heading } from '../components/Heading';
import { Hint } from '../components/Hint';
import { IconButton } from '../components/IconButton';
import { ErrorNotice } from '../components/Notice';
import { Column } from '../components/Stack';
import { Text } from '../components/Text';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { STRONG_FONT_WEIGHT } from '../theme/metrics';
import { useCountdown } from './useCountdown';

export type Challenge = CallableOutput<'requestSignInCode'> & { email: string; sentAt: number };

interface Props {
  challenge: Challenge;
  onVerify: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onBack: () => void;
}

const codeStyle: TextStyle = { minHeight: 64, fontWeight: STRONG_FONT_WEIGHT, textAlign: 'center' };

const INPUT_PROPS_BY_FORMAT = {
  short: { inputMode: 'numeric', style: { ...codeStyle, fontSize: 28, letterSpacing: 4 } },
  long: { autoCapitalize: 'characters', style: { ...codeStyle, fontSize: 20, letterSpacing: 1 } },
} as const;

export function CodeStep({ challenge, onVerify, onResend, onBack }: Props): ReactElement {
  const [code, setCode] = useState('');
  const [lengthError, setLengthError] = useState<string>();
  const [firstChallenge] = useState(challenge);
  const secondsUntilResend = useCountdown(challenge.sentAt, RESEND_DELAY_SECONDS);
  const codeLength = CODE_FORMATS[challenge.codeFormat].length;
  const verification = useAsyncAction(onVerify);
  const resend = useAsyncAction(async () => {
    await onResend();
    changeCode('');
  });
  useHardwareBack(onBack);

  function changeCode(text: string): void {
    setCode(normalizeCode(text));
    setLengthError(undefined);
    verification.clearFailure();
  }

  // A code of the wrong length is not sent, so it costs none of the challenge's attempts.
  function submitCode(): void {
    if (code.length === codeLength) verification.run(code);
    else
      setLengthError(
        `The code has ${codeLength} ${challenge.codeFormat === 'short' ? 'digits' : 'characters'}.`,
      );
  }

  return (
    <Column gap="lg" paddingTop="lg">
      <IconButton
        icon="chevron-back"
        label="Back"
        alignSelf="flex-start"
        marginLeft={-16}
        onPress={onBack}
      />
      <Column gap="md" paddingTop="xl" paddingBottom="lg">
        <Heading level={1}>Check your email</Heading>
        <Text variant="control" muted>
          We sent a code to{' '}
          <Text variant="control" strong>
            {challenge.email}
          </Text>
          . It works for {CODE_LIFETIME_MINUTES} minutes.
          {challenge !== firstChallenge && ' Use the newest email.'}
        </Text>
      </Column>
      <TextField
        label="Sign-in code"
        value={formatCode(code)}
        onChange={changeCode}
        error={lengthError ?? verification.errorMessage}
        autoFocus
        autoComplete="one-time-code"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitCode}
        {...INPUT_PROPS_BY_FORMAT[challenge.codeFormat]}
      />
      <Button label="Sign in" isBusy={verification.isPending} onPress={submitCode} />
      <ErrorNotice message={resend.errorMessage} />
      <Column>
        {secondsUntilResend > 0 ? (
          <Column minHeight={44} justifyContent="center">
            <Hint>{`Resend code in 0:${String(secondsUntilResend).padStart(2, '0')}`}</Hint>
          </Column>
        ) : (
          <Button
            label="Resend code"
            variant="plain"
            isBusy={resend.isPending}
            onPress={resend.run}
          />
        )}
        <Button label="Use another email" variant="plain" onPress={onBack} />
      </Column>
    </Column>
  );
}
