import { MAX_ATTACHMENT_BYTES } from '@waystamp/domain/limits';
import { writeItem, writeRecords } from '../support/database';
import { getFailure, START_TIME } from '../support/environment';
import { addExpense, addTrip, applyAction } from '../support/items';
import { addOrganization, addTeam, addUser, saveCategory } from '../support/people';
import { buildAttachment, buildExpense } from '../support/records';

let team;
let trip;

beforeAll(async () => {
  team = await addTeam();
  trip = await addTrip(team, 'approved');
});

async function expectFieldError(submission, field, message = expect.any(String)) {
  expect(await getFailure(submission)).toEqual({
    reason: 'invalid_item',
    fieldErrors: { [field]: message },
  });
}

describe('a trip', () => {
  test.each([
    ['purpose', ' ab '],
    ['purpose', 'x'.repeat(201)],
    ['dest_city', ' '],
    ['dest_country', null],
    ['dest_country', 'ZZ'],
    ['start_date', null],
    ['start_date', '2027-02-30'],
    ['start_date', '2027-01-29'],
    ['end_date', null],
    ['end_date', '2027-03-09'],
    ['est_amount', null],
    ['est_amount', -0.01],
    ['est_amount', 1_000_000.01],
    ['est_amount', 1.234],
    ['est_amount', NaN],
    ['currency', 'ABC'],
  ])('is refused with %s %p', async (field, value) => {
    await expectFieldError(addTrip(team, 'submitted', { [field]: value }), field);
  });

  test.each([
    ['start_date', '2027-01-30'],
    ['end_date', '2027-03-10'],
    ['est_amount', 0],
    ['est_amount', 1_000_000],
  ])('is accepted with %s %p', async (field, value) => {
    const submitted = await addTrip(team, 'submitted', { [field]: value });
    expect(submitted).toMatchObject({ status: 'submitted', [field]: value });
  });

  test("gets trimmed text and its owner's name and department", async () => {
    const content = { purpose: ' Customer   visit ', dest_city: 'Lyon\n', notes: '  ' };
    expect(await addTrip(team, 'submitted', content)).toMatchObject({
      purpose: 'Customer visit',
      dest_city: 'Lyon',
      notes: null,
      owner_name: 'Maya Okafor',
      owner_department: 'Sales',
      submitted_at: START_TIME,
    });
  });
});

describe('an expense of a trip from 10 to 12 March', () => {
  test.each([
    ['amount', null],
    ['amount', 0],
    ['amount', -5],
    ['amount', 100_000.01],
    ['amount', 1.234],
    ['amount', NaN],
    ['currency', 'ABC'],
    ['merchant', ' '],
    ['category_id', null],
    ['category_id', 'missing'],
    ['trip_id', null],
    ['trip_id', 'missing'],
    ['spent_on', null],
    ['spent_on', '2027-03-06'],
    ['spent_on', '2027-03-20'],
  ])('is refused with %s %p', async (field, value) => {
    await expectFieldError(addExpense(team, trip, 'submitted', { [field]: value }), field);
  });

  test.each([
    ['amount', 100_000],
    ['spent_on', '2027-03-07'],
    ['spent_on', '2027-03-19'],
  ])('is accepted with %s %p', async (field, value) => {
    const submitted = await addExpense(team, trip, 'submitted', { [field]: value });
    expect(submitted).toMatchObject({ status: 'submitted', [field]: value });
  });

  test('is refused with decimals in JPY', async () => {
    const submission = addExpense(team, trip, 'submitted', { amount: 10.5, currency: 'JPY' });
    await expectFieldError(submission, 'amount', 'JPY amounts have no decimals.');
  });

  test('gets trimmed text, the category name and the trip summary', async () => {
    const content = { merchant: ' Copy  Shop ', description: ' Handouts\n' };
    expect(await addExpense(team, trip, 'submitted', content)).toMatchObject({
      merchant: 'Copy Shop',
      description: 'Handouts',
      category_name: 'Meals',
      trip_summary: { status: 'approved', dest_city: 'Berlin', est_amount: 1400 },
    });
  });
});

describe('an expense is refused', () => {
  test.each(['draft', 'submitted', 'returned', 'rejected', 'cancelled'])(
    'for a trip in status %s',
    async (status) => {
      await expectFieldError(addExpense(team, await addTrip(team, status), 'submitted'), 'trip_id');
    },
  );

  test("for a colleague's approved trip", async () => {
    const otherTrip = await addTrip({ ...team, employee: await addUser(team.admin) }, 'approved');
    await expectFieldError(addExpense(team, otherTrip, 'submitted'), 'trip_id');
  });

  test("with another organization's category", async () => {
    const [category] = (await addOrganization()).categories;
    await expectFieldError(addExpense({ ...team, category }, trip, 'submitted'), 'category_id');
  });

  test('with a disabled category', async () => {
    const category = await saveCategory(team.admin, { name: 'Gifts', active: false });
    await expectFieldError(
      addExpense({ ...team, category }, trip, 'submitted'),
      'category_id',
      'Gifts is no longer in use. Choose another category.',
    );
  });

  test.each([
    ['no document', [], 'Add at least one document.'],
    ["only another owner's document", [{ owner_id: 'other' }], 'Add at least one document.'],
    ['eleven documents', Array(11).fill({}), 'An expense can have at most 10 documents.'],
    [
      'an oversize document',
      [{ size_bytes: MAX_ATTACHMENT_BYTES + 1 }],
      'Each document can be at most 10 MB.',
    ],
    ['an HTML document', [{ mime: 'text/html' }], 'Documents must be JPEG, PNG, HEIC or PDF.'],
    ['a pending upload', [{}, { uploaded: false }], 'Wait until every document is uploaded.'],
  ])('with %s', async (_title, attachmentOverrides, message) => {
    const draft = buildExpense(team.employee, { trip_id: trip.id, category_id: team.category.id });
    const attachments = attachmentOverrides.map((overrides) => buildAttachment(draft, overrides));
    await writeRecords('attachments', attachments);
    const submission = applyAction(team.employee, await writeItem(draft), 'submit');
    await expectFieldError(submission, 'documents', message);
  });
});
