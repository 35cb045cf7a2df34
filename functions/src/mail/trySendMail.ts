import * as logger from 'firebase-functions/logger';
import { MissingSettingError } from '../settings';
import type { Mailer, MailMessage } from './Mailer';

function describeCause(error: unknown): object {
  if (error instanceof MissingSettingError) return { cause: error.message };
  // The message is omitted: a server's refusal may quote the subject, which holds a sign-in code.
  const { code, responseCode, command } = error as Record<string, unknown>;
  return { code, responseCode, command };
}

/** Returns whether the mail server accepted `message`, and logs the cause if it did not. */
export async function trySendMail(mailer: Mailer, message: MailMessage): Promise<boolean> {
  try {
    await mailer.send(message);
    return true;
  } catch (error) {
    logger.error('Mail delivery failed', describeCause(error));
    return false;
  }
}
