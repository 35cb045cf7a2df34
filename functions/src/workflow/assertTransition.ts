import { findTransitionRefusal, isCommentMissing } from '@waystamp/domain/transitions';
import { FailureError } from '../FailureError';
import type { TransitionContext } from './transitionContext';

/** Authority is checked first, so that the other refusals reveal nothing to an outsider. */
export function assertTransition({ input, item, actor, route, today }: TransitionContext): void {
  const liveItem = { ...item, reviewer_ids: item.submitted_at === null ? [] : route.reviewerIds };
  const refusal = findTransitionRefusal(liveItem, input.action, actor.id, today);
  if (refusal === 'already_decided') {
    const actorName = item.timeline.at(-1)?.actor_name ?? '';
    throw new FailureError({ reason: refusal, status: item.status, actorName });
  }
  if (refusal) throw new FailureError({ reason: refusal });
  if (input.revision !== item.revision) throw new FailureError({ reason: 'stale_revision' });
  if (isCommentMissing(input.action, input.comment)) {
    throw new FailureError({ reason: 'comment_required' });
  }
}
