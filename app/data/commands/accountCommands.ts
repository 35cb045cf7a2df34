import type { CallableInput, CallableName, CallableOutput } from '@waystamp/domain/contracts';
import type { User } from '@waystamp/domain/records';
import { requireMediaStore } from '../requireMediaStore';
import type { SessionContext } from '../session/context';
import { getCallableTimeout } from '../timeout';

type ProfileFields = Partial<Pick<User, 'phone' | 'default_currency' | 'push_enabled'>>;

export interface AccountCommands {
  updateProfile: (fields: ProfileFields) => Promise<void>;
  /** Removes the user's files and records. After an interruption, another call finishes it. */
  purgeUser: (userId: string) => Promise<void>;
  /** Calls any other callable. A user or category in the reply enters the store. */
  callServer: <Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ) => Promise<CallableOutput<Name>>;
}

const PARALLEL_REMOVAL_COUNT = 6;

export function createAccountCommands(context: SessionContext): AccountCommands {
  const { server, subscriptions } = context;

  function storeReply(reply: CallableOutput<CallableName>): void {
    if (reply && 'user' in reply) subscriptions.storeRecord('users', reply.user.id, reply.user);
    if (reply && 'category' in reply) {
      subscriptions.storeRecord('categories', reply.category.id, reply.category);
    }
  }

  const callServer: AccountCommands['callServer'] = async (name, input) => {
    const reply = await server.request(
      ({ backend }) => backend.callFunction(name, input),
      getCallableTimeout(name),
    );
    storeReply(reply);
    return reply;
  };

  async function removeFiles(paths: string[]): Promise<void> {
    for (let index = 0; index < paths.length; index += PARALLEL_REMOVAL_COUNT) {
      const batch = paths.slice(index, index + PARALLEL_REMOVAL_COUNT);
      await server.request((services) =>
        Promise.all(batch.map((path) => requireMediaStore(services).remove(path))),
      );
    }
  }

  return {
    callServer,

    // A transaction fails when offline, whereas a plain write would be applied after its timeout.
    async updateProfile(fields) {
      const user = await server.request(({ backend }) =>
        backend.transactRecord('users', context.userId, (stored) =>
          stored ? { ...stored, ...fields } : stored,
        ),
      );
      subscriptions.storeRecord('users', context.userId, user);
    },

    async purgeUser(userId) {
      let removedFileIds: string[] = [];
      do {
        const { pendingFiles } = await callServer('purgeUser', { userId, removedFileIds });
        await removeFiles(pendingFiles.map(({ object_path }) => object_path));
        removedFileIds = pendingFiles.map(({ id }) => id);
      } while (removedFileIds.length > 0);
      subscriptions.storeRecord('users', userId, undefined);
    },
  };
}
