import { useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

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

type Source = (typeof SOURCES)[number];

interface Props {
  cameraRequest: CameraRequest;
  onPicked: (files: PickedFile[]) => void;
  onClose: () => void;
}

export function SourceSheet({ cameraRequest, onPicked, onClose }: Props): ReactElement {
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // On iOS the sheet must be gone before a picker opens. Dismissing it while the picker is still
  // closing would dismiss only the picker, and leave an empty modal over the app.
  const [deferredSource, setDeferredSource] = useState<Source>();
  const sources = SOURCES.filter(({ picker }) => picker !== 'takePhoto' || !isCameraDenied);

  async function openPicker({ picker, noun }: Source): Promise<void> {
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
    } finally {
      setDeferredSource(undefined);
    }
  }

  return (
    <Sheet
      title="Add document"
      isHidden={deferredSource !== undefined}
      onHidden={deferredSource && (() => void openPicker(deferredSource))}
      onClose={onClose}
    >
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
            onPress={() =>
              Platform.OS === 'ios' ? setDeferredSource(source) : void openPicker(source)
            }
          >
            <Icon name={source.icon} size={28} />
            <Text strong>{source.label}</Text>
          </Pressable>
        ))}
      </Row>
    </Sheet>
  );
}
