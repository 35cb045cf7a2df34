import {
  attachPhoto,
  chooseOption,
  createExpense,
  createTrip,
  expect,
  findRecords,
  getButton,
  getField,
  getHeading,
  getRelativeDate,
  getText,
  readRecord,
  saveCategory,
  submitEditor,
  test,
} from './support';

test('a pasted amount that names a currency selects that currency', async ({
  organization,
  openAs,
}) => {
  const expense = await createExpense(
    await createTrip(organization.employee, { status: 'approved' }),
  );
  const page = await openAs(organization.employee, { path: `/expenses/${expense.id}/edit` });
  await getField(page, 'Amount').fill(' 90.28 USD ');
  await submitEditor(page);

  expect(await readRecord('expenses', expense.id)).toMatchObject({
    amount: 90.28,
    currency: 'USD',
  });
});

test('1.234 is 1,234 on a German device', async ({ organization, openAs }) => {
  const expense = await createExpense(
    await createTrip(organization.employee, { status: 'approved' }),
  );
  const page = await openAs(organization.employee, {
    path: `/expenses/${expense.id}/edit`,
    locale: 'de-DE',
  });
  await getField(page, 'Amount').fill('1.234');
  await submitEditor(page);

  expect(await readRecord('expenses', expense.id)).toMatchObject({ amount: 1234 });
});

test('each invalid amount gets its own inline error', async ({ organization, openAs }) => {
  const page = await openAs(organization.employee, { path: '/expenses' });
  await getButton(page, 'New expense').click();
  const amountField = getField(page, 'Amount');

  for (const [text, expectedError] of [
    ['1.234', 'Use at most 2 decimals.'],
    ['0', 'The amount must be greater than 0.'],
    ['-5', 'The amount cannot be negative.'],
    ['1e3', 'Enter the amount as a number, like 12.50.'],
    ['100000.01', /at most 100,000.*your card was billed/],
    ['100000', ''],
  ]) {
    await amountField.fill(text);
    await amountField.blur();
    await expect(amountField).toHaveAccessibleDescription(expectedError);
  }
});

test('a returned 40 that becomes 70 under a limit of 50 warns the owner and flags it for the approver', async ({
  organization,
  openAs,
}) => {
  await saveCategory(organization.admin, 'Meals', { daily_limit: 50 });
  const trip = await createTrip(organization.employee, { status: 'approved' });
  const expense = await createExpense(trip, { status: 'returned', amount: 40 });
  const [employeePage, approverPage] = await Promise.all([
    openAs(organization.employee, { path: `/expenses/${expense.id}/edit` }),
    openAs(organization.approver, { path: '/approvals' }),
  ]);
  const warning = /^Over limit\. €20\.00 above the daily limit of 50 for Meals\./;
  await getField(employeePage, 'Amount').fill('70');
  await expect(getText(employeePage, warning)).toBeVisible();
  await submitEditor(employeePage);

  await getButton(approverPage, /^Maya Okafor.*Over limit/).click();
  await expect(getText(approverPage, warning)).toBeVisible();
});

test('a second expense with the same date and amount warns before Submit', async ({
  organization,
  openAs,
}) => {
  await createExpense(await createTrip(organization.employee, { status: 'approved' }), {
    status: 'submitted',
    amount: 12.5,
  });
  const page = await openAs(organization.employee);
  await getButton(page, 'Add expense').click();
  await getField(page, 'Amount').fill('12,50');

  await expect(getText(page, 'Possible duplicate.')).toBeVisible();
});

test('Add another carries on the trip, date, currency and category', async ({
  organization,
  openAs,
}) => {
  const trip = await createTrip(organization.employee, { status: 'approved' });
  const expense = await createExpense(trip, {
    status: 'submitted',
    category: 'Transport',
    currency: 'PLN',
    spent_on: getRelativeDate(-1),
  });
  const page = await openAs(organization.employee, { path: `/expenses/${expense.id}` });
  await getButton(page, 'Add another').click();

  await expect(getButton(page, 'Trip')).toContainText('Berlin');
  await expect(getField(page, 'Date')).toHaveValue(getRelativeDate(-1));
  await expect(getButton(page, 'Currency')).toContainText('PLN');
  await expect(getButton(page, 'Category')).toContainText('Transport');
  await expect(getField(page, 'Amount')).toBeEmpty();
});

test('a new expense on a past trip starts on the last allowed date', async ({
  organization,
  openAs,
}) => {
  const trip = await createTrip(organization.employee, {
    status: 'approved',
    start_date: getRelativeDate(-20),
    end_date: getRelativeDate(-18),
  });
  const page = await openAs(organization.employee, { path: `/trips/${trip.id}` });
  await getButton(page, 'Add expense').click();

  await expect(getField(page, 'Date')).toHaveValue(getRelativeDate(-11));
});

test('one action submits the ready drafts and says what each other one lacks', async ({
  organization,
  openAs,
}) => {
  const trip = await createTrip(organization.employee, { status: 'approved' });
  await createExpense(trip, { merchant: 'Taxi', amount: 20 });
  await createExpense(trip, { merchant: 'Bakery', amount: 4 });
  await createExpense(trip, { merchant: 'Kiosk', amount: 3, documents: [] });
  await createExpense(trip, { merchant: 'Museum', amount: null });
  const page = await openAs(organization.employee, { path: `/trips/${trip.id}` });
  await getButton(page, 'Submit ready drafts').click();

  await expect(getText(page, 'Kiosk: Add at least one document.')).toBeVisible();
  await expect(getText(page, 'Museum: Enter an amount.')).toBeVisible();
  expect(await findRecords('expenses', { trip_id: trip.id, status: 'submitted' })).toHaveLength(2);
});

test('the status and trip filters find an expense beyond the loaded page', async ({
  organization,
  openAs,
}) => {
  const oldTrip = await createTrip(organization.employee, {
    status: 'approved',
    dest_city: 'Bonn',
    start_date: getRelativeDate(-25),
  });
  await createExpense(oldTrip, { status: 'rejected', merchant: 'Minibar' });
  const trip = await createTrip(organization.employee, { status: 'approved' });
  await Promise.all(Array.from({ length: 45 }, () => createExpense(trip, { documents: [] })));
  const page = await openAs(organization.employee, { path: '/expenses' });

  await getButton(page, 'Rejected').click();
  await expect(getButton(page, /€42\.00/)).toHaveText([/Minibar/]);
  await getButton(page, 'All').click();
  await chooseOption(page, 'All trips', 'Bonn');
  await expect(getButton(page, /€42\.00/)).toHaveText([/Minibar/]);
});

test('typing while Submit waits for an upload does not change what is submitted', async ({
  organization,
  openAs,
}) => {
  const trip = await createTrip(organization.employee, { status: 'approved' });
  const expense = await createExpense(trip, { amount: 145, documents: [] });
  const page = await openAs(organization.employee, { path: `/expenses/${expense.id}/edit` });
  const heldUpload = new Promise((resolve) =>
    page.route(`**/expenses/${expense.id}/*`, resolve, { times: 1 }),
  );
  await attachPhoto(page);
  await getButton(page, 'Submit').click();
  await getField(page, 'Amount').fill('1');
  await (await heldUpload).continue();

  await expect(getHeading(page, '€145.00')).toBeVisible();
});
