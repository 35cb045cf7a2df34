import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { toFailure } from '../../data/failure';
import type { AttachmentView } from '../../data/hooks/attachments';
import { useCommands, useIsOnline } from '../../data/hooks/session';
import { findPdfProblem } from '../../device/documents/findPdfProblem';
import { createTemporaryFile } from '../../device/documents/temporaryFile';
import type { PdfProblem, TemporaryFile } from '../../device/documents/types';

export type DocumentProblem =
  PdfProblem | 'load_failed' | 'offline' | 'media_store_missing' | 'lost' | 'elsewhere';

export interface DocumentFile {
  bytes: Uint8Array;
  uri: string;
}

/** The document is loading while it has neither `file` nor `problem`. */
interface LoadResult {
  file?: DocumentFile;
  problem?: DocumentProblem;
}

interface DocumentFileState extends LoadResult {
  retry: () => void;
  /** For a view that fails to decode `file`. */
  reportProblem: (problem: DocumentProblem) => void;
}

/**
 * Loads a document for display, and again after a failure when the connection returns. `file.uri`
 * is released on unmount, and so at sign-out. Key the calling component by `attachment.id`.
 */
export function useDocumentFile(attachment: AttachmentView): DocumentFileState {
  const { mime, state } = attachment;
  const commands = useCommands();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<LoadResult>({});
  const [retryCount, setRetryCount] = useState(0);
  const [wasOnline, setWasOnline] = useState(isOnline);
  const isAbsent = state === 'lost' || state === 'elsewhere';

  const readBytes = useEffectEvent(() => commands.readAttachment(attachment));
  const reportProblem = useCallback((problem: DocumentProblem) => setResult({ problem }), []);

  function retryLoad(): void {
    setResult({});
    setRetryCount(retryCount + 1);
  }

  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline && result.problem === 'load_failed') retryLoad();
  }

  useEffect(() => {
    if (isAbsent) return;
    let isCurrent = true;
    let temporaryFile: TemporaryFile | undefined;

    async function loadFile(): Promise<void> {
      const bytes = await readBytes();
      const problem = mime === 'application/pdf' ? await findPdfProblem(bytes) : undefined;
      if (!isCurrent) return;
      if (problem) return setResult({ problem });
      temporaryFile = createTemporaryFile(bytes, mime);
      setResult({ file: { bytes, uri: temporaryFile.uri } });
    }

    loadFile().catch((error: unknown) => {
      if (!isCurrent) return;
      const { reason } = toFailure(error);
      setResult({ problem: reason === 'media_store_missing' ? reason : 'load_failed' });
    });
    return () => {
      isCurrent = false;
      temporaryFile?.release();
    };
  }, [mime, isAbsent, retryCount]);

  const actions = { retry: retryLoad, reportProblem };
  if (isAbsent) return { problem: state, ...actions };
  if (result.problem === 'load_failed' && !isOnline) return { problem: 'offline', ...actions };
  return { ...result, ...actions };
}
