import { useState, type ReactElement } from 'react';

import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { AttachmentView } from '../../../data/hooks/attachments';
import { DocumentFrame } from '../DocumentFrame';
import { IS_PDF_ZOOM_CONTROLLED, PdfView } from './PdfView';
import { PhotoView } from './PhotoView';
import type { PagePosition } from './types';
import { clampValue, MAX_ZOOM, MIN_ZOOM, type ZoomProps } from './zoom';

const ZOOM_STEP = 1.5;

function ZoomButtons({ zoom, onZoomChange }: ZoomProps): ReactElement {
  const zoomBy = (factor: number): void =>
    onZoomChange(clampValue(zoom * factor, MIN_ZOOM, MAX_ZOOM));
  // Not `disabled`, which would drop the keyboard focus as the limit is reached.
  const limitProps = { 'aria-disabled': true, opacity: 0.4 };
  return (
    <Row>
      <IconButton
        icon="remove"
        label="Zoom out"
        onPress={() => zoomBy(1 / ZOOM_STEP)}
        {...(zoom <= MIN_ZOOM && limitProps)}
      />
      <Text variant="caption" strong tabular textAlign="center" minWidth={44}>
        {`${Math.round(zoom * 100)}%`}
      </Text>
      <IconButton
        icon="add"
        label="Zoom in"
        onPress={() => zoomBy(ZOOM_STEP)}
        {...(zoom >= MAX_ZOOM && limitProps)}
      />
    </Row>
  );
}

/** One document with its toolbar. */
export function ViewerContent({ attachment }: { attachment: AttachmentView }): ReactElement {
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [rotation, setRotation] = useState(0);
  const [pagePosition, setPagePosition] = useState<PagePosition>();
  const isPdf = attachment.mime === 'application/pdf';
  const zoomProps = { zoom, onZoomChange: setZoom };

  return (
    <>
      <Column position="relative" flex={1} backgroundColor="surface-muted">
        <DocumentFrame attachment={attachment}>
          {(viewProps) =>
            isPdf ? (
              <PdfView {...viewProps} {...zoomProps} onPageChange={setPagePosition} />
            ) : (
              <PhotoView {...viewProps} {...zoomProps} rotation={rotation} />
            )
          }
        </DocumentFrame>
      </Column>
      <Row justifyContent="center" flexWrap="wrap" columnGap="xl" minHeight={60} padding="sm">
        {pagePosition && pagePosition.pageCount > 1 && (
          <Text variant="caption" muted tabular>
            {`Page ${pagePosition.pageIndex + 1} of ${pagePosition.pageCount}`}
          </Text>
        )}
        {(!isPdf || IS_PDF_ZOOM_CONTROLLED) && <ZoomButtons {...zoomProps} />}
        {!isPdf && (
          <IconButton
            icon="refresh"
            label="Rotate"
            onPress={() => setRotation((rotation + 90) % 360)}
          />
        )}
      </Row>
    </>
  );
}
