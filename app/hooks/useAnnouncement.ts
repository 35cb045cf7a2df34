import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` to a phone's screen reader. In a browser the element's live role does that. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
