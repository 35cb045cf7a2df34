import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';

interface Props {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function DiscardChangesPrompt({ onDiscard, onKeepEditing }: Props): ReactElement {
  return (
    <>
      <Notice tone="warning" message="What you entered has not been saved." />
      <ButtonRow>
        <Button label="Discard" variant="outlined" isDestructive onPress={onDiscard} />
        <Button label="Keep editing" onPress={onKeepEditing} />
      </ButtonRow>
    </>
  );
}
