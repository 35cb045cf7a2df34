import { randomUUID } from 'node:crypto';
import type { Item } from '@waystamp/domain/records';
import { createAttachmentsView } from '../../../app/data/views/attachmentsView';
import { createListView } from '../../../app/data/views/listView';
import {
  buildDocument,
  buildExpenseContent,
  buildTripContent,
  decodeText,
} from '../../../app/tests/data/support/records';
import { appendToken, listTokens } from './model';
import type { Step, StepContext } from './step';
import type { Client, World } from './world';

/** Few items make the two devices work on the same one often. */
const MAX_EDITABLE_ITEMS = 3;
const MAX_FILES_PER_DEVICE = 3;

export function listEditableItems({ device: { session, state } }: Client): Item[] {
  return (['draft', 'returned'] as const)
    .flatMap((status) => [session.queries.trips(status), session.queries.expenses({ status })])
    .flatMap((query) => createListView(session, [query]).select(state).items);
}

function listAttachments({ device, owner }: Client, id: string) {
  const view = createAttachmentsView(device.session, { id, owner_id: owner.id });
  return view.select(device.state).items;
}

function listFileTokens({ fileTokens }: World, attachments): string[] {
  return attachments.map(({ id }) => fileTokens.get(id));
}

/** Reads the tokens of the expense's newly added files, and records them as saved. */
async function recordNewFiles({ world, client }: StepContext, expenseId: string) {
  const tokens = [];
  for (const attachment of listAttachments(client, expenseId)) {
    if (world.fileTokens.has(attachment.id)) continue;
    const token = decodeText(await client.device.commands.readAttachment(attachment));
    world.fileTokens.set(attachment.id, token);
    tokens.push(token);
  }
  world.model.recordSaved(expenseId, tokens);
  return tokens;
}

function pickExpense({ client, pick }: StepContext): Item | undefined {
  return pick(listEditableItems(client).filter(({ item_type }) => item_type === 'expense'));
}

function openEditor(client: Client, type, id: string, content): void {
  const { device, owner } = client;
  const release = device.commands.beginEditing(type, id);
  const files = device.mount(createAttachmentsView(device.session, { id, owner_id: owner.id }));
  const close = () => {
    client.editor = undefined;
    files.unmount();
    release();
  };
  client.editor = { type, id, content, close };
}

export const editText: Step = async ({ world: { model }, client, pick }) => {
  const item = client.editor ? undefined : pick(listEditableItems(client));
  if (item) openEditor(client, item.item_type, item.id, item);
  const { editor } = client;
  if (!editor) return false;
  const token = model.createToken();
  editor.content = appendToken(editor.content, token);
  await client.device.commands.saveDraft(editor.type, editor.id, editor.content);
  model.recordSaved(editor.id, [token]);
  if (pick([true, true, false])) editor.close();
  return true;
};

export const createDraft: Step = async (context) => {
  const { world, client, pick } = context;
  if (listEditableItems(client).length >= MAX_EDITABLE_ITEMS) return false;
  const references = { trip_id: world.tripId, category_id: world.environment.categories[0].id };
  const type = pick(['trip', 'expense', 'expense']);
  const content = type === 'trip' ? buildTripContent() : buildExpenseContent(references);
  client.editor?.close();
  openEditor(client, type, randomUUID(), content);
  return editText(context);
};

export const attachFile: Step = async (context) => {
  const { world, client } = context;
  const expense = pickExpense(context);
  if (!expense || listAttachments(client, expense.id).length >= MAX_FILES_PER_DEVICE) return false;
  const token = world.model.createToken();
  await client.device.commands.addAttachment(expense.id, buildDocument(token));
  expect(await recordNewFiles(context, expense.id)).toEqual([token]);
  return true;
};

export const removeFile: Step = async (context) => {
  const { world, client, pick } = context;
  const expense = pickExpense(context);
  const attachment = expense && pick(listAttachments(client, expense.id));
  if (!attachment) return false;
  await client.device.commands.removeAttachment(expense.id, attachment.id);
  world.model.recordGivenUp(expense.id, listFileTokens(world, [attachment]));
  return true;
};

export const discardDraft: Step = async ({ world, client, pick }) => {
  const item = pick(listEditableItems(client).filter(({ status }) => status === 'draft'));
  if (!item) return false;
  client.editor?.close();
  const { device } = client;
  const { item_type, id } = item;
  world.model.recordGivenUp(id, [
    ...listTokens(device.getItem(item_type, id)),
    ...listTokens(device.getDraftState(item_type, id).conflict?.remote),
    ...listFileTokens(world, listAttachments(client, id)),
  ]);
  const fileQuery = device.session.queries.attachments(item);
  if (!device.state.completeQueryKeys.has(fileQuery.key)) {
    world.model.recordGivenUp(id, [...world.fileTokens.values()]);
  }
  await device.commands.discardDraft(item_type, id);
  return true;
};

export const resolveConflict: Step = async (context) => {
  const { world, client, pick } = context;
  const { device } = client;
  const isInConflict = ({ type, id }) => device.getDraftState(type, id).conflict;
  const draft = pick([...device.state.drafts.values()].filter(isInConflict));
  if (!draft) return false;
  client.editor?.close();

  const { type, id } = draft;
  const { conflict } = device.getDraftState(type, id);
  const [choice, other] = pick([
    ['local', 'remote'],
    ['remote', 'local'],
  ] as const);
  const filesBefore = listFileTokens(world, listAttachments(client, id));
  const chosenId = await device.commands.resolveConflict(type, id, choice);
  const subtract = (tokens, excluded) => tokens.filter((token) => !excluded.includes(token));

  if (chosenId === id) {
    const text = subtract(listTokens(conflict[other]), listTokens(conflict[choice]));
    const files = subtract(filesBefore, listFileTokens(world, listAttachments(client, id)));
    world.model.recordGivenUp(id, choice === 'remote' ? [...text, ...files] : text);
  } else {
    const text = subtract(listTokens(conflict.local), listTokens(conflict.remote));
    world.model.recordSaved(chosenId, listTokens(conflict.local));
    world.model.recordGivenUp(id, [...text, ...(await recordNewFiles(context, chosenId))]);
  }
  return true;
};
