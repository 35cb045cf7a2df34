import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { toFailure, type Failure } from '../data/failure';
import { describeFailure } from '../messages/describeFailure';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/**
 * Validates `form` and passes its values to `onValid`. A failure whose reason is a key of
 * `fieldsByReason` is shown at that field; any other becomes the action's `errorMessage`.
 */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onValid: (output: Output) => Promise<void>,
  fieldsByReason: Partial<Record<Failure['reason'], FieldPath<Values>>> = {},
): AsyncAction {
  return useAsyncAction(async () => {
    try {
      await form.handleSubmit((output) => onValid(output))();
    } catch (error) {
      const failure = toFailure(error);
      const fieldName = fieldsByReason[failure.reason];
      if (fieldName === undefined) throw error;
      form.setError(fieldName, { message: describeFailure(failure) }, { shouldFocus: true });
    }
  });
}
