import type { CountTracker } from '../cache/countTracker';
import type { SessionContext } from '../session/context';
import type { SyncWorker } from '../sync/syncWorker';
import { createAccountCommands, type AccountCommands } from './accountCommands';
import { createAttachmentCommands, type AttachmentCommands } from './attachmentCommands';
import { createDraftCommands, type DraftCommands } from './draftCommands';
import { createNotificationCommands, type NotificationCommands } from './notificationCommands';
import { createWorkflowCommands, type WorkflowCommands } from './workflowCommands';

/** Everything that a screen can do. Every rejection is a `FailureError`. */
export interface Commands
  extends
    DraftCommands,
    AttachmentCommands,
    WorkflowCommands,
    NotificationCommands,
    AccountCommands {
  /** Checks the session, resubscribes, recounts and retries pending work. It never rejects. */
  refresh: () => Promise<void>;
  /** Keeps drafts and unsent files for this user. It works offline and never rejects. */
  signOut: () => Promise<void>;
}

export function createCommands(
  context: SessionContext,
  worker: SyncWorker,
  countTracker: CountTracker,
): Commands {
  const attachmentCommands = createAttachmentCommands(context, worker);
  return {
    ...attachmentCommands,
    ...createDraftCommands(context, worker, attachmentCommands),
    ...createWorkflowCommands(context, worker),
    ...createNotificationCommands(context, countTracker),
    ...createAccountCommands(context),
    signOut: () => context.auth.signOut(),
    async refresh() {
      await context.server.checkSession();
      context.subscriptions.restartAll();
      countTracker.recount();
      worker.requestSync();
    },
  };
}
