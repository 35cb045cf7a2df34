import { styled, View } from '@tamagui/core';
import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { AttachmentView } from '../../data/hooks/attachments';
import { DocumentLoading } from './DocumentLoading';
import { UploadStatus } from './UploadStatus';
import { useDocumentFile } from './useDocumentFile';

export const THUMBNAIL_WIDTH = 83;
export const THUMBNAIL_HEIGHT = 100;

export const ThumbnailTile = styled(View, {
  width: THUMBNAIL_WIDTH,
  height: THUMBNAIL_HEIGHT,
  borderRadius: 'control',
  backgroundColor: 'surface-muted',
  overflow: 'hidden',
});

const styles = StyleSheet.create({ photo: { flex: 1, backgroundColor: 'white' } });

function TileIcon({ icon, caption }: { icon: IconName; caption?: string }): ReactElement {
  return (
    <Column alignItems="center" gap={2} paddingTop={caption ? 26 : 22}>
      <Icon name={icon} size={28} />
      {caption !== undefined && (
        <Text variant="caption" muted>
          {caption}
        </Text>
      )}
    </Column>
  );
}

function PhotoTile({ attachment }: { attachment: AttachmentView }): ReactElement {
  const { file, problem, reportProblem } = useDocumentFile(attachment);
  if (problem) {
    return <TileIcon icon="image-outline" caption={attachment.uploaded ? 'Photo' : undefined} />;
  }
  if (!file) return <DocumentLoading />;
  return (
    <Image
      source={{ uri: file.uri }}
      resizeMethod="resize"
      style={styles.photo}
      onError={() => reportProblem('damaged')}
    />
  );
}

interface Props {
  attachment: AttachmentView;
  /** The document's position in its expense, from 1. */
  number: number;
  onOpen: () => void;
  onPickAgain?: () => void;
  /** Controls laid over the tile. */
  children?: ReactNode;
}

export function Thumbnail({
  attachment,
  number,
  onOpen,
  onPickAgain,
  children,
}: Props): ReactElement {
  const isPdf = attachment.mime === 'application/pdf';
  return (
    <Column position="relative">
      <Pressable
        aria-label={`View document ${number}, ${isPdf ? 'PDF' : 'photo'}`}
        borderRadius="control"
        onPress={onOpen}
      >
        <ThumbnailTile>
          {isPdf ? (
            <TileIcon
              icon="document-text-outline"
              caption={attachment.uploaded ? 'PDF' : undefined}
            />
          ) : (
            <PhotoTile attachment={attachment} />
          )}
        </ThumbnailTile>
      </Pressable>
      <UploadStatus attachment={attachment} onPickAgain={onPickAgain} />
      {children}
    </Column>
  );
}
