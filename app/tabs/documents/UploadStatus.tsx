import type { ReactElement } from 'react';

import { Icon, type IconName } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { AttachmentView } from '../../data/hooks/attachments';
import { useCommands, useIsOnline } from '../../data/hooks/session';
import { TONES, type Tone } from '../../theme/colors';

interface StatusLabelProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  onPress?: () => void;
}

const overlayLayout = {
  position: 'absolute',
  left: 0,
  right: 0,
  bottom: 0,
  alignItems: 'center',
  justifyContent: 'flex-end',
  paddingBottom: 6,
  borderRadius: 'control',
} as const;

/** A badge that wraps, because a thumbnail is too narrow for two words. */
function StatusLabel({ label, tone, icon, onPress }: StatusLabelProps): ReactElement {
  const { color, fill } = TONES[tone];
  const badge = (
    <Row
      gap={3}
      maxWidth="96%"
      paddingHorizontal={6}
      paddingVertical={3}
      borderRadius={11}
      backgroundColor={fill}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="label" strong color={color} textAlign="center" numberOfLines={2}>
        {label}
      </Text>
    </Row>
  );
  return onPress ? (
    <Pressable {...overlayLayout} aria-label={label} onPress={onPress}>
      {badge}
    </Pressable>
  ) : (
    <Column {...overlayLayout} role="status" pointerEvents="none">
      {badge}
    </Column>
  );
}

interface Props {
  attachment: AttachmentView;
  onPickAgain?: () => void;
}

/** Lies over the bottom of a thumbnail until its file is uploaded. */
export function UploadStatus({ attachment, onPickAgain }: Props): ReactElement | null {
  const { id, expense_id, state } = attachment;
  const commands = useCommands();
  const isOnline = useIsOnline();

  if (state === 'uploaded') return null;
  if (state === 'lost')
    return <StatusLabel label="Pick again" tone="danger" onPress={onPickAgain} />;
  if (state === 'elsewhere') return <StatusLabel label="On another device" tone="warning" />;
  if (!isOnline) return <StatusLabel label="Needs connection" tone="warning" />;
  if (state === 'uploading') return <StatusLabel label="Uploading" tone="info" />;
  if (state === 'waiting') return <StatusLabel label="Waiting" tone="info" />;
  const retryUpload = (): void => commands.retryAttachment(expense_id, id);
  return <StatusLabel label="Retry" tone="danger" icon="refresh" onPress={retryUpload} />;
}
