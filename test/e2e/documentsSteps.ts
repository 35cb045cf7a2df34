import { randomUUID } from 'node:crypto';
import { createExpense, createTrip, expect, findRecords, readStoredFile } from './support';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getViewer(page) {
  return page.getByRole('dialog', { name: 'Document viewer' });
}

/** Opens the editor on an expense that has no draft yet. */
export async function openNewExpense(openAs, { employee }) {
  await createTrip(employee, { status: 'approved' });
  const expenseId = randomUUID();
  const page = await openAs(employee, { path: `/expenses/${expenseId}/new` });
  await getButton(page, 'Add document').waitFor();
  return { page, expenseId };
}

/** Opens, as the approver, a submitted expense with `documents`. */
export async function openReview(openAs, { employee, approver }, documents, contextOptions = {}) {
  const trip = await createTrip(employee, { status: 'approved' });
  const { id } = await createExpense(trip, { status: 'submitted', documents });
  return openAs(approver, { path: `/approvals/expense/${id}`, ...contextOptions });
}

/** The browser reports no useful type for these files, so the app must read their bytes. */
export async function pickFiles(page, bytesByName, source = 'File') {
  await getButton(page, 'Add document').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, source).click(),
  ]);
  const mimeType = 'application/octet-stream';
  await chooser.setFiles(
    Object.entries(bytesByName).map(([name, buffer]) => ({ name, mimeType, buffer })),
  );
}

/** Waits until the expense has `count` uploaded documents, and returns them in the order added. */
export async function readUploads(expenseId, count = 1) {
  const findAttachments = () =>
    findRecords('attachments', { expense_id: expenseId, uploaded: true });
  await expect.poll(findAttachments).toHaveLength(count);
  const attachments = (await findAttachments()).sort(
    (first, second) => first.created_at - second.created_at,
  );
  return Promise.all(
    attachments.map(async (attachment) => ({
      ...attachment,
      bytes: await readStoredFile(attachment.object_path),
    })),
  );
}
