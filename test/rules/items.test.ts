import { MAX_LENGTH } from '@waystamp/domain/limits';
import { STATUSES, TRANSPORTS } from '@waystamp/domain/records';
import { isEditable } from '@waystamp/domain/transitions';
import { buildExpense, buildTrip } from '@waystamp/functions/tests/support/records';
import { canOwnerCreate, canOwnerDelete, canOwnerUpdate, owner } from './support/environment';

const PROTECTED_FIELDS = [
  ['id', 'other'],
  ['org_id', 'contoso'],
  ['owner_id', 'colleague'],
  ['item_type', 'other'],
  ['created_at', 'today'],
  ['status', 'approved'],
  ['owner_name', 'Someone Else'],
  ['owner_department', 'Legal'],
  ['assigned_approver_id', 'colleague'],
  ['assigned_approver_name', 'Someone Else'],
  ['reviewer_ids', ['colleague']],
  ['submitted_at', 1],
  ['decided_by_id', 'reviewer'],
  ['decided_at', 1],
  ['timeline', [{ action: 'approve' }]],
  ['unknown_field', true],
];

const ITEM_TYPES = {
  travelRequests: {
    buildItem: buildTrip,
    serverFields: [['spend', [{ approved_hundredths: 1 }]]],
    textLimits: {
      purpose: MAX_LENGTH.purpose,
      dest_city: MAX_LENGTH.city,
      notes: MAX_LENGTH.notes,
    },
    validValues: [
      ['purpose', ''],
      ['dest_country', null],
      ['start_date', null],
      ['end_date', '2020-12-31'],
      ['est_amount', null],
      ['est_amount', 2_000_000.5],
      ...TRANSPORTS.map((transport) => ['transport', transport]),
    ],
    invalidValues: [
      ['purpose', null],
      ['dest_city', ['Berlin']],
      ['dest_country', 'DEU'],
      ['start_date', '10/03/2027'],
      ['end_date', '2027-13-01'],
      ['transport', 'boat'],
      ['lodging', 'yes'],
      ['est_amount', '12'],
    ],
  },
  expenses: {
    buildItem: buildExpense,
    serverFields: [
      ['over_limit', { limit_hundredths: 1 }],
      ['possible_duplicate', true],
      ['category_name', 'Meals'],
      ['trip_summary', { status: 'approved' }],
    ],
    textLimits: { merchant: MAX_LENGTH.merchant, description: MAX_LENGTH.description },
    validValues: [
      ['merchant', ''],
      ['trip_id', 'trip-1'],
      ['category_id', 'category-1'],
      ['spent_on', null],
      ['amount', null],
      ['amount', -5],
    ],
    invalidValues: [
      ['merchant', 7],
      ['trip_id', 'a/b/c'],
      ['trip_id', ''],
      ['category_id', 7],
      ['spent_on', '2027-03-11T00:00'],
      ['amount', '12'],
    ],
  },
};

describe.each(Object.entries(ITEM_TYPES))('in %s the owner', (collection, itemType) => {
  const { buildItem, serverFields, textLimits, validValues, invalidValues } = itemType;

  async function findAllowedWrites(fields) {
    const [canCreate, canUpdate] = await Promise.all([
      canOwnerCreate(collection, buildItem(owner), fields),
      canOwnerUpdate(collection, buildItem(owner), { revision: 2, ...fields }),
    ]);
    return [canCreate && 'create', canUpdate && 'update'].filter(Boolean);
  }

  test.each(validValues)('can save a draft with %s %j', async (field, value) => {
    expect(await findAllowedWrites({ [field]: value })).toEqual(['create', 'update']);
  });

  test.each([
    ...PROTECTED_FIELDS,
    ...serverFields,
    ...invalidValues,
    ['currency', 'euro'],
    ['updated_at', 'today'],
  ])('cannot write %s %j', async (field, value) => {
    expect(await findAllowedWrites({ [field]: value })).toEqual([]);
  });

  test.each(Object.entries({ ...textLimits, unparsed_amount: MAX_LENGTH.amountText }))(
    'can write a %s of at most %i characters',
    async (field, maxLength) => {
      const longestText = '東'.repeat(maxLength);
      expect(await findAllowedWrites({ [field]: longestText })).toEqual(['create', 'update']);
      expect(await findAllowedWrites({ [field]: `${longestText}x` })).toEqual([]);
    },
  );

  test.each([
    [1, ['create']],
    [2, ['update']],
    [3, []],
  ])('can write revision %i by %j', async (revision, expected) => {
    expect(await findAllowedWrites({ revision })).toEqual(expected);
  });

  test.each(Object.keys(buildItem(owner)))('cannot create a draft without %s', async (field) => {
    expect(await canOwnerCreate(collection, buildItem(owner), { [field]: undefined })).toBe(false);
  });

  test('cannot create a draft whose id the callables would refuse', async () => {
    expect(await canOwnerCreate(collection, buildItem(owner, { id: 'not an id' }))).toBe(false);
  });

  test.each(STATUSES)('can edit in status %s only if the domain allows it', async (status) => {
    const changes = { currency: 'USD', revision: 2 };
    const canEdit = await canOwnerUpdate(collection, buildItem(owner, { status }), changes);
    expect(canEdit).toBe(isEditable(status));
  });

  test.each(STATUSES.filter((status) => status !== 'draft'))(
    'cannot delete in status %s',
    async (status) => {
      expect(await canOwnerDelete(collection, buildItem(owner, { status }))).toBe(false);
    },
  );
});
