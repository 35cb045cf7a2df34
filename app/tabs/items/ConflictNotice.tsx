import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useDraftState } from '../../data/hooks/drafts';
import { useCommands } from '../../data/hooks/session';
import type { ItemReference } from '../../navigation/routes';
import { ConflictSheet } from './ConflictSheet';

interface Props extends ItemReference {
  /** Receives the id of the item that now holds the chosen text. */
  onResolved: (id: string) => void;
}

export function ConflictNotice({ itemType, id, onResolved }: Props): ReactElement | null {
  const commands = useCommands();
  const { conflict } = useDraftState(itemType, id);
  const [isOpen, setIsOpen] = useState(false);
  if (!conflict) return null;

  async function resolveConflict(choice: 'local' | 'remote'): Promise<void> {
    const resolvedId = await commands.resolveConflict(itemType, id, choice);
    setIsOpen(false);
    onResolved(resolvedId);
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="git-compare-outline"
        title="Also changed on another device."
        message="Both versions are kept until you choose."
      >
        <Button
          label="Compare versions"
          variant="outlined"
          alignSelf="flex-start"
          onPress={() => setIsOpen(true)}
        />
      </Notice>
      {isOpen && (
        <ConflictSheet
          id={id}
          {...conflict}
          onResolve={resolveConflict}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
