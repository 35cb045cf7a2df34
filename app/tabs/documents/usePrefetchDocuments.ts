import type { Expense } from '@waystamp/domain/records';
import { useEffect } from 'react';

import { useAttachments } from '../../data/hooks/attachments';
import { useCommands } from '../../data/hooks/session';

/** Puts the first document of `expense` in the device cache, so it is on screen as the item opens. */
export function usePrefetchDocuments(expense: Expense | undefined): void {
  const commands = useCommands();
  const [firstAttachment] = useAttachments(expense).items;

  useEffect(() => {
    // The preview reads the file again, and reports a failure then.
    if (firstAttachment) commands.readAttachment(firstAttachment).catch(() => undefined);
  }, [commands, firstAttachment]);
}
