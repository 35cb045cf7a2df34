import { useEffect, useEffectEvent } from 'react';
import { Alert } from 'react-native';

import { useCommands, useCurrentUser } from '../../data/hooks/session';
import { pickers } from '../../device/documents/pickers';
import { attachFiles } from './attachFiles';

/** No editor is open yet to show the message. Only phones reach this, where `Alert` works. */
function alertPhotoNotAdded(message: string): void {
  Alert.alert('Your last photo was not added', message);
}

/** Attaches the photo that was being taken when Android killed the app. Mount it once. */
export function useRecoveredCameraPhoto(onRecovered: (expenseId: string) => void): void {
  const commands = useCommands();
  const userId = useCurrentUser().id;
  const reportRecovery = useEffectEvent(onRecovered);

  useEffect(() => {
    async function attachRecoveredPhoto(): Promise<void> {
      const recovered = await pickers.recoverPhoto(userId);
      if (!recovered) return;
      await attachFiles(recovered.files, {
        // The camera opens only while the expense has a free slot.
        freeSlotCount: 1,
        saveDocument: (document) => commands.addAttachment(recovered.expenseId, document),
        onSettled(refusalMessage) {
          if (refusalMessage) alertPhotoNotAdded(refusalMessage);
        },
      });
      reportRecovery(recovered.expenseId);
    }
    attachRecoveredPhoto().catch(() => alertPhotoNotAdded('Open the draft and take it again.'));
  }, [commands, userId]);
}
