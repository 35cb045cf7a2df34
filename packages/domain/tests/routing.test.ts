import { computeRoute } from '../src/routing';
import { buildUser } from './builders';

const namedApprover = buildUser('named', { role: 'approver' });
const scopedApprover = buildUser('scoped', { role: 'approver', approval_scope: ['Sales'] });
const admin = buildUser('admin', { role: 'admin' });
const owner = buildUser('owner', { approver_id: 'named' });

test('the named approver is notified, and approvers in scope can also review', () => {
  expect(computeRoute(owner, [namedApprover, scopedApprover, admin])).toEqual({
    reviewerIds: ['named', 'scoped'],
    assignedApprover: namedApprover,
    recipientIds: ['named'],
    isCovered: true,
  });
});

test.each([{ active: false }, { role: 'employee' }, { org_id: 'other-org' }])(
  'a named approver with %j is replaced by those in scope',
  (change) => {
    expect(computeRoute(owner, [{ ...namedApprover, ...change }, scopedApprover])).toMatchObject({
      assignedApprover: null,
      recipientIds: ['scoped'],
    });
  },
);

test('an uncovered owner is routed to the administrators', () => {
  expect(computeRoute(owner, [admin])).toMatchObject({ reviewerIds: ['admin'], isCovered: false });
});

test('nobody reviews their own items', () => {
  const soleAdmin = { ...admin, approver_id: 'admin', approval_scope: ['Sales'] };
  expect(computeRoute(soleAdmin, [soleAdmin]).reviewerIds).toEqual([]);
});
