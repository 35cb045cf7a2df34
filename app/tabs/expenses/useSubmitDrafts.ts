import type { Expense } from '@waystamp/domain/records';
import { hasErrors } from '@waystamp/domain/validation';
import { useState } from 'react';
import { showToast } from '../../components/Toast';
import { toFailure, type Failure } from '../../data/failure';
import { useCommands } from '../../data/hooks/session';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { formatCount } from '../../messages/formatCount';

interface DraftsSubmission extends AsyncAction<[drafts: readonly Expense[]]> {
  /** Why each draft of the last run was not submitted, keyed by expense id. */
  failuresById: ReadonlyMap<string, Failure>;
}

export function useSubmitDrafts(): DraftsSubmission {
  const commands = useCommands();
  const [failuresById, setFailuresById] = useState<ReadonlyMap<string, Failure>>(new Map());

  async function submitDraft(draft: Expense): Promise<Failure | undefined> {
    try {
      const fieldErrors = await commands.findSubmitErrors(draft);
      if (hasErrors(fieldErrors)) return { reason: 'invalid_item', fieldErrors };
      await commands.submitItem('expense', draft.id);
      return undefined;
    } catch (error) {
      // Every remaining draft would wait for the same timeout, so this one ends the run.
      if (toFailure(error).reason === 'unreachable') throw error;
      return toFailure(error);
    }
  }

  const action = useAsyncAction(async (drafts: readonly Expense[]) => {
    const failures = new Map<string, Failure>();
    setFailuresById(new Map());
    // Sequential, because each expense's flags depend on those submitted before it.
    for (const draft of drafts) {
      const failure = await submitDraft(draft);
      if (failure) failures.set(draft.id, failure);
    }
    setFailuresById(failures);
    const submittedCount = drafts.length - failures.size;
    if (submittedCount > 0)
      showToast(`${formatCount(submittedCount, 'expense')} sent for approval`);
  });
  return { ...action, failuresById };
}
