import { GrpcStatus } from 'firebase-admin/firestore';
import { runTransaction } from '../src/database/documents';
import { FailureError } from '../src/FailureError';
import { firestore, getOutcome } from './support/environment';

test('a transaction that a lock conflict closed during a read starts again', async () => {
  const closedError = Object.assign(
    new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.'),
    { code: GrpcStatus.INVALID_ARGUMENT },
  );
  const runOperation = jest.fn().mockRejectedValueOnce(closedError).mockResolvedValue('committed');
  expect(await runTransaction(firestore, runOperation)).toBe('committed');
});

test('a refusal ends a transaction at the first attempt', async () => {
  const runOperation = jest.fn().mockRejectedValue(new FailureError({ reason: 'stale_revision' }));
  expect(await getOutcome(runTransaction(firestore, runOperation))).toBe('stale_revision');
  expect(runOperation).toHaveBeenCalledTimes(1);
});
