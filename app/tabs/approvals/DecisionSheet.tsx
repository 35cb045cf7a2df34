import type { Decision, Item } from '@waystamp/domain/records';
import { commentSchema, findSchemaError } from '@waystamp/domain/schemas';
import { isCommentMissing } from '@waystamp/domain/transitions';
import { useState, type ReactElement } from 'react';
import { TextField } from '../../components/form/TextField';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { describeFailure } from '../../messages/describeFailure';
import { ActionSheet } from '../common/ActionSheet';

function getSheetTexts(
  decision: Decision,
  item: Item,
): { title: string; message: string; confirmLabel: string } {
  const ownerName = item.owner_name ?? 'The employee';
  return {
    approve: {
      title: 'Approve with a comment',
      message: `${ownerName} sees it with your approval.`,
      confirmLabel: 'Approve',
    },
    return: {
      title: 'Return for changes',
      message: `${ownerName} can edit this ${item.item_type} and submit it again.`,
      confirmLabel: 'Return',
    },
    reject: {
      title: `Reject this ${item.item_type}`,
      message: `This is final: ${ownerName} cannot submit it again. To ask for a change, use Return.`,
      confirmLabel: 'Reject',
    },
  }[decision];
}

interface Props {
  decision: Decision;
  item: Item;
  comment: string;
  onCommentChange: (comment: string) => void;
  onDecide: (seenItem: Item) => Promise<void>;
  onClose: () => void;
}

export function DecisionSheet({
  decision,
  item,
  comment,
  onCommentChange,
  onDecide,
  onClose,
}: Props): ReactElement {
  // The sheet covers the item, so the decision applies to the revision seen when it opened.
  const [seenItem] = useState(item);
  const [hasAttempted, setHasAttempted] = useState(false);
  const lengthError = findSchemaError(commentSchema, comment);
  const isMissing = isCommentMissing(decision, comment);
  const action = useAsyncAction(async () => {
    setHasAttempted(true);
    if (!isMissing && lengthError === undefined) await onDecide(seenItem);
  });

  return (
    <ActionSheet
      {...getSheetTexts(decision, item)}
      action={action}
      isDestructive={decision === 'reject'}
      onClose={onClose}
    >
      <TextField
        label="Comment"
        value={comment}
        onChange={onCommentChange}
        error={
          hasAttempted && isMissing ? describeFailure({ reason: 'comment_required' }) : lengthError
        }
        multiline
        autoFocus
      />
    </ActionSheet>
  );
}
