import type { PushMessage } from '../ports/PushGateway';

export interface DeviceNotifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the user has never answered it. */
  requestPermissionOnce(): Promise<boolean>;
  /** Shows the system prompt, or opens the system settings if it can no longer be shown. */
  requestPermission(): Promise<boolean>;
  show(message: PushMessage): Promise<void>;
  dismissAll(): Promise<void>;
  /** Reports each tap, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(onTap: (message: PushMessage) => void): () => void;
}
