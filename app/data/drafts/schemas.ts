import { ATTACHMENT_MIME_TYPES, ITEM_TYPES, TRANSPORTS } from '@waystamp/domain/records';
import * as z from 'zod';

/** The stored shapes of drafts and file changes in device format version 1. */

const optionalText = z.string().nullable();
const amountSchema = z.object({ unparsed_amount: optionalText, currency: z.string() });

export const CONTENT_SCHEMAS = {
  trip: amountSchema.extend({
    purpose: z.string(),
    dest_city: z.string(),
    dest_country: optionalText,
    start_date: optionalText,
    end_date: optionalText,
    transport: z.enum(TRANSPORTS),
    lodging: z.boolean(),
    est_amount: z.number().nullable(),
    notes: optionalText,
  }),
  expense: amountSchema.extend({
    trip_id: optionalText,
    spent_on: optionalText,
    category_id: optionalText,
    amount: z.number().nullable(),
    merchant: z.string(),
    description: optionalText,
  }),
};

const contentSchema = z.union([CONTENT_SCHEMAS.trip, CONTENT_SCHEMAS.expense]);

export const draftSchema = z.object({
  type: z.enum(ITEM_TYPES),
  id: z.string(),
  content: contentSchema,
  baseRevision: z.number(),
  sentContents: z.array(contentSchema),
  isDiscarded: z.boolean(),
  discardedFileIds: z.array(z.string()),
  discardsEarlierFiles: z.boolean().optional(),
  createdAt: z.number(),
  updatedAt: z.number(),
});

const attachmentSchema = z.object({
  id: z.string(),
  org_id: z.string(),
  owner_id: z.string(),
  expense_id: z.string(),
  object_path: z.string(),
  mime: z.enum(ATTACHMENT_MIME_TYPES),
  size_bytes: z.number(),
  uploaded: z.boolean(),
  created_at: z.number(),
});

export const fileChangeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('upload'),
    attachment: attachmentSchema,
    expenseContent: CONTENT_SCHEMAS.expense,
  }),
  z.object({ kind: z.literal('removal'), attachment: attachmentSchema }),
]);
