import { clientQueries } from '@waystamp/domain/queries/clientQueries';
import { serverQueries } from '@waystamp/domain/queries/serverQueries';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';

// The emulator does not enforce indexes, so this file applies Firestore's documented rules.

const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };
const RANGE_OPERATORS = ['<=', '>='];

const namedShapes = [
  ...Object.entries(clientQueries).map(([name, shape]) => [`client query ${name}`, shape]),
  ...Object.entries(serverQueries).map(([name, shape]) => [`server query ${name}`, shape]),
];

/** Returns undefined for a query that Firestore serves from single-field indexes. */
function getRequiredIndex({ collection, where, orderBy = {} }) {
  const sortKeys = { ...orderBy };
  for (const [field, operator] of Object.entries(where)) {
    if (RANGE_OPERATORS.includes(operator)) sortKeys[field] ??= 'asc';
  }
  const sortFields = Object.entries(sortKeys).map(([fieldPath, direction]) => ({
    fieldPath,
    order: ORDERS[direction],
  }));
  const filterFields = Object.entries(where)
    .filter(([fieldPath]) => !(fieldPath in sortKeys))
    .map(([fieldPath, operator]) =>
      operator === 'array-contains'
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: ORDERS.asc },
    );
  const fields = [...filterFields, ...sortFields];
  if (sortFields.length === 0 || fields.length === 1) return undefined;
  return { collectionGroup: collection, queryScope: 'COLLECTION', fields };
}

test.each(namedShapes.filter(([, shape]) => getRequiredIndex(shape)))(
  'the %s has its composite index',
  (_name, shape) => {
    expect(indexes).toContainEqual(getRequiredIndex(shape));
  },
);

test('every composite index serves a query', () => {
  const requiredIndexes = namedShapes.map(([, shape]) => getRequiredIndex(shape));
  expect(requiredIndexes).toEqual(expect.arrayContaining(indexes));
});

test('no query uses a field that is exempt from indexing', () => {
  const affectedQueries = namedShapes.filter(([, { collection, where, orderBy }]) =>
    fieldOverrides.some(
      ({ collectionGroup, fieldPath }) =>
        collectionGroup === collection && fieldPath in { ...where, ...orderBy },
    ),
  );
  expect(affectedQueries).toEqual([]);
});
