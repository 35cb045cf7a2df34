import { MAX_ATTACHMENT_COUNT } from '@waystamp/domain/limits';
import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { Pressable, type PressableProps } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { useScaledLength } from '../../hooks/useScaledLength';
import { THUMBNAIL_HEIGHT, THUMBNAIL_WIDTH } from './Thumbnail';

interface Props extends Pick<PressableProps, 'ref'> {
  isFull: boolean;
  /** The id of the field's error message, while there is one. */
  errorId: string | undefined;
  onPress: () => void;
}

export function AddDocumentButton({ isFull, errorId, onPress, ref }: Props): ReactElement {
  const label = isFull ? `At most ${MAX_ATTACHMENT_COUNT} documents` : 'Add document';
  const color = isFull ? 'color-muted' : 'color';
  return (
    <Pressable
      ref={ref}
      aria-label={label}
      aria-disabled={isFull}
      aria-describedby={errorId}
      flexGrow={1}
      flexBasis={useScaledLength(THUMBNAIL_WIDTH)}
      minHeight={THUMBNAIL_HEIGHT}
      alignItems="center"
      justifyContent="center"
      gap="xs"
      paddingVertical="sm"
      borderRadius="control"
      borderStyle="dashed"
      borderWidth={errorId ? 2 : 1}
      borderColor={errorId ? 'danger' : 'control-border'}
      backgroundColor="hover:surface"
      onPress={() => {
        if (!isFull) onPress();
      }}
    >
      <Icon name={isFull ? 'documents-outline' : 'camera-outline'} size={24} color={color} />
      <Text strong color={color} textAlign="center">
        {label}
      </Text>
    </Pressable>
  );
}
