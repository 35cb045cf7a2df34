import * as z from 'zod';
import { describeLengthLimit, MAX_ESTIMATE, MAX_LENGTH, MAX_SCOPE_DEPARTMENTS } from './limits';
import { describeDecimalLimit, hasAtMostDecimals } from './money';
import { ROLES } from './records';
import { INVALID_EMAIL_MESSAGE, isEmailAddress, normalizeEmail } from './signIn';
import { normalizeLine } from './text';

/** Input rules that a form and its callable share. The messages are shown to users. */

function createLineSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeLine).max(maxLength, describeLengthLimit(maxLength));
}

function createParagraphSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, describeLengthLimit(maxLength));
}

export function findSchemaError(schema: z.ZodType, value: unknown): string | undefined {
  return schema.safeParse(value).error?.issues[0]?.message;
}

/** A single Firestore path segment. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .max(MAX_LENGTH.email, { error: describeLengthLimit(MAX_LENGTH.email), abort: true })
  .refine(isEmailAddress, INVALID_EMAIL_MESSAGE);

export const commentSchema = createParagraphSchema(MAX_LENGTH.comment);

export const phoneFieldsSchema = z.object({
  // Numbers are shown, never dialled, so any spelling with enough digits is accepted.
  phone: createLineSchema(MAX_LENGTH.phone).refine(
    (phone) => phone === '' || phone.replace(/\D/g, '').length >= 3,
    'Enter a phone number, like +1 202 555 0142.',
  ),
});

const departmentSchema = createLineSchema(MAX_LENGTH.department).min(1, 'Choose a department.');

export const userFieldsSchema = z.object({
  full_name: createLineSchema(MAX_LENGTH.name).min(1, 'Enter the full name.'),
  email: emailSchema,
  employee_no: createLineSchema(MAX_LENGTH.employeeNumber),
  role: z.enum(ROLES),
  department: departmentSchema,
  approver_id: idSchema.nullable(),
  approval_scope: z
    .array(departmentSchema)
    .max(MAX_SCOPE_DEPARTMENTS, `Choose at most ${MAX_SCOPE_DEPARTMENTS} departments.`),
});
export type UserFields = z.infer<typeof userFieldsSchema>;

export const categoryFieldsSchema = z.object({
  name: createLineSchema(MAX_LENGTH.category).min(1, 'Enter a name.'),
  daily_limit: z
    .number()
    .positive('The limit must be greater than 0. Leave it empty for no limit.')
    .max(MAX_ESTIMATE, 'The limit can be at most 1,000,000.')
    .refine((limit) => hasAtMostDecimals(limit, 2), describeDecimalLimit(null))
    .nullable(),
  active: z.boolean(),
});

export const announcementFieldsSchema = z.object({
  title: createLineSchema(MAX_LENGTH.announcementTitle).min(1, 'Enter a title.'),
  body: createParagraphSchema(MAX_LENGTH.announcement).min(1, 'Enter a message.'),
});
