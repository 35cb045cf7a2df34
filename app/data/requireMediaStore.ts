import type { MediaStore } from '../ports/MediaStore';
import { FailureError } from './failure';
import type { Services } from './services';

export function requireMediaStore({ mediaStore }: Services): MediaStore {
  if (!mediaStore) throw new FailureError({ reason: 'media_store_missing' });
  return mediaStore;
}
