import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Hint } from '../../components/Hint';
import { ErrorNotice } from '../../components/Notice';
import { ScreenFooter } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useDraftState } from '../../data/hooks/drafts';
import { useCurrentUser, useIsOnline } from '../../data/hooks/session';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { describeFailure, NEEDS_CONNECTION } from '../../messages/describeFailure';
import { EDITOR_ROUTES } from '../../navigation/routes';
import { ConflictNotice } from '../items/ConflictNotice';
import type { DraftEditor } from './useDraftEditor';

interface Props<Values extends FieldValues> {
  editor: DraftEditor<Values>;
  submission: AsyncAction;
  canSave: boolean;
  /** Disables Submit, and says why. */
  submitBlocker?: string;
}

export function EditorFooter<Values extends FieldValues>({
  editor,
  submission,
  canSave,
  submitBlocker,
}: Props<Values>): ReactElement {
  const { itemType, id, saveDraft } = editor;
  const navigation = useAppNavigation();
  const approverName = useCurrentUser().approver_name;
  const { hasSaveFailed } = useDraftState(itemType, id);
  const blocker = useIsOnline() ? submitBlocker : NEEDS_CONNECTION;

  const save = useAsyncAction(async () => {
    await saveDraft();
    showToast('Draft saved');
    // A second tap during the closing transition must not close the screen beneath.
    if (navigation.isFocused()) navigation.goBack();
  });

  const saveError = hasSaveFailed ? describeFailure({ reason: 'storage_full' }) : save.errorMessage;
  return (
    <ScreenFooter>
      <ConflictNotice
        itemType={itemType}
        id={id}
        onResolved={(resolvedId) => navigation.replace(EDITOR_ROUTES[itemType], { id: resolvedId })}
      />
      <ErrorNotice message={saveError ?? submission.errorMessage} />
      <Hint>{blocker ?? `Goes to ${approverName ?? 'your department’s approvers'}`}</Hint>
      <ButtonRow>
        <Button label="Save draft" variant="outlined" disabled={!canSave} onPress={save.run} />
        <Button
          label="Submit"
          disabled={blocker !== undefined}
          isBusy={submission.isPending}
          onPress={submission.run}
        />
      </ButtonRow>
    </ScreenFooter>
  );
}
