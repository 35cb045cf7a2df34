/** Stands in for the data hooks, so that a test can put an attachment in any state. */
import { create } from 'zustand';

export const EXPENSE = { id: 'expense-1', owner_id: 'maya' };

export const useDataStore = create(() => ({ items: [], status: 'ready', isOnline: true }));

export const commands = {
  addAttachment: jest.fn(),
  removeAttachment: jest.fn(),
  retryAttachment: jest.fn(),
  readAttachment: jest.fn(),
  refresh: jest.fn(),
};

export const useAttachments = () => useDataStore();
export const useIsOnline = () => useDataStore().isOnline;
export const useCommands = () => commands;
export const useCurrentUser = () => ({ id: EXPENSE.owner_id });

/** Each argument overrides the fields of one uploaded JPEG. */
export function setAttachments(...overrides) {
  const items = overrides.map((fields, index) => ({
    id: `attachment-${index + 1}`,
    expense_id: EXPENSE.id,
    mime: 'image/jpeg',
    state: 'uploaded',
    uploaded: !fields.state,
    ...fields,
  }));
  useDataStore.setState({ items });
}

export function resetDataHooks() {
  useDataStore.setState(useDataStore.getInitialState());
  for (const command of Object.values(commands)) command.mockReset();
  commands.readAttachment.mockResolvedValue(new Uint8Array([1, 2, 3]));
}
