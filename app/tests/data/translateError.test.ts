import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { translateError } from '../../data/firebase/translateError';

test("a callable's details become the failure", () => {
  const details = { reason: 'rate_limited', retryAfterSeconds: 60 };

  expect(translateError(new FunctionsError('resource-exhausted', '', details)).failure).toBe(
    details,
  );
});

test.each(['internal', 'permission-denied', 'unauthenticated'] as const)(
  'the callable error %s without a reason counts as unreachable',
  (code) => {
    expect(translateError(new FunctionsError(code, code)).failure.reason).toBe('unreachable');
  },
);

test.each([
  ['permission-denied', 'forbidden'],
  ['unavailable', 'unreachable'],
  ['auth/network-request-failed', 'unreachable'],
  ['failed-precondition', 'unexpected'],
])('the SDK error %s becomes %s', (code, reason) => {
  expect(translateError(new FirebaseError(code, '')).failure.reason).toBe(reason);
});
