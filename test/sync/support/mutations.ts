import { randomUUID } from 'node:crypto';
import { ITEM_COLLECTIONS } from '@waystamp/domain/records';
import { isEditable } from '@waystamp/domain/transitions';
import type { Backend } from '../../../app/data/backend';
import * as draftModule from '../../../app/data/drafts/draft';
import type { Environment } from './environment';

type BackendWrapper = (backend: Backend) => Backend;

function overrideTransitionInput(getOverrides): BackendWrapper {
  return (backend) => ({
    ...backend,
    async callFunction(name, input) {
      const overrides = name === 'transitionItem' ? await getOverrides(input) : {};
      return backend.callFunction(name, { ...input, ...overrides });
    },
  });
}

/** Each entry takes one safeguard out, to show that the model-based test then fails. */
const MUTATIONS: Record<string, (environment: Environment) => BackendWrapper | undefined> = {
  'request-ids': () => overrideTransitionInput(() => ({ requestId: randomUUID() })),

  'action-revision': ({ firestore }) =>
    overrideTransitionInput(async ({ itemType, itemId, revision }) => {
      const snapshot = await firestore.collection(ITEM_COLLECTIONS[itemType]).doc(itemId).get();
      return { revision: snapshot.get('revision') ?? revision };
    }),

  'draft-revision': () => {
    const { hasConflict } = draftModule;
    jest.spyOn(draftModule, 'isBasedOn').mockReturnValue(true);
    jest
      .spyOn(draftModule, 'hasConflict')
      .mockImplementation((draft, remote, isRefused) =>
        remote && isEditable(remote.status) ? false : hasConflict(draft, remote, isRefused),
      );
    return undefined;
  },
};

export function applyMutation(environment: Environment, name?: string): BackendWrapper | undefined {
  if (!name) return undefined;
  if (name in MUTATIONS) return MUTATIONS[name](environment);
  throw new Error(
    `SYNC_MUTATION must be one of ${Object.keys(MUTATIONS).join(', ')}, not "${name}"`,
  );
}
