const BOX_HEADER_BYTE_COUNT = 8;
/** "mdat", the box that holds the image data. */
const MEDIA_DATA_BOX_TYPE = 0x6d646174;

/** Decoders fill the missing tiles of a partly copied HEIC with a flat color and report no error. */
export function isHeicTruncated(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let offset = 0;
  while (offset + 2 * BOX_HEADER_BYTE_COUNT <= bytes.length) {
    // The size 1 announces a 64-bit size after the header, of which a photo needs the low half.
    const boxSize = view.getUint32(view.getUint32(offset) === 1 ? offset + 12 : offset);
    if (view.getUint32(offset + 4) === MEDIA_DATA_BOX_TYPE) return offset + boxSize > bytes.length;
    if (boxSize < BOX_HEADER_BYTE_COUNT) return false;
    offset += boxSize;
  }
  return false;
}
