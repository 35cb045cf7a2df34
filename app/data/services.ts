import type { MediaStore } from '../ports/MediaStore';
import type { PushGateway } from '../ports/PushGateway';
import type { Backend } from './backend';

/** What an entry point hands in. An adapter is undefined if the deployment has none. */
export interface Services {
  backend: Backend;
  mediaStore: MediaStore | undefined;
  pushGateway: PushGateway | undefined;
}
