import { MAX_ATTACHMENT_BYTES } from '@waystamp/domain/limits';
import { ATTACHMENT_MIME_TYPES } from '@waystamp/domain/records';
import { buildAttachment, buildExpense } from '@waystamp/functions/tests/support/records';
import {
  canOwnerCreate,
  canOwnerDelete,
  canOwnerUpdate,
  findAllowedCallers,
  owner,
  REVIEWER_IDS,
  seedRecord,
} from './support/environment';

/** Stores an expense, and returns an attachment of `owner` for it that is not stored yet. */
async function prepareAttachment(expenseFields = {}) {
  const expense = buildExpense(owner, expenseFields);
  await seedRecord('expenses', expense);
  return buildAttachment(expense, { owner_id: owner.id, uploaded: false });
}

describe('in attachments of a draft the owner', () => {
  test.each([
    ...ATTACHMENT_MIME_TYPES.map((mime) => ['mime', mime]),
    ['size_bytes', MAX_ATTACHMENT_BYTES],
  ])('can create one with %s %j', async (field, value) => {
    const attachment = await prepareAttachment();
    expect(await canOwnerCreate('attachments', attachment, { [field]: value })).toBe(true);
  });

  test.each([
    ['id', 'other'],
    ['org_id', 'contoso'],
    ['owner_id', 'colleague'],
    ['object_path', 'expenses/other/file'],
    ['mime', 'text/html'],
    ['size_bytes', 0],
    ['size_bytes', 1.5],
    ['size_bytes', MAX_ATTACHMENT_BYTES + 1],
    ['uploaded', true],
    ['created_at', 'today'],
    ['unknown_field', true],
  ])('cannot create one with %s %j', async (field, value) => {
    const attachment = await prepareAttachment();
    expect(await canOwnerCreate('attachments', attachment, { [field]: value })).toBe(false);
  });

  test.each([
    ['object_path', 'expenses/other/file'],
    ['expense_id', 'other'],
    ['size_bytes', 1],
    ['uploaded', 'yes'],
  ])('cannot change %s to %j', async (field, value) => {
    const attachment = await prepareAttachment();
    expect(await canOwnerUpdate('attachments', attachment, { [field]: value })).toBe(false);
  });
});

test.each([
  { status: 'submitted' },
  { status: 'approved' },
  { status: 'rejected' },
  { owner_id: 'colleague' },
])('attachments of an expense with %j cannot be written', async (expenseFields) => {
  const attachment = await prepareAttachment(expenseFields);
  expect(await canOwnerCreate('attachments', attachment)).toBe(false);
  expect(await canOwnerUpdate('attachments', attachment, { uploaded: true })).toBe(false);
  expect(await canOwnerDelete('attachments', attachment)).toBe(false);
});

describe('attachments without an expense', () => {
  const buildOrphan = () => buildAttachment(buildExpense(owner), { uploaded: false });

  test('cannot be created', async () => {
    expect(await canOwnerCreate('attachments', buildOrphan())).toBe(false);
  });

  test('can be deleted by their owner only', async () => {
    const allowedCallers = await findAllowedCallers(async (client) =>
      client.doc(await seedRecord('attachments', buildOrphan())).delete(),
    );
    expect(allowedCallers).toEqual(['owner']);
  });

  test('stay private when a colleague reuses the expense id', async () => {
    const attachment = await prepareAttachment({
      owner_id: 'colleague',
      reviewer_ids: REVIEWER_IDS,
    });
    const path = await seedRecord('attachments', attachment);
    expect(await findAllowedCallers((client) => client.doc(path).get())).toEqual(['owner']);
  });
});
