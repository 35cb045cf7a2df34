import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/**
 * On unmount, returns a browser's focus to the element that had it before the first render.
 * react-native-web's Modal records it too late, after an `autoFocus` field has taken the focus.
 */
export function useFocusReturn(): void {
  const [opener] = useState(() =>
    Platform.OS === 'web' ? (document.activeElement as HTMLElement | null) : null,
  );
  useEffect(() => () => opener?.focus(), [opener]);
}
