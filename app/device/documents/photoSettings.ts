import type { Size } from './types';

/** A larger photo is refused before decoding, which could exhaust the device's memory. */
export const MAX_PHOTO_BYTES = 50 * 1024 * 1024;

export const JPEG_QUALITY = 0.8;

/**
 * Up to this size a PNG is a screenshot or drawing, which JPEG would blur and make opaque. A larger
 * one is a photograph, and is stored as JPEG.
 */
export const MAX_PNG_BYTES = 2 * 1024 * 1024;

const MAX_PIXEL_COUNT = 4_000_000;

/** Limits the area and not the longer side, so a long narrow receipt keeps a readable width. */
export function getStoredSize({ width, height }: Size): Size {
  const scale = Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
