import type { Notification } from '@waystamp/domain/records';

export type PushMessage = Pick<
  Notification,
  'id' | 'user_id' | 'title' | 'body' | 'item_type' | 'item_id'
>;

/** Push delivery to this device. */
export interface PushGateway {
  /**
   * Records this device's token in `deviceTokens`, or rejects. Each notification created for
   * `userId` after it resolves is delivered once; earlier ones are not replayed.
   */
  register(userId: string): Promise<void>;
  /** Adds a handler and returns the function that removes it. */
  onReceive(handler: (message: PushMessage) => void): () => void;
  /** Stops delivery immediately, then deletes the token. It succeeds if not registered. */
  unregister(): Promise<void>;
}
