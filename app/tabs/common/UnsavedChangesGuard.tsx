import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Sheet } from '../../components/Sheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { DiscardChangesPrompt } from './DiscardChangesPrompt';

/** Asks before a screen with unsaved input closes, by button, gesture or Android's back button. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const keepEditing = (): void => setBlockedAction(undefined);
  return (
    <Sheet title="Discard your changes?" onClose={keepEditing}>
      <DiscardChangesPrompt
        onDiscard={() => navigation.dispatch(blockedAction)}
        onKeepEditing={keepEditing}
      />
    </Sheet>
  );
}
