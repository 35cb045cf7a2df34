import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Hint } from '../../components/Hint';
import { ErrorNotice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../data/hooks/session';
import type { AsyncAction } from '../../hooks/useAsyncAction';
import { NEEDS_CONNECTION } from '../../messages/describeFailure';
import { DiscardChangesPrompt } from './DiscardChangesPrompt';

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
  confirmLabel: string;
  action: Pick<AsyncAction, 'run' | 'isPending' | 'errorMessage'>;
  isDestructive?: boolean;
  worksOffline?: boolean;
  /** Makes the sheet ask before it closes. */
  hasUnsavedInput?: boolean;
  onClose: () => void;
}

/** A sheet that ends in one action. A failure is shown in it, and its fields keep their text. */
export function ActionSheet({
  title,
  message,
  confirmLabel,
  action,
  isDestructive,
  worksOffline = false,
  hasUnsavedInput = false,
  onClose,
  children,
}: Props): ReactElement {
  const isAvailable = useIsOnline() || worksOffline;
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  function requestClose(): void {
    // Closing during the action would hide its failure.
    if (action.isPending) return;
    if (hasUnsavedInput) setIsConfirmingClose(true);
    else onClose();
  }

  return (
    <Sheet title={title} onClose={requestClose}>
      {message !== undefined && <Text muted>{message}</Text>}
      {children}
      <ErrorNotice message={action.errorMessage} />
      {!isAvailable && <Hint>{NEEDS_CONNECTION}</Hint>}
      {isConfirmingClose ? (
        <DiscardChangesPrompt
          onDiscard={onClose}
          onKeepEditing={() => setIsConfirmingClose(false)}
        />
      ) : (
        <ButtonRow>
          <Button label="Back" variant="outlined" onPress={requestClose} />
          <Button
            label={confirmLabel}
            isDestructive={isDestructive}
            disabled={!isAvailable}
            isBusy={action.isPending}
            onPress={action.run}
          />
        </ButtonRow>
      )}
    </Sheet>
  );
}
