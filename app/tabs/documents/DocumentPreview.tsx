import type { Expense } from '@waystamp/domain/records';
import { useState, type ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Column } from '../../components/Stack';
import { useAttachments } from '../../data/hooks/attachments';
import { DocumentFrame } from './DocumentFrame';
import { DocumentListStatus } from './DocumentListStatus';
import { DocumentPager } from './DocumentPager';
import { DocumentViewer } from './viewer/DocumentViewer';
import { PdfPreview } from './viewer/PdfView';
import { PhotoPreview } from './viewer/PhotoView';

const PREVIEW_HEIGHT = 250;

/** Covers the whole preview. */
function OpenButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      aria-label="View document"
      position="absolute"
      top={0}
      left={0}
      width="100%"
      height="100%"
      alignItems="flex-end"
      padding="sm"
      borderRadius="card"
      outlineOffset={-2}
      onPress={onPress}
    >
      <Column padding={7} borderRadius="full" backgroundColor="surface">
        <Icon name="expand-outline" size={18} />
      </Column>
    </Pressable>
  );
}

interface Props {
  expense: Expense;
  /** Grows to the height of its parent. */
  fill?: boolean;
}

export function DocumentPreview({ expense, fill = false }: Props): ReactElement {
  const { items: attachments, status } = useAttachments(expense);
  const [selectedId, setSelectedId] = useState<string>();
  const [viewedId, setViewedId] = useState<string>();
  const index = Math.max(
    0,
    attachments.findIndex(({ id }) => id === selectedId),
  );
  const attachment = attachments[index];
  const Preview = attachment?.mime === 'application/pdf' ? PdfPreview : PhotoPreview;

  return (
    <Column
      flexGrow={fill ? 1 : 0}
      borderRadius="card"
      backgroundColor="surface-muted"
      overflow="hidden"
    >
      <Column position="relative" flexGrow={1} minHeight={PREVIEW_HEIGHT}>
        {attachment ? (
          <DocumentFrame key={attachment.id} attachment={attachment}>
            {(viewProps) => (
              <Column position="relative" flex={1} backgroundColor="document-backdrop">
                <Preview {...viewProps} />
                <OpenButton onPress={() => setViewedId(attachment.id)} />
              </Column>
            )}
          </DocumentFrame>
        ) : (
          <DocumentListStatus status={status} />
        )}
      </Column>
      <Column alignItems="center">
        <DocumentPager attachments={attachments} index={index} onSelect={setSelectedId} />
      </Column>
      <DocumentViewer
        attachments={attachments}
        viewedId={viewedId}
        onViewedIdChange={setViewedId}
      />
    </Column>
  );
}
