import type { ContentOf, Item, ItemType } from '@waystamp/domain/records';
import { isEditable } from '@waystamp/domain/transitions';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ErrorNotice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useContentTexts, type ContentTexts } from './useContentTexts';

interface Props {
  local: ContentOf<ItemType>;
  /** Undefined if the other device discarded the draft. */
  remote: Item | undefined;
  onResolve: (choice: 'local' | 'remote') => Promise<void>;
  onClose: () => void;
}

function VersionCard({ labels, texts }: { labels: string[]; texts: ContentTexts }): ReactElement {
  return (
    <RowGroup>
      {labels.map((label) => (
        <ValueRow key={label} label={label} value={texts[label] || 'Empty'} />
      ))}
    </RowGroup>
  );
}

/** Shows the fields in which two versions of a draft differ, and lets the user keep one. */
export function ConflictSheet({ local, remote, onResolve, onClose }: Props): ReactElement {
  const localTexts = useContentTexts(local);
  const remoteTexts = useContentTexts(remote);
  const resolution = useAsyncAction(onResolve);
  const labels = Object.keys(localTexts).filter(
    (label) => localTexts[label] !== remoteTexts[label],
  );
  const canOverwrite = remote !== undefined && isEditable(remote.status);
  return (
    <Sheet title="Choose a version" onClose={onClose}>
      {!canOverwrite && (
        <Text
          muted
        >{`It was ${remote?.status ?? 'discarded'} meanwhile. You can keep your changes as a new draft.`}</Text>
      )}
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
