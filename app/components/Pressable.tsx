import { styled, View, type GetProps, type TamaguiElement } from '@tamagui/core';
import type { ReactElement, Ref } from 'react';
import { Platform } from 'react-native';
import { MIN_TARGET_SIZE } from '../theme/metrics';

const PressableFrame = styled(View, {
  role: 'button',
  // Without it, react-native-web sets -1 when a closing modal returns the focus here.
  tabIndex: 0,
  render: <button type="button" />,
  minHeight: MIN_TARGET_SIZE,
  minWidth: MIN_TARGET_SIZE,
  cursor: 'web:pointer',
  opacity: 'press:0.6',
});

export type PressableProps = GetProps<typeof PressableFrame> & { ref?: Ref<TamaguiElement> };

/** The base of every control: a 44-point target that shows presses and takes keyboard focus. */
export function Pressable(props: PressableProps): ReactElement {
  // `accessible` makes the view one element for a phone's screen reader; the DOM rejects it.
  return (
    <PressableFrame
      aria-disabled={props.disabled}
      {...(Platform.OS !== 'web' && { accessible: true })}
      {...props}
    />
  );
}
