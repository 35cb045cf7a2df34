import type { Item } from '@waystamp/domain/records';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';

/** Tells the owner of a returned item what the reviewer asks for. */
export function ReturnNotice({ item }: { item: Item | undefined }): ReactElement | null {
  const lastEntry = item?.timeline.at(-1);
  if (lastEntry?.action !== 'return') return null;
  return (
    <Notice
      tone="warning"
      icon="arrow-undo-outline"
      title={`${lastEntry.actor_name} asks for a change.`}
    >
      <Text color="warning">{lastEntry.comment}</Text>
    </Notice>
  );
}
