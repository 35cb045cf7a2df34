import type { CallableName } from '@waystamp/domain/contracts';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { callables } from './callables';
import type { Dependencies } from './dependencies';
import { createSmtpMailer } from './mail/smtpMailer';
import { sendReminders } from './notifications/sendReminders';
import { runAllJobs } from './propagation/runJobs';
import { APP_URL, MAIL_FROM, requireSetting, SIGN_IN_HASH_KEY, SMTP_URL } from './settings';
import { getCallerAddress } from './signIn/callerAddress';

/** For functions whose work grows with the organization. */
const LONG_TIMEOUT = { timeoutSeconds: 540 };

let dependencies: Dependencies | undefined;

/** Created on first use: the CLI loads this module without settings or credentials. */
function getDependencies(): Dependencies {
  if (dependencies) return dependencies;
  const app = initializeApp();
  dependencies = {
    firestore: getFirestore(app),
    auth: getAuth(app),
    mailer: createSmtpMailer(() => ({
      url: requireSetting(SMTP_URL),
      from: requireSetting(MAIL_FROM),
    })),
    getNow: Date.now,
    getHashKey: () => requireSetting(SIGN_IN_HASH_KEY),
    get appUrl() {
      return requireSetting(APP_URL);
    },
  };
  return dependencies;
}

function bindCallable(
  name: CallableName,
  options: CallableOptions = {},
): CallableFunction<unknown, unknown> {
  return onCall<unknown, Promise<unknown>>(options, ({ data, auth, rawRequest }) => {
    const callerAddress = getCallerAddress(rawRequest.get('x-forwarded-for'));
    return callables[name](getDependencies(), { data, auth, callerAddress });
  });
}

export const requestSignInCode = bindCallable('requestSignInCode', {
  secrets: [SIGN_IN_HASH_KEY, SMTP_URL],
});
export const verifySignInCode = bindCallable('verifySignInCode', { secrets: [SIGN_IN_HASH_KEY] });
export const checkSession = bindCallable('checkSession');
export const transitionItem = bindCallable('transitionItem');
export const getTripSpend = bindCallable('getTripSpend');
export const createUser = bindCallable('createUser', { ...LONG_TIMEOUT, secrets: [SMTP_URL] });
export const updateUser = bindCallable('updateUser', LONG_TIMEOUT);
export const deactivateUser = bindCallable('deactivateUser', LONG_TIMEOUT);
export const reactivateUser = bindCallable('reactivateUser', LONG_TIMEOUT);
export const resendWelcome = bindCallable('resendWelcome', { secrets: [SMTP_URL] });
export const requestDeletion = bindCallable('requestDeletion');
export const purgeUser = bindCallable('purgeUser', LONG_TIMEOUT);
export const saveCategory = bindCallable('saveCategory', LONG_TIMEOUT);
export const sendAnnouncement = bindCallable('sendAnnouncement', LONG_TIMEOUT);

export const runDailyJobs = onSchedule(
  { ...LONG_TIMEOUT, schedule: 'every day 08:00', timeZone: 'Etc/UTC' },
  async () => {
    // An interrupted re-routing finishes first, so that reminders reach the current reviewers.
    try {
      await runAllJobs(getDependencies());
    } finally {
      await sendReminders(getDependencies());
    }
  },
);
