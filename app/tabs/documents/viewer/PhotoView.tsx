import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Size } from '../../../device/documents/types';
import type { DocumentViewProps } from './types';
import { fitInside, PREVIEW_MARGIN, type ZoomProps } from './zoom';
import { ZoomArea } from './ZoomArea';

interface PhotoViewProps extends DocumentViewProps, ZoomProps {
  /** Clockwise, in multiples of 90 degrees. */
  rotation: number;
}

const PHOTO_LABEL = 'Receipt photo';

const styles = StyleSheet.create({
  // White in both themes: a transparent PNG usually holds dark text.
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: 'white',
  },
  preview: { margin: 'auto', borderRadius: 6 },
  fill: { width: '100%', height: '100%' },
});

function usePhotoSize({ file: { uri }, onProblem }: DocumentViewProps): Size | undefined {
  const [size, setSize] = useState<Size>();
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setSize({ width, height }),
      () => onProblem('damaged'),
    );
  }, [uri, onProblem]);
  return size;
}

/** The whole photo, without gestures. */
export function PhotoPreview(props: DocumentViewProps): ReactElement | null {
  const size = usePhotoSize(props);
  if (!size) return null;
  return (
    <View style={[styles.paper, styles.preview, fitInside(size, props.viewport, PREVIEW_MARGIN)]}>
      <Image
        alt={PHOTO_LABEL}
        aria-label={PHOTO_LABEL}
        source={{ uri: props.file.uri }}
        style={styles.fill}
      />
    </View>
  );
}

export function PhotoView(props: PhotoViewProps): ReactElement | null {
  const { file, viewport, rotation, zoom, onZoomChange } = props;
  const size = usePhotoSize(props);
  if (!size) return null;

  const isSideways = rotation % 180 !== 0;
  const rotatedSize = isSideways ? { width: size.height, height: size.width } : size;
  return (
    <ZoomArea
      viewport={viewport}
      contentSize={fitInside(rotatedSize, viewport)}
      zoom={zoom}
      onZoomChange={onZoomChange}
    >
      <View style={[styles.paper, styles.fill]}>
        <Image
          alt={PHOTO_LABEL}
          aria-label={PHOTO_LABEL}
          source={{ uri: file.uri }}
          // Android would otherwise decode at the unzoomed size, and blur small print.
          resizeMethod="none"
          style={{
            width: `${(100 * size.width) / rotatedSize.width}%`,
            height: `${(100 * size.height) / rotatedSize.height}%`,
            transform: [{ rotate: `${rotation}deg` }],
          }}
        />
      </View>
    </ZoomArea>
  );
}
