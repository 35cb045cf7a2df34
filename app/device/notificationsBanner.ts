import { create } from 'zustand';
import type { PushMessage } from '../ports/PushGateway';

/** The browser's in-app replacement for a system notification. It stays empty on phones. */
export const useNotificationBanner = create<{
  message?: PushMessage;
  onTap?: (message: PushMessage) => void;
}>(() => ({}));
