import type { Item } from '@waystamp/domain/records';
import type { PropsWithChildren, ReactElement } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { Screen, ScreenContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDraftState } from '../../data/hooks/drafts';
import { ScreenHeader } from '../common/ScreenHeader';
import { DiscardButton } from '../items/DiscardButton';
import { ReturnNotice } from '../items/ReturnNotice';
import { EditorFooter } from './EditorFooter';
import type { DraftEditor } from './useDraftEditor';

interface Props<Values extends FieldValues> extends PropsWithChildren {
  title: string;
  editor: DraftEditor<Values>;
  initialItem: Item | undefined;
  submitBlocker?: string;
}

const LOCATION_LABELS = { none: '', device: 'Saved on this device', server: 'Saved' };

/** The frame that the trip and expense editors share. `children` are the fields. */
export function EditorLayout<Values extends FieldValues>({
  title,
  editor,
  initialItem,
  submitBlocker,
  children,
}: Props<Values>): ReactElement {
  const { location, hasSaveFailed } = useDraftState(editor.itemType, editor.id);
  const canDiscard = initialItem ? initialItem.status === 'draft' : location !== 'none';
  return (
    <Screen
      header={
        <ScreenHeader title={title} isEditor>
          <Text variant="caption" color={hasSaveFailed ? 'danger' : 'color-muted'}>
            {hasSaveFailed ? 'Not saved' : LOCATION_LABELS[location]}
          </Text>
        </ScreenHeader>
      }
      footer={<EditorFooter editor={editor} submitBlocker={submitBlocker} />}
    >
      <ScreenContent>
        <ReturnNotice item={initialItem} />
        <FormProvider {...editor.form}>{children}</FormProvider>
        {canDiscard && <DiscardButton itemType={editor.itemType} id={editor.id} />}
      </ScreenContent>
    </Screen>
  );
}
