import { clientQueries } from '@waystamp/domain/queries/clientQueries';
import { buildExpense } from '@waystamp/functions/tests/support/records';
import { findAllowedCallers, owner, REVIEWER_IDS, seedRecord } from './support/environment';

const expense = buildExpense(owner, { status: 'submitted', reviewer_ids: REVIEWER_IDS });

/** The values of the filters that decide access. Any other filter gets an arbitrary value. */
const FILTER_VALUES = {
  owner_id: owner.id,
  user_id: owner.id,
  org_id: owner.org_id,
  reviewer_ids: 'reviewer',
  expense_id: expense.id,
};

const SHARED_QUERY_CALLERS = {
  attachments: ['owner', 'reviewer'],
  categories: ['owner', 'colleague', 'reviewer', 'outOfScopeApprover', 'admin'],
  users: ['admin'],
};

function runQuery(client, { collection, where, orderBy = {} }, values) {
  let query = client.collection(collection);
  for (const [field, operator] of Object.entries(where)) {
    const value = values[field] ?? 'arbitrary';
    query = query.where(field, operator, operator === 'in' ? [value] : value);
  }
  for (const [field, direction] of Object.entries(orderBy)) query = query.orderBy(field, direction);
  return query.get();
}

beforeAll(() => seedRecord('expenses', expense));

test.each(Object.entries(clientQueries))(
  'the query %s passes for its intended callers only',
  async (name, shape) => {
    const subject = 'reviewer_ids' in shape.where ? 'reviewer' : 'owner';
    const allowedCallers = await findAllowedCallers((client) =>
      runQuery(client, shape, FILTER_VALUES),
    );
    expect(allowedCallers).toEqual(SHARED_QUERY_CALLERS[name] ?? [subject]);
  },
);

test('the owner can query the attachments of an expense that does not exist yet', async () => {
  const values = { ...FILTER_VALUES, expense_id: 'unsynced' };
  const allowedCallers = await findAllowedCallers((client) =>
    runQuery(client, clientQueries.attachments, values),
  );
  expect(allowedCallers).toEqual(['owner']);
});

test.each(['deactivated', 'demoted'])('a %s reviewer cannot query their queue', async (id) => {
  const allowedCallers = await findAllowedCallers((client) =>
    runQuery(client, clientQueries.pendingExpenses, { reviewer_ids: id }),
  );
  expect(allowedCallers).toEqual([]);
});
