import { MAX_ATTACHMENT_COUNT } from '@waystamp/domain/limits';
import type { Expense } from '@waystamp/domain/records';
import { useEffect, useId, useState, type ReactElement, type Ref } from 'react';

import { Button } from '../../components/Button';
import { Field, type Focusable } from '../../components/form/Field';
import { useFocusableView } from '../../components/form/useFocusableView';
import { Row } from '../../components/Stack';
import { useAttachments } from '../../data/hooks/attachments';
import { AddDocumentButton } from './AddDocumentButton';
import { DocumentLoading } from './DocumentLoading';
import { RemoveButton } from './RemoveButton';
import { SourceSheet } from './SourceSheet';
import { Thumbnail, ThumbnailTile } from './Thumbnail';
import { useDocumentEditing } from './useDocumentEditing';
import { DocumentViewer } from './viewer/DocumentViewer';

interface Props {
  expense: Pick<Expense, 'id' | 'owner_id'>;
  error?: string;
  /** Saves the current values as a draft, before a phone's camera opens or a file is attached. */
  onBeforePick: () => Promise<void>;
  /** A submission while `isPreparing` would leave out the files that are still being converted. */
  onPreparingChange?: (isPreparing: boolean) => void;
  ref?: Ref<Focusable>;
}

export function DocumentsField({
  expense,
  error,
  onBeforePick,
  onPreparingChange,
  ref,
}: Props): ReactElement {
  const { items: attachments } = useAttachments(expense);
  const { preparingCount, errorMessages, unsavedFiles, addFiles, removeDocument } =
    useDocumentEditing({
      expenseId: expense.id,
      attachmentCount: attachments.length,
      saveDraft: onBeforePick,
    });
  const [pickRequest, setPickRequest] = useState<{ replacedId?: string }>();
  const [viewedId, setViewedId] = useState<string>();
  const addButtonRef = useFocusableView(ref);
  const messageId = useId();
  const isPreparing = preparingCount > 0;
  const errorMessage = [...errorMessages, error].filter(Boolean).join('\n') || undefined;

  useEffect(() => {
    onPreparingChange?.(isPreparing);
  }, [isPreparing, onPreparingChange]);

  return (
    <Field
      label="Documents"
      labelNote={`${attachments.length} of ${MAX_ATTACHMENT_COUNT}`}
      error={errorMessage}
      messageId={messageId}
    >
      <Row gap="sm" flexWrap="wrap">
        {attachments.map((attachment, index) => (
          <Thumbnail
            key={attachment.id}
            attachment={attachment}
            number={index + 1}
            onOpen={() => setViewedId(attachment.id)}
            onPickAgain={() => setPickRequest({ replacedId: attachment.id })}
          >
            <RemoveButton
              number={index + 1}
              onRemove={() =>
                void removeDocument(attachment.id).then(() => addButtonRef.current?.focus())
              }
            />
          </Thumbnail>
        ))}
        {Array.from({ length: Math.min(preparingCount, MAX_ATTACHMENT_COUNT) }, (_, index) => (
          <ThumbnailTile key={index}>
            <DocumentLoading label="Preparing document" />
          </ThumbnailTile>
        ))}
        <AddDocumentButton
          ref={addButtonRef}
          isFull={attachments.length + preparingCount >= MAX_ATTACHMENT_COUNT}
          errorId={errorMessage && messageId}
          onPress={() => setPickRequest({})}
        />
      </Row>
      {unsavedFiles.length > 0 && (
        <Button
          label="Try saving again"
          variant="outlined"
          onPress={() => void addFiles(unsavedFiles)}
        />
      )}
      {pickRequest && (
        <SourceSheet
          cameraRequest={{
            userId: expense.owner_id,
            expenseId: expense.id,
            saveDraft: onBeforePick,
          }}
          onPicked={(files) => void addFiles(files, pickRequest.replacedId)}
          onClose={() => setPickRequest(undefined)}
        />
      )}
      <DocumentViewer
        attachments={attachments}
        viewedId={viewedId}
        onViewedIdChange={setViewedId}
      />
    </Field>
  );
}
