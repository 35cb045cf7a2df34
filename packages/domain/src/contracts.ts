import * as z from 'zod';
import { MAX_UTC_OFFSET_MINUTES, MIN_UTC_OFFSET_MINUTES } from './dates';
import {
  ACTIONS,
  ITEM_TYPES,
  type Category,
  type Instant,
  type Item,
  type PurgeRecord,
  type SpendLine,
  type User,
} from './records';
import {
  announcementFieldsSchema,
  categoryFieldsSchema,
  commentSchema,
  emailSchema,
  idSchema,
  userFieldsSchema,
} from './schemas';
import type { CodeFormat } from './signIn';

export const PURGE_BATCH_SIZE = 200;

const emptySchema = z.object({});
const userIdSchema = z.object({ userId: idSchema });
/** Who takes over the reports of a user who stops reviewing. Null leaves them to the scopes. */
const successorIdSchema = idSchema.nullable();

/** The input schema of each callable. The device generates new ids, so retries are idempotent. */
export const contracts = {
  requestSignInCode: z.object({ email: emailSchema, deviceToken: z.string().max(200).nullable() }),
  verifySignInCode: z.object({ challengeId: idSchema, code: z.string().max(100) }),
  checkSession: emptySchema,
  transitionItem: z.object({
    requestId: idSchema,
    itemType: z.enum(ITEM_TYPES),
    itemId: idSchema,
    action: z.enum(ACTIONS),
    /** The revision that the actor saw. */
    revision: z.int().positive(),
    comment: commentSchema.nullable(),
    /** Minutes east of UTC. */
    utcOffsetMinutes: z.int().min(MIN_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  }),
  getTripSpend: z.object({ expenseId: idSchema }),
  createUser: userIdSchema.extend({ fields: userFieldsSchema }),
  updateUser: userIdSchema.extend({ fields: userFieldsSchema, successorId: successorIdSchema }),
  deactivateUser: userIdSchema.extend({ successorId: successorIdSchema }),
  reactivateUser: userIdSchema,
  resendWelcome: userIdSchema,
  requestDeletion: emptySchema,
  /** Called repeatedly: each call confirms removed files and returns the next ones to remove. */
  purgeUser: userIdSchema.extend({ removedFileIds: z.array(idSchema).max(PURGE_BATCH_SIZE) }),
  saveCategory: z.object({ categoryId: idSchema, fields: categoryFieldsSchema }),
  sendAnnouncement: z.object({ requestId: idSchema, fields: announcementFieldsSchema }),
};

interface CallableOutputs {
  requestSignInCode: { challengeId: string; codeFormat: CodeFormat };
  /** `deviceToken` gives this device its own mail allowance in later `requestSignInCode` calls. */
  verifySignInCode: { customToken: string; deviceToken: string; user: User };
  checkSession: { serverTime: Instant };
  transitionItem: { item: Item };
  getTripSpend: { spend: SpendLine[] };
  createUser: { user: User; isWelcomeSent: boolean };
  updateUser: { user: User };
  deactivateUser: { user: User };
  reactivateUser: { user: User };
  resendWelcome: null;
  requestDeletion: null;
  /** The purge is complete when `pendingFiles` is empty. */
  purgeUser: { pendingFiles: PurgeRecord[] };
  saveCategory: { category: Category };
  sendAnnouncement: { recipientCount: number };
}

export type CallableName = keyof typeof contracts;
export type CallableInput<Name extends CallableName> = z.infer<(typeof contracts)[Name]>;
export type CallableOutput<Name extends CallableName> = CallableOutputs[Name];
