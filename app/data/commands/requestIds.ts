import * as z from 'zod';
import type { BaseContext } from '../session/context';
import { buildUserPrefix } from '../storage/keys';
import { readJson } from '../storage/keyValueStorage';

const MAX_STORED_IDS = 50;

const storedIdsSchema = z.array(z.tuple([z.string(), z.string()]));

/**
 * Returns a function that gives the same request id for the same `actionKey`, also after a restart,
 * so that the server recognizes a retry after a lost reply.
 */
export function createRequestIdSource({
  userId,
  scope,
  device,
}: BaseContext): (actionKey: string) => Promise<string> {
  const storageKey = `${buildUserPrefix(userId, 'cache')}requestIds`;
  const loadedIds = readJson(device.storage, storageKey).then(
    (value) => new Map(storedIdsSchema.safeParse(value).data),
  );

  return async (actionKey) => {
    const requestIds = await loadedIds;
    const requestId = requestIds.get(actionKey) ?? device.createId();
    requestIds.set(actionKey, requestId);
    const text = JSON.stringify([...requestIds].slice(-MAX_STORED_IDS));
    // Full storage must not block the action: the revision check still prevents a second one.
    if (!scope.isClosed()) await Promise.allSettled([device.storage.setItem(storageKey, text)]);
    return requestId;
  };
}
