import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ActionSheet } from './ActionSheet';

interface Props extends PropsWithChildren {
  label: string;
  question: string;
  consequence: string;
  worksOffline?: boolean;
  onConfirm: () => Promise<void>;
}

/** A destructive action that first says what it will do. `children` are fields of its sheet. */
export function ConfirmButton({
  label,
  question,
  consequence,
  worksOffline,
  onConfirm,
  children,
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const action = useAsyncAction(async () => {
    await onConfirm();
    setIsOpen(false);
  });

  function openSheet(): void {
    action.clearFailure();
    setIsOpen(true);
  }

  return (
    <>
      <Button label={label} variant="plain" isDestructive onPress={openSheet} />
      {isOpen && (
        <ActionSheet
          title={question}
          message={consequence}
          confirmLabel={label}
          action={action}
          isDestructive
          worksOffline={worksOffline}
          onClose={() => setIsOpen(false)}
        >
          {children}
        </ActionSheet>
      )}
    </>
  );
}
