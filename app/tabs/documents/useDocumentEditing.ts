import { MAX_ATTACHMENT_COUNT } from '@waystamp/domain/limits';
import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import { useCommands } from '../../data/hooks/session';
import type { PickedFile } from '../../device/documents/types';
import { attachFiles } from './attachFiles';

interface Options {
  expenseId: string;
  attachmentCount: number;
  saveDraft: () => Promise<void>;
}

interface DocumentEditing {
  /** Picked files that are neither attached nor refused yet. */
  preparingCount: number;
  /** Why files of the latest pick were refused, or why a removal failed. */
  errorMessages: string[];
  /** Files of the latest pick that the device had no space for. */
  unsavedFiles: PickedFile[];
  /** `replacedId` is a lost attachment, which the first accepted file replaces. */
  addFiles: (files: PickedFile[], replacedId?: string) => Promise<void>;
  removeDocument: (attachmentId: string) => Promise<void>;
}

export function useDocumentEditing({
  expenseId,
  attachmentCount,
  saveDraft,
}: Options): DocumentEditing {
  const commands = useCommands();
  // A store, like the attachments, so that a placeholder goes in the frame its thumbnail appears.
  const [preparingCountStore] = useState(() => createStore<number>(() => 0));
  const preparingCount = useStore(preparingCountStore);
  const [errorMessages, setErrorMessages] = useState<string[]>([]);
  const [unsavedFiles, setUnsavedFiles] = useState<PickedFile[]>([]);
  const freeSlotCount = MAX_ATTACHMENT_COUNT - attachmentCount - preparingCount;

  async function addFiles(files: PickedFile[], replacedId?: string): Promise<void> {
    setErrorMessages([]);
    setUnsavedFiles([]);
    preparingCountStore.setState((count) => count + files.length);
    let isFirstDocument = true;
    const remainingFiles = await attachFiles(files, {
      freeSlotCount: freeSlotCount + (replacedId ? 1 : 0),
      async saveDocument(document) {
        // Only now, so that a pick in which every file is refused creates no draft.
        if (isFirstDocument) {
          await saveDraft();
          if (replacedId) await commands.removeAttachment(expenseId, replacedId);
          isFirstDocument = false;
        }
        await commands.addAttachment(expenseId, document);
      },
      onSettled(refusalMessage) {
        preparingCountStore.setState((count) => count - 1);
        if (refusalMessage) setErrorMessages((messages) => [...messages, refusalMessage]);
      },
    });
    setUnsavedFiles(remainingFiles);
  }

  async function removeDocument(attachmentId: string): Promise<void> {
    setErrorMessages([]);
    try {
      await commands.removeAttachment(expenseId, attachmentId);
    } catch {
      setErrorMessages(['The document could not be removed. Try again.']);
    }
  }

  return { preparingCount, errorMessages, unsavedFiles, addFiles, removeDocument };
}
