import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { AttachmentView } from '../../data/hooks/attachments';
import type { Size } from '../../device/documents/types';
import { DocumentLoading } from './DocumentLoading';
import { DocumentMessage } from './DocumentMessage';
import { useDocumentFile } from './useDocumentFile';
import type { DocumentViewProps } from './viewer/types';

interface Props {
  attachment: AttachmentView;
  children: (viewProps: DocumentViewProps) => ReactNode;
}

/** Fills its parent, and renders `children` once the file is loaded. Key it by `attachment.id`. */
export function DocumentFrame({ attachment, children }: Props): ReactElement {
  const { file, problem, retry, reportProblem } = useDocumentFile(attachment);
  const [viewport, setViewport] = useState<Size>();

  function measureViewport({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another reports an empty layout in a browser.
    if (layout.width > 0 && layout.height > 0) setViewport(layout);
  }

  function renderContent(): ReactNode {
    if (problem) return <DocumentMessage problem={problem} onRetry={retry} />;
    if (!file || !viewport) return <DocumentLoading />;
    return children({ file, viewport, onProblem: reportProblem });
  }

  return (
    <View testID="document-frame" style={StyleSheet.absoluteFill} onLayout={measureViewport}>
      {renderContent()}
    </View>
  );
}
