import { INVALID_EMAIL_MESSAGE, isEmailAddress, normalizeEmail } from '@waystamp/domain/signIn';
import { useState, type ReactElement } from 'react';
import { Button } from '../components/Button';
import { TextField } from '../components/form/TextField';
import { Heading } from '../components/Heading';
import { Hint } from '../components/Hint';
import { Logo } from '../components/Logo';
import { Notice } from '../components/Notice';
import { Column } from '../components/Stack';
import { Text } from '../components/Text';
import { useAsyncAction } from '../hooks/useAsyncAction';

interface Props {
  initialEmail: string;
  /** Shown until the first attempt. */
  notice: string | undefined;
  onContinue: (email: string) => Promise<void>;
}

export function EmailStep({ initialEmail, notice, onContinue }: Props): ReactElement {
  const [emailText, setEmailText] = useState(initialEmail);
  const [hasAttempted, setHasAttempted] = useState(false);
  const request = useAsyncAction(onContinue);
  const email = normalizeEmail(emailText);
  const isValid = isEmailAddress(email);

  function submitEmail(): void {
    setHasAttempted(true);
    if (isValid) request.run(email);
  }

  return (
    <>
      <Column flexGrow={1} minHeight={24} />
      <Logo />
      <Column gap="xs" paddingTop="xl" paddingBottom="xxl">
        <Heading size="display" level={1}>
          Waystamp
        </Heading>
        <Text variant="lead" muted>
          Trips approved. Expenses settled.
        </Text>
      </Column>
      <Column gap="lg">
        {notice !== undefined && !hasAttempted && <Notice tone="warning" message={notice} />}
        <TextField
          label="Organization email"
          value={emailText}
          onChange={(text) => {
            setEmailText(text);
            request.clearFailure();
          }}
          error={hasAttempted && !isValid ? INVALID_EMAIL_MESSAGE : request.errorMessage}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submitEmail}
        />
        <Button label="Continue" isBusy={request.isPending} onPress={submitEmail} />
      </Column>
      <Column flexGrow={2.5} minHeight={24} />
      <Hint>Your administrator creates your account.</Hint>
    </>
  );
}
