import type { TamaguiElement } from '@tamagui/core';
import { use, useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import { Keyboard, Platform, type HostInstance } from 'react-native';
import { RevealContext } from '../ScrollArea';
import type { Focusable } from './Field';

/**
 * Lets a form focus a control that is not a text input, and returns the ref for its view. A native
 * view cannot take the focus, so on a phone it is scrolled into view instead.
 */
export function useFocusableView(
  ref: Ref<Focusable> | undefined,
): RefObject<TamaguiElement | null> {
  const viewRef = useRef<TamaguiElement>(null);
  const revealView = use(RevealContext);
  useImperativeHandle(
    ref,
    () => ({
      focus() {
        if (Platform.OS === 'web') return viewRef.current?.focus();
        Keyboard.dismiss();
        if (viewRef.current) revealView?.(viewRef.current as HostInstance);
      },
    }),
    [revealView],
  );
  return viewRef;
}
