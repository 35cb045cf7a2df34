import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { describeFailure } from '../../messages/describeFailure';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { DocumentProblem } from './useDocumentFile';

interface Props {
  problem: DocumentProblem | 'no_documents';
  onRetry: () => void;
}

const MESSAGES: Record<Props['problem'], { icon: IconName; text: string }> = {
  no_documents: { icon: 'document-outline', text: 'No documents yet.' },
  offline: {
    icon: 'cloud-offline-outline',
    text: 'Documents will load when the connection returns.',
  },
  load_failed: { icon: 'alert-circle-outline', text: 'The document could not be loaded.' },
  media_store_missing: {
    icon: 'alert-circle-outline',
    text: describeFailure({ reason: 'media_store_missing' }),
  },
  password_required: {
    icon: 'lock-closed-outline',
    text: 'This PDF needs a password, so it cannot be shown. It must be replaced by a copy without one.',
  },
  damaged: { icon: 'alert-circle-outline', text: 'This document is damaged and cannot be shown.' },
  lost: {
    icon: 'alert-circle-outline',
    text: 'This file is no longer on this device. Edit the expense and pick it again.',
  },
  elsewhere: {
    icon: 'phone-portrait-outline',
    text: 'This document is still on another device. Open Waystamp there to upload it.',
  },
};

/** Stands where a document would, and says why it is not there. */
export function DocumentMessage({ problem, onRetry }: Props): ReactElement {
  const { icon, text } = MESSAGES[problem];
  useAnnouncement(text);
  return (
    <Column flexGrow={1} alignItems="center" justifyContent="center" gap="sm" padding="lg">
      <Icon name={icon} size={28} color="color-muted" />
      <Text role="status" muted textAlign="center" maxWidth={320}>
        {text}
      </Text>
      {problem === 'load_failed' && (
        <Button label="Try again" variant="outlined" onPress={onRetry} />
      )}
    </Column>
  );
}
