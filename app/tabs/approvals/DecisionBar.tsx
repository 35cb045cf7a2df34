import type { Decision, Item } from '@waystamp/domain/records';
import { canApplyAction, TRANSITIONS } from '@waystamp/domain/transitions';
import {
  useEffect,
  useEffectEvent,
  useState,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { showToast } from '../../components/Toast';
import { useAttachments } from '../../data/hooks/attachments';
import { useCommands, useCurrentUser, useIsOnline, useToday } from '../../data/hooks/session';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { describeFailure, NEEDS_CONNECTION } from '../../messages/describeFailure';
import { joinDetails } from '../../messages/joinDetails';
import { formatItemAmount } from '../items/itemLabels';
import { STATUS_STYLES } from '../items/statusStyles';
import { DecisionSheet } from './DecisionSheet';
import { useIsSettled } from './useIsSettled';

interface Props {
  item: Item;
  Container: ComponentType<PropsWithChildren>;
  onDecided?: () => void;
}

/** Approve, Reject and Return for one item. Mount it with the item's id as its key. */
export function DecisionBar({ item, Container, onDecided }: Props): ReactElement {
  const commands = useCommands();
  const userId = useCurrentUser().id;
  const isOnline = useIsOnline();
  const canDecide = canApplyAction(item, 'approve', userId, useToday());
  const attachments = useAttachments(item.item_type === 'expense' ? item : undefined);
  const isSettled = useIsSettled(`${item.id} ${item.revision}`);
  const [sheetDecision, setSheetDecision] = useState<Decision>();
  const [approvalComment, setApprovalComment] = useState('');
  const [refusalComment, setRefusalComment] = useState('');
  const [hasDecided, setHasDecided] = useState(false);
  const sheetComment = sheetDecision === 'approve' ? approvalComment : refusalComment;

  // An effect, so that a late reply does not advance once the user has opened another item.
  const notifyDecided = useEffectEvent(() => onDecided?.());
  useEffect(() => {
    if (hasDecided) notifyDecided();
  }, [hasDecided]);

  async function applyDecision(
    seenItem: Item,
    decision: Decision,
    commentText: string,
  ): Promise<void> {
    await commands.applyAction(seenItem, decision, commentText.trim() || null);
    const statusLabel = STATUS_STYLES[TRANSITIONS[decision].to].label;
    showToast(`${statusLabel}: ${joinDetails(formatItemAmount(seenItem), seenItem.owner_name)}`);
    setSheetDecision(undefined);
    setApprovalComment('');
    setRefusalComment('');
    setHasDecided(true);
  }

  const approval = useAsyncAction(() => applyDecision(item, 'approve', approvalComment));
  const buttonProps = { disabled: !isOnline, isLocked: approval.isPending };
  const lastEntry = item.timeline.at(-1);
  const showsButtons = canDecide || approval.isPending;
  return (
    <>
      {showsButtons && (
        <Container>
          <ErrorNotice message={approval.errorMessage} />
          {isOnline ? (
            <Row justifyContent="center" marginTop={-10} marginBottom={-6}>
              <Button
                label={approvalComment.trim() ? 'Edit comment' : 'Add comment'}
                icon="chatbubble-outline"
                variant="plain"
                {...buttonProps}
                onPress={() => setSheetDecision('approve')}
              />
            </Row>
          ) : (
            <Hint>{NEEDS_CONNECTION}</Hint>
          )}
          <Row gap="sm" flexWrap="wrap">
            <Button
              label="Reject"
              variant="outlined"
              isDestructive
              flexGrow={1}
              paddingHorizontal="md"
              {...buttonProps}
              onPress={() => setSheetDecision('reject')}
            />
            <Button
              label="Return"
              variant="outlined"
              flexGrow={1}
              paddingHorizontal="md"
              {...buttonProps}
              onPress={() => setSheetDecision('return')}
            />
            <Button
              label="Approve"
              icon="checkmark"
              flexGrow={5}
              paddingHorizontal="md"
              disabled={!isOnline}
              isLocked={!isSettled || attachments.status === 'loading'}
              isBusy={approval.isPending}
              onPress={approval.run}
            />
          </Row>
        </Container>
      )}
      {!showsButtons &&
        item.status !== 'submitted' &&
        lastEntry &&
        lastEntry.actor_id !== userId && (
          <Container>
            <Notice
              tone="info"
              icon="information-circle-outline"
              message={describeFailure({
                reason: 'already_decided',
                status: item.status,
                actorName: lastEntry.actor_name,
              })}
            />
          </Container>
        )}
      {sheetDecision && (
        <DecisionSheet
          decision={sheetDecision}
          item={item}
          comment={sheetComment}
          onCommentChange={sheetDecision === 'approve' ? setApprovalComment : setRefusalComment}
          onDecide={(seenItem) => applyDecision(seenItem, sheetDecision, sheetComment)}
          onClose={() => setSheetDecision(undefined)}
        />
      )}
    </>
  );
}
