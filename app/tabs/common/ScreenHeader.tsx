import type { PropsWithChildren, ReactElement } from 'react';
import { Heading } from '../../components/Heading';
import { IconButton } from '../../components/IconButton';
import { ContentColumn } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { CONTROL_HEIGHT } from '../../theme/metrics';

interface Props extends PropsWithChildren {
  title: string;
}

const headerLayout = {
  minHeight: CONTROL_HEIGHT,
  justifyContent: 'space-between',
  flexWrap: 'wrap',
  columnGap: 'md',
} as const;

/** The header of a pushed screen. `children` stand at its trailing edge. */
export function ScreenHeader({
  title,
  isEditor = false,
  children,
}: Props & { isEditor?: boolean }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ContentColumn paddingVertical="sm">
      <Row {...headerLayout}>
        <Row gap="xs" marginLeft={-10} flexShrink={1}>
          <IconButton
            icon={isEditor ? 'close' : 'chevron-back'}
            label={isEditor ? 'Close' : 'Back'}
            onPress={() => navigation.goBack()}
          />
          <Text role="heading" aria-level={1} variant="lead" strong>
            {title}
          </Text>
        </Row>
        {children}
      </Row>
    </ContentColumn>
  );
}

/** The large title at the top of a tab's scrolling content. */
export function TabHeader({ title, children }: Props): ReactElement {
  return (
    <Row {...headerLayout} marginTop="md" rowGap="sm">
      <Heading level={1}>{title}</Heading>
      {children}
    </Row>
  );
}
