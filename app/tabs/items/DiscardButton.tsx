import type { ReactElement } from 'react';
import { showToast } from '../../components/Toast';
import { useCommands } from '../../data/hooks/session';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ItemReference } from '../../navigation/routes';
import { ConfirmButton } from '../common/ConfirmButton';

export function DiscardButton({ itemType, id }: ItemReference): ReactElement {
  const navigation = useAppNavigation();
  const commands = useCommands();

  async function discardDraft(): Promise<void> {
    await commands.discardDraft(itemType, id);
    // Closes the draft's editor and, if it was opened from there, its detail.
    const { routes } = navigation.getState();
    const firstIndex = routes.findIndex(
      ({ params }) => params && 'id' in params && params.id === id,
    );
    navigation.pop(routes.length - firstIndex);
    showToast('Draft discarded');
  }

  return (
    <ConfirmButton
      label="Discard draft"
      question="Discard this draft?"
      consequence={`${itemType === 'trip' ? 'It is' : 'It and its documents are'} deleted from all your devices.`}
      worksOffline
      onConfirm={discardDraft}
    />
  );
}
