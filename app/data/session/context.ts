import type { Connectivity } from '../../device/connectivityTypes';
import type { FileStorage } from '../../device/documents/types';
import type { AuthController } from '../auth/authController';
import type { FileCache } from '../cache/fileCache';
import type { Subscriptions } from '../cache/subscriptions';
import type { UserQueries } from '../cache/userQueries';
import type { DraftStore } from '../drafts/draftStore';
import type { FileChangeStore } from '../drafts/fileChangeStore';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import type { Scope } from './scope';
import type { ServerConnection } from './serverConnection';
import type { SessionStore } from './state';

/** Everything that the data layer takes from the device. */
export interface Device {
  storage: KeyValueStorage;
  fileStorage: FileStorage;
  connectivity: Connectivity;
  createId: () => string;
}

export interface BaseContext {
  userId: string;
  auth: AuthController;
  store: SessionStore;
  scope: Scope;
  device: Device;
  queries: UserQueries;
}

/** The parts of a session that the sync worker, the commands and the views work with. */
export interface SessionContext extends BaseContext {
  server: ServerConnection;
  subscriptions: Subscriptions;
  fileCache: FileCache;
  drafts: DraftStore;
  fileChanges: FileChangeStore;
}
