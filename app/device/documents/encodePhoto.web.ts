import pTimeout from 'p-timeout';

import { getStoredSize, JPEG_QUALITY, MAX_PNG_BYTES } from './photoSettings';
import { RefusalError } from './refusal';
import type { PhotoType, PreparedDocument } from './types';

const CONVERTER_DOWNLOAD_TIMEOUT_MS = 60_000;

async function decodeHeic(blob: Blob): Promise<ImageBitmap> {
  const { heicTo } = await pTimeout(import('heic-to'), {
    milliseconds: CONVERTER_DOWNLOAD_TIMEOUT_MS,
  }).catch((cause: unknown) => {
    throw new RefusalError('converter_unavailable', { cause });
  });
  return heicTo({ blob, type: 'bitmap' });
}

function drawAtStoredSize(bitmap: ImageBitmap): OffscreenCanvas {
  const { width, height } = getStoredSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) throw new Error(`No 2D context is available for a ${width}×${height} canvas.`);
  // Without a background, dark text on transparent pixels would become black on black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  return canvas;
}

async function encodeCanvas(
  canvas: OffscreenCanvas,
  mime: 'image/jpeg' | 'image/png',
): Promise<PreparedDocument> {
  const blob = await canvas.convertToBlob({ type: mime, quality: JPEG_QUALITY });
  return { mime, bytes: new Uint8Array(await blob.arrayBuffer()) };
}

/** Re-encodes the pixels, which applies the EXIF orientation and drops all metadata. */
export async function encodePhoto(
  bytes: Uint8Array<ArrayBuffer>,
  type: PhotoType,
): Promise<PreparedDocument> {
  const blob = new Blob([bytes]);
  const bitmap = await (type === 'heic' ? decodeHeic(blob) : createImageBitmap(blob));
  try {
    const canvas = drawAtStoredSize(bitmap);
    if (type === 'png') {
      const png = await encodeCanvas(canvas, 'image/png');
      if (png.bytes.length <= MAX_PNG_BYTES) return png;
    }
    return await encodeCanvas(canvas, 'image/jpeg');
  } finally {
    bitmap.close();
  }
}
