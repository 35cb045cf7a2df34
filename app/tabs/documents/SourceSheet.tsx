import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Pressable } from '../../components/Pressable';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { pickers } from '../../device/documents/pickers';
import type { CameraRequest, PickedFile } from '../../device/documents/types';

const SOURCES = [
  { label: 'Camera', icon: 'camera-outline', picker: 'takePhoto', noun: 'camera' },
  { label: 'Photo', icon: 'images-outline', picker: 'pickPhotos', noun: 'photo' },
  { label: 'File', icon: 'document-outline', picker: 'pickFiles', noun: 'file' },
] as const;

interface Props {
  cameraRequest: CameraRequest;
  onPicked: (files: PickedFile[]) => void;
  onClose: () => void;
}

/** It stays open under the picker: iOS cannot present one from a modal that is being dismissed. */
export function SourceSheet({ cameraRequest, onPicked, onClose }: Props): ReactElement {
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const sources = SOURCES.filter(({ picker }) => picker !== 'takePhoto' || !isCameraDenied);

  async function openPicker({ picker, noun }: (typeof SOURCES)[number]): Promise<void> {
    setErrorMessage(undefined);
    try {
      const result = await pickers[picker](cameraRequest);
      if (result === 'denied') return setIsCameraDenied(true);
      onClose();
      if (result.length > 0) onPicked(result);
    } catch {
      setErrorMessage(
        `The ${noun} could not be opened. Try again, or add the document another way.`,
      );
    }
  }

  return (
    <Sheet title="Add document" onClose={onClose}>
      <Text muted>JPEG, PNG, HEIC or PDF.</Text>
      {isCameraDenied && (
        <Notice
          tone="warning"
          title="Camera access is off."
          message="Add a photo or a file instead."
        >
          <Button
            label="Open Settings"
            variant="plain"
            alignSelf="flex-start"
            onPress={() => void Linking.openSettings()}
          />
        </Notice>
      )}
      <ErrorNotice message={errorMessage} />
      <Row gap="sm" flexWrap="wrap">
        {sources.map((source) => (
          <Pressable
            key={source.label}
            aria-label={source.label}
            flexGrow={1}
            minWidth="30%"
            alignItems="center"
            gap="xs"
            paddingVertical="xl"
            paddingHorizontal="sm"
            borderRadius="control"
            backgroundColor="surface-muted hover:divider"
            onPress={() => void openPicker(source)}
          >
            <Icon name={source.icon} size={28} />
            <Text strong>{source.label}</Text>
          </Pressable>
        ))}
      </Row>
    </Sheet>
  );
}
