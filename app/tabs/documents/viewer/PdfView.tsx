import { lazy, Suspense, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DocumentLoading } from '../DocumentLoading';
import type { DocumentViewProps, PdfViewProps } from './types';

// Lazy, so that the rest of the app runs in a build without this native view, such as Expo Go.
const PdfRenderer = lazy(() => import('react-native-pdf-renderer'));

/** The native renderer zooms by its own gestures, and ignores the `zoom` prop. */
export const IS_PDF_ZOOM_CONTROLLED: boolean = false;

const styles = StyleSheet.create({
  renderer: { backgroundColor: 'transparent' },
  preview: { flex: 1, pointerEvents: 'none' },
});

/** The first page, without gestures. */
export function PdfPreview({ file, onProblem }: DocumentViewProps): ReactElement {
  return (
    <View style={styles.preview}>
      <Suspense fallback={<DocumentLoading />}>
        <PdfRenderer
          singlePage
          source={file.uri}
          style={styles.renderer}
          onError={() => onProblem('damaged')}
        />
      </Suspense>
    </View>
  );
}

export function PdfView({ file, onProblem, onPageChange }: PdfViewProps): ReactElement {
  return (
    <Suspense fallback={<DocumentLoading />}>
      <PdfRenderer
        source={file.uri}
        style={styles.renderer}
        onPageChange={(pageIndex, pageCount) => onPageChange({ pageIndex, pageCount })}
        onError={() => onProblem('damaged')}
      />
    </Suspense>
  );
}
