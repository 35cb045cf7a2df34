import type { ReactElement, ReactNode } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { TONES, type Tone } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  tone: Tone;
  icon?: IconName;
  /** Bold, on the same line as `message`. */
  title?: string;
  message?: string;
  children?: ReactNode;
}

export function Notice({
  tone,
  icon = 'alert-circle-outline',
  title,
  message,
  children,
}: Props): ReactElement {
  const { color, fill } = TONES[tone];
  useAnnouncement([title, message].filter(Boolean).join(' '));
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      alignItems="flex-start"
      gap={10}
      padding="md"
      borderRadius="control"
      backgroundColor={fill}
    >
      <Icon name={icon} color={color} />
      <Column flex={1} gap="xs">
        <Text color={color}>
          {title !== undefined && (
            <Text strong color={color}>
              {title}
            </Text>
          )}
          {title !== undefined && message !== undefined && ' '}
          {message}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

export function ErrorNotice({ message }: { message: string | undefined }): ReactElement | null {
  return message === undefined ? null : <Notice tone="danger" message={message} />;
}
