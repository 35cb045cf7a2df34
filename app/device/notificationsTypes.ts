import type { PushMessage } from '../ports/PushGateway';

export interface DeviceNotifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt. Once the system refuses to, `canOpenSettings` opens its settings. */
  requestPermission(options: { canOpenSettings: boolean }): Promise<boolean>;
  show(message: PushMessage): Promise<void>;
  dismissAll(): Promise<void>;
  /** Reports each tap, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(onTap: (message: PushMessage) => void): () => void;
}
