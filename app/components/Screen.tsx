import { styled, View } from '@tamagui/core';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACE } from '../theme/metrics';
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
  return (
    <Column flex={1} backgroundColor="background">
      {header}
      <Column flex={1}>{children}</Column>
      {footer}
    </Column>
  );
}

/** Scrolling content. A tap on a control works at once while the keyboard is open. */
export function ScreenContent({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
      <ContentColumn gap="md" paddingTop="xs" paddingBottom="xl">
        {children}
      </ContentColumn>
    </ScrollView>
  );
}

export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Column
      backgroundColor="surface"
      borderTopWidth={1}
      borderColor="divider"
      paddingTop="md"
      paddingBottom={Math.max(insets.bottom, SPACE.lg)}
    >
      <ContentColumn gap="sm">{children}</ContentColumn>
    </Column>
  );
}
