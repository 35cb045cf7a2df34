import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Sheet } from '../../components/Sheet';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';

interface Props {
  /** The document's position in its expense, from 1. */
  number: number;
  onRemove: () => void;
}

/** The cross on a thumbnail. It asks first, because a camera photo has no other copy. */
export function RemoveButton({ number, onRemove }: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);

  function confirmRemoval(): void {
    closeSheet();
    onRemove();
  }

  return (
    <>
      <Pressable
        aria-label={`Remove document ${number}`}
        position="absolute"
        top={-4}
        right={-4}
        alignItems="flex-end"
        padding={7}
        borderRadius="control"
        outlineOffset={-2}
        onPress={() => setIsConfirming(true)}
      >
        <Column
          width={22}
          height={22}
          alignItems="center"
          justifyContent="center"
          borderRadius="full"
          borderWidth={1}
          borderColor="control-border"
          backgroundColor="surface"
        >
          <Icon name="close" size={14} />
        </Column>
      </Pressable>
      {isConfirming && (
        <Sheet title={`Remove document ${number}?`} onClose={closeSheet}>
          <Text muted>It will be deleted from this expense.</Text>
          <ButtonRow>
            <Button label="Keep" variant="outlined" onPress={closeSheet} />
            <Button label="Remove" isDestructive onPress={confirmRemoval} />
          </ButtonRow>
        </Sheet>
      )}
    </>
  );
}
