import { usePreventRemove } from '@react-navigation/native';
import type { Item } from '@waystamp/domain/records';
import type { PropsWithChildren, ReactElement } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { FormLockContext } from '../../components/form/FormField';
import { Screen, ScreenContent } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useDraftState } from '../../data/hooks/drafts';
import { ScreenHeader } from '../common/ScreenHeader';
import { DiscardButton } from '../items/DiscardButton';
import { ReturnNotice } from '../items/ReturnNotice';
import { EditorFooter } from './EditorFooter';
import type { DraftEditor } from './useDraftEditor';
import { useSubmission } from './useSubmission';

interface Props<Values extends FieldValues> extends PropsWithChildren {
  title: string;
  editor: DraftEditor<Values>;
  initialItem: Item | undefined;
  submitBlocker?: string;
  /** Picked files are not stored yet, so the editor can neither close nor submit. */
  isPreparingFiles?: boolean;
}

const PREPARING_MESSAGE = 'Preparing documents…';
const LOCATION_LABELS = { none: '', device: 'Saved on this device', server: 'Saved' };

/** The frame that the trip and expense editors share. `children` are the fields. */
export function EditorLayout<Values extends FieldValues>({
  title,
  editor,
  initialItem,
  submitBlocker,
  isPreparingFiles = false,
  children,
}: Props<Values>): ReactElement {
  const { location, hasSaveFailed } = useDraftState(editor.itemType, editor.id);
  const canDiscard = initialItem ? initialItem.status === 'draft' : location !== 'none';
  const submission = useSubmission(editor);
  const isBusy = isPreparingFiles || submission.isPending;
  usePreventRemove(isPreparingFiles, () => showToast(PREPARING_MESSAGE, 'hourglass-outline'));

  return (
    <Screen
      header={
        <ScreenHeader title={title} isEditor>
          <Text variant="caption" color={hasSaveFailed ? 'danger' : 'color-muted'}>
            {hasSaveFailed ? 'Not saved' : LOCATION_LABELS[location]}
          </Text>
        </ScreenHeader>
      }
      footer={
        <EditorFooter
          editor={editor}
          submission={submission}
          canSave={!isBusy}
          submitBlocker={isPreparingFiles ? PREPARING_MESSAGE : submitBlocker}
        />
      }
    >
      <ScreenContent>
        <ReturnNotice item={initialItem} />
        <FormProvider {...editor.form}>
          <FormLockContext value={submission.isPending}>
            <Column gap="md" {...(submission.isPending && { pointerEvents: 'none', opacity: 0.6 })}>
              {children}
            </Column>
          </FormLockContext>
        </FormProvider>
        {canDiscard && !isBusy && <DiscardButton itemType={editor.itemType} id={editor.id} />}
      </ScreenContent>
    </Screen>
  );
}
