import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { AttachmentView } from '../../data/hooks/attachments';

interface Props {
  attachments: AttachmentView[];
  index: number;
  onSelect: (attachmentId: string | undefined) => void;
}

/** It wraps around at both ends, so that neither button is disabled while it holds the focus. */
export function DocumentPager({ attachments, index, onSelect }: Props): ReactElement | null {
  if (attachments.length < 2) return null;
  const selectOffset = (offset: number): void =>
    onSelect(attachments.at((index + offset) % attachments.length)?.id);
  return (
    <Row gap="xs">
      <IconButton icon="chevron-back" label="Previous document" onPress={() => selectOffset(-1)} />
      <Text role="status" variant="caption" strong tabular>
        {`Document ${index + 1} of ${attachments.length}`}
      </Text>
      <IconButton icon="chevron-forward" label="Next document" onPress={() => selectOffset(1)} />
    </Row>
  );
}
