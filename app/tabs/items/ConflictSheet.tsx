import type { ContentOf, Item, ItemType } from '@waystamp/domain/records';
import { isEditable } from '@waystamp/domain/transitions';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useAttachments } from '../../data/hooks/attachments';
import { useCurrentUser } from '../../data/hooks/session';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatCount } from '../../messages/formatCount';
import { useContentTexts, type ContentTexts } from './useContentTexts';

interface Props {
  id: string;
  local: ContentOf<ItemType>;
  /** Undefined if the other device discarded the draft. */
  remote: Item | undefined;
  onResolve: (choice: 'local' | 'remote') => Promise<void>;
  onClose: () => void;
}

function VersionCard({
  labels,
  texts,
}: {
  labels: string[];
  texts: ContentTexts;
}): ReactElement | null {
  if (labels.length === 0) return null;
  return (
    <RowGroup>
      {labels.map((label) => (
        <ValueRow key={label} label={label} value={texts[label] || 'Empty'} />
      ))}
    </RowGroup>
  );
}

function UnsentDocumentsNotice({ expenseId }: { expenseId: string }): ReactElement | null {
  const attachments = useAttachments({ id: expenseId, owner_id: useCurrentUser().id }).items;
  const unsentCount = attachments.filter(({ uploaded }) => !uploaded).length;
  if (unsentCount === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`${formatCount(unsentCount, 'document is', 'documents are')} only on this device.`}
      message="A new draft keeps what you added. The other choice deletes it."
    />
  );
}

/** Shows the fields in which two versions of a draft differ, and lets the user keep one. */
export function ConflictSheet({ id, local, remote, onResolve, onClose }: Props): ReactElement {
  const localTexts = useContentTexts(local);
  const remoteTexts = useContentTexts(remote);
  const resolution = useAsyncAction(onResolve);
  const labels = Object.keys(localTexts).filter(
    (label) => localTexts[label] !== remoteTexts[label],
  );
  const canOverwrite = remote !== undefined && isEditable(remote.status);
  return (
    <Sheet title="Choose a version" onClose={onClose}>
      {!remote && <Text muted>It was discarded meanwhile. You can keep yours as a new draft.</Text>}
      {remote && !canOverwrite && (
        <Text
          muted
        >{`It was ${remote.status} meanwhile, and that stands. A new draft is a separate request, so take care not to claim the same thing twice.`}</Text>
      )}
      {!canOverwrite && 'trip_id' in local && <UnsentDocumentsNotice expenseId={id} />}
      <Section title="Here">
        <VersionCard labels={labels} texts={localTexts} />
        <Button
          label={canOverwrite ? 'Keep this version' : 'Keep as a new draft'}
          variant="outlined"
          onPress={() => resolution.run('local')}
        />
      </Section>
      <Section title="On the other device">
        {remote && <VersionCard labels={labels} texts={remoteTexts} />}
        <Button
          label={remote ? 'Keep the other version' : 'Discard it here too'}
          variant="outlined"
          onPress={() => resolution.run('remote')}
        />
      </Section>
      <ErrorNotice message={resolution.errorMessage} />
    </Sheet>
  );
}
