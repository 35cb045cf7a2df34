import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { showToast } from '../../components/Toast';
import { useCommands } from '../../data/hooks/session';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { AsyncAction } from '../../hooks/useAsyncAction';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { usePushPermission } from '../push/usePushPermission';
import type { DraftEditor } from './useDraftEditor';

const SUBMITTED_MESSAGES = { trip: 'Trip sent for approval', expense: 'Expense sent for approval' };

export function useSubmission<Values extends FieldValues>({
  itemType,
  id,
  form,
  saveDraft,
}: DraftEditor<Values>): AsyncAction {
  const navigation = useAppNavigation();
  const commands = useCommands();
  const { offerPush } = usePushPermission();
  return useFormSubmission(form, async () => {
    Keyboard.dismiss();
    try {
      await saveDraft();
      await commands.submitItem(itemType, id);
    } catch (error) {
      // The user may have left during a long upload, and with them the footer's error.
      if (!navigation.isFocused())
        showToast(`Not submitted. The ${itemType} is still a draft.`, 'alert-circle');
      throw error;
    }
    showToast(SUBMITTED_MESSAGES[itemType]);
    offerPush();
  });
}
