import type { ReactElement, ReactNode } from 'react';
import { Pressable } from './Pressable';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useScaledLength } from '../hooks/useScaledLength';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Full-width lines under the text, such as badges. Each sets `width="100%"`. */
  children?: ReactNode;
  /** A pressable row belongs to a list and truncates its text; a static row shows it whole. */
  onPress?: () => void;
}

export const rowLayout = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 'md',
  minHeight: 48,
  paddingHorizontal: 'lg',
  paddingVertical: 'md',
} as const;

/** The focus ring is inset because the surrounding card clips its content. */
export const pressableRowStyle = {
  backgroundColor: 'hover:background',
  outlineOffset: -4,
} as const;

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
}: Props): ReactElement {
  const minTextWidth = useScaledLength(80);
  const numberOfLines = onPress ? 1 : undefined;
  const content = (
    <>
      {leading}
      <Row flex={1} flexWrap="wrap" columnGap="sm" rowGap="xs">
        <Column flexGrow={1} maxWidth="100%" flexBasis={minTextWidth} gap={2}>
          <Text strong numberOfLines={numberOfLines}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" muted numberOfLines={numberOfLines}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing ? (
          <Column alignItems="flex-end" gap={2} marginLeft="auto" maxWidth="100%">
            {trailing}
          </Column>
        ) : null}
        {children}
      </Row>
    </>
  );
  if (!onPress) return <Row {...rowLayout}>{content}</Row>;
  return (
    <Pressable {...rowLayout} {...pressableRowStyle} onPress={onPress}>
      {content}
    </Pressable>
  );
}
