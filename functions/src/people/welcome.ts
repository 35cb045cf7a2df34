import type { User } from '@waystamp/domain/records';
import { getReference, runTransaction } from '../database/documents';
import type { Organization } from '../database/serverRecords';
import { defineCallable } from '../defineCallable';
import type { Dependencies } from '../dependencies';
import { FailureError } from '../FailureError';
import { buildWelcomeMail } from '../mail/messages';
import { trySendMail } from '../mail/trySendMail';
import { requireAdmin } from '../signIn/session';
import { readOrganization } from './readOrganization';
import { readManagedUser } from './readUsers';

/** Returns whether the mail server accepted the welcome mail. */
export function sendWelcome(
  { mailer, appUrl }: Dependencies,
  user: User,
  organization: Organization,
): Promise<boolean> {
  return trySendMail(mailer, buildWelcomeMail(user, organization.name, appUrl));
}

/** Also clears the account's mail limits. The guess budget stays, so its bound always holds. */
export const resendWelcome = defineCallable(
  'resendWelcome',
  requireAdmin,
  async (dependencies, { input, caller }) => {
    const { firestore } = dependencies;
    const user = await runTransaction(firestore, async (scope) => {
      const recipient = await readManagedUser(scope, caller.org_id, input.userId);
      // Not `inactive`, which describes the caller and would sign the administrator out.
      if (!recipient.active) throw new FailureError({ reason: 'forbidden' });

      const reference = getReference(firestore, 'accountCounters', recipient.id);
      const { exists } = await scope.transaction.get(reference);
      if (exists) scope.transaction.update(reference, { unused_codes: [] });
      return recipient;
    });

    const organization = await readOrganization(firestore, user.org_id);
    const isSent = await sendWelcome(dependencies, user, organization);
    if (!isSent) throw new FailureError({ reason: 'mail_failed' });
    return null;
  },
);
