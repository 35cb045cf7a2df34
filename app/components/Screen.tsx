import { styled, View } from '@tamagui/core';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACE } from '../theme/metrics';
import { ScrollArea } from './ScrollArea';
import { Column } from './Stack';

/** The centred, padded column that all of a screen's content aligns to. */
export const ContentColumn = styled(View, {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH + 2 * SPACE.lg,
  alignSelf: 'center',
  paddingHorizontal: 'lg',
});

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  footer?: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Column flex={1} backgroundColor="background" paddingBottom={insets.bottom}>
      {header}
      <Column flex={1}>{children}</Column>
      {footer}
    </Column>
  );
}

/** Scrolling content. A tap on a control works at once while the keyboard is open. */
export function ScreenContent({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollArea>
      <ContentColumn gap="md" paddingTop="xs" paddingBottom="xl">
        {children}
      </ContentColumn>
    </ScrollArea>
  );
}

/** It extends its own background under the system bar, in place of the screen's padding. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Column
      backgroundColor="surface"
      borderTopWidth={1}
      borderColor="divider"
      paddingTop="md"
      marginBottom={-insets.bottom}
      paddingBottom={Math.max(insets.bottom, SPACE.lg)}
    >
      <ContentColumn gap="sm">{children}</ContentColumn>
    </Column>
  );
}
