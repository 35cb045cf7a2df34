import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { AttachmentView } from '../../../data/hooks/attachments';
import { MIN_TARGET_SIZE } from '../../../theme/metrics';
import { DocumentPager } from '../DocumentPager';
import { ViewerContent } from './ViewerContent';

interface Props {
  attachments: AttachmentView[];
  /** The viewer is open while this is the id of one of `attachments`. */
  viewedId: string | undefined;
  onViewedIdChange: (attachmentId: string | undefined) => void;
}

export function DocumentViewer({
  attachments,
  viewedId,
  onViewedIdChange,
}: Props): ReactElement | null {
  const insets = useSafeAreaInsets();
  const index = attachments.findIndex(({ id }) => id === viewedId);
  const attachment = attachments[index];
  if (!attachment) return null;

  const closeViewer = (): void => onViewedIdChange(undefined);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Document viewer"
      onRequestClose={closeViewer}
    >
      <Column
        flex={1}
        backgroundColor="background"
        paddingTop={insets.top}
        paddingBottom={insets.bottom}
        paddingLeft={insets.left}
        paddingRight={insets.right}
      >
        <Row padding="sm">
          <IconButton icon="close" label="Close" onPress={closeViewer} />
          <Row flex={1} justifyContent="center" marginRight={MIN_TARGET_SIZE}>
            {attachments.length === 1 && (
              <Text variant="lead" strong>
                Document
              </Text>
            )}
            <DocumentPager attachments={attachments} index={index} onSelect={onViewedIdChange} />
          </Row>
        </Row>
        <ViewerContent key={attachment.id} attachment={attachment} />
      </Column>
    </Modal>
  );
}
