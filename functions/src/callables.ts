import type { CallableName } from '@waystamp/domain/contracts';
import { saveCategory } from './categories/saveCategory';
import type { Callable } from './defineCallable';
import { sendAnnouncement } from './notifications/sendAnnouncement';
import { createUser } from './people/createUser';
import { deactivateUser, reactivateUser, updateUser } from './people/editUser';
import { purgeUser } from './people/purgeUser';
import { requestDeletion } from './people/requestDeletion';
import { resendWelcome } from './people/welcome';
import { checkSession } from './signIn/checkSession';
import { requestSignInCode } from './signIn/requestSignInCode';
import { verifySignInCode } from './signIn/verifySignInCode';
import { getTripSpend } from './workflow/getTripSpend';
import { transitionItem } from './workflow/transitionItem';

/** The complete handlers, session checks included. They also run outside Cloud Functions. */
export const callables: { [Name in CallableName]: Callable<Name> } = {
  requestSignInCode,
  verifySignInCode,
  checkSession,
  transitionItem,
  getTripSpend,
  createUser,
  updateUser,
  deactivateUser,
  reactivateUser,
  resendWelcome,
  requestDeletion,
  purgeUser,
  saveCategory,
  sendAnnouncement,
};
