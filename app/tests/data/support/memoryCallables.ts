import { randomInt, randomUUID } from 'node:crypto';
import { getDateAtOffset } from '@waystamp/domain/dates';
import { ITEM_COLLECTIONS } from '@waystamp/domain/records';
import { computeRoute } from '@waystamp/domain/routing';
import { normalizeCode } from '@waystamp/domain/signIn';
import { findTransitionRefusal, TRANSITIONS } from '@waystamp/domain/transitions';
import { FailureError } from '../../../data/failure';
import type { CallableHandlers, MemoryServer } from '../../support/memoryBackend';

function transitionItem(server: MemoryServer, input, actor) {
  const { requestId, itemType, itemId, action, revision, comment } = input;
  const collection = ITEM_COLLECTIONS[itemType];
  const item = server.get(collection, itemId);
  if (!item) throw new FailureError({ reason: 'not_found' });
  if (item.timeline.some(({ id }) => id === requestId)) return { item };

  const at = server.getNow();
  const reason = findTransitionRefusal(item, action, actor.id, getDateAtOffset(at, 0));
  if (reason === 'already_decided') {
    const actorName = item.timeline.at(-1).actor_name;
    throw new FailureError({ reason, status: item.status, actorName });
  }
  if (reason) throw new FailureError({ reason });
  if (revision !== item.revision) throw new FailureError({ reason: 'stale_revision' });

  const isDecision = TRANSITIONS[action].by === 'reviewer';
  const entry = { id: requestId, actor_id: actor.id, actor_name: actor.full_name, action, comment };
  const next = {
    ...item,
    status: TRANSITIONS[action].to,
    revision: revision + 1,
    updated_at: at,
    decided_by_id: isDecision ? actor.id : null,
    decided_at: isDecision ? at : null,
    timeline: [...item.timeline, { ...entry, at }],
    ...(action === 'submit' && {
      submitted_at: at,
      owner_name: actor.full_name,
      owner_department: actor.department,
      reviewer_ids: computeRoute(actor, server.list('users')).reviewerIds,
    }),
  };
  server.put(collection, next);
  return { item: next };
}

/** Simplified sign-in and workflow callables. test/sync runs the real ones. */
export function createMemoryCallables(server: MemoryServer): CallableHandlers {
  const challenges = new Map();
  return {
    requestSignInCode({ email }) {
      const user = server.list('users').find((candidate) => candidate.email === email);
      if (!user?.active) throw new FailureError({ reason: 'inactive' });
      const challengeId = randomUUID();
      const code = String(randomInt(1e8)).padStart(8, '0');
      challenges.set(challengeId, { user, code });
      server.mailedCodes.set(email, code);
      return { challengeId, codeFormat: 'short' };
    },
    verifySignInCode({ challengeId, code }) {
      const { user, code: expectedCode } = challenges.get(challengeId);
      if (normalizeCode(code) !== expectedCode) {
        throw new FailureError({ reason: 'wrong_code', remainingAttempts: 4 });
      }
      return { customToken: user.id, deviceToken: `token-of-${user.id}`, user };
    },
    checkSession: () => ({ serverTime: server.getNow() }),
    transitionItem: (input, caller) => transitionItem(server, input, caller),
    getTripSpend({ expenseId }) {
      const tripId = server.get('expenses', expenseId).trip_id;
      return { spend: server.get('travelRequests', tripId)?.spend ?? [] };
    },
  };
}
