import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';

const sceneLayout = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;

/**
 * In a browser, the navigator leaves a hidden tab behind the current one. `content-visibility` takes
 * it out of layout, painting and the Tab order, and unlike `display: none` keeps its computed layout.
 */
export function TabScene({ children }: PropsWithChildren): ReactNode {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ ...sceneLayout, contentVisibility }}>{children}</div>;
}
