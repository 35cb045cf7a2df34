import type { Expense } from '@waystamp/domain/records';
import { useState, type ReactElement } from 'react';

import { Column, Row } from '../../components/Stack';
import { useAttachments } from '../../data/hooks/attachments';
import { DocumentListStatus } from './DocumentListStatus';
import { Thumbnail, THUMBNAIL_HEIGHT } from './Thumbnail';
import { DocumentViewer } from './viewer/DocumentViewer';

export function DocumentThumbnails({ expense }: { expense: Expense }): ReactElement {
  const { items: attachments, status } = useAttachments(expense);
  const [viewedId, setViewedId] = useState<string>();

  if (attachments.length === 0) {
    return (
      <Column minHeight={THUMBNAIL_HEIGHT} borderRadius="control" backgroundColor="surface-muted">
        <DocumentListStatus status={status} />
      </Column>
    );
  }
  return (
    <>
      <Row gap="sm" flexWrap="wrap">
        {attachments.map((attachment, index) => (
          <Thumbnail
            key={attachment.id}
            attachment={attachment}
            number={index + 1}
            onOpen={() => setViewedId(attachment.id)}
          />
        ))}
      </Row>
      <DocumentViewer
        attachments={attachments}
        viewedId={viewedId}
        onViewedIdChange={setViewedId}
      />
    </>
  );
}
