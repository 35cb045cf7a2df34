import {
  confirmAction,
  createExpense,
  createTrip,
  expect,
  fillFields,
  fillTripForm,
  findRecords,
  getButton,
  getField,
  getHeading,
  getRelativeDate,
  getSheet,
  getTab,
  getText,
  getTimelineRows,
  submitEditor,
  test,
} from './support';

test('the Drafts count opens the draft trips and expenses together', async ({
  organization,
  openAs,
}) => {
  await createTrip(organization.employee, { dest_city: 'Hamburg' });
  await createExpense(await createTrip(organization.employee, { status: 'approved' }));
  const page = await openAs(organization.employee);
  await getButton(page, '2 Drafts').click();

  await expect(getButton(getSheet(page), /Draft$/)).toContainText(['Hamburg', 'Brasserie Nord']);
});

test('an editor that is opened and left untouched leaves no draft', async ({
  organization,
  openAs,
}) => {
  const page = await openAs(organization.employee);
  await getButton(page, 'New trip').click();
  await getField(page, 'Estimated cost').click();
  await getButton(page, 'Submit').click();
  await getButton(page, 'Close').click();

  await expect(getHeading(page, 'No trips yet')).toBeVisible();
});

test('typing survives a reload, including an amount that does not parse', async ({
  organization,
  openAs,
}) => {
  const page = await openAs(organization.employee);
  await getButton(page, 'New trip').click();
  await fillFields(page, { Purpose: 'Trade fair', 'Estimated cost': '1.234' });
  await page.reload();

  await expect(getField(page, 'Purpose')).toHaveValue('Trade fair');
  await expect(getField(page, 'Estimated cost')).toHaveValue('1.234');
});

test('oversize text is kept whole and gets an error at once', async ({ organization, openAs }) => {
  const page = await openAs(organization.employee);
  await getButton(page, 'New trip').click();
  await getField(page, 'Notes').fill('x'.repeat(2001));

  await expect(getField(page, 'Notes')).toHaveAccessibleDescription(
    'Use at most 2,000 characters.',
  );
  await expect(getField(page, 'Notes')).toHaveValue('x'.repeat(2001));
});

test('a double tap on Submit makes one trip, one timeline row and one notification', async ({
  organization,
  openAs,
}) => {
  const page = await openAs(organization.employee);
  await getButton(page, 'New trip').click();
  await fillTripForm(page);
  await getButton(page, 'Submit').dblclick({ delay: 20 });
  await expect(getTimelineRows(page)).toHaveCount(1);

  for (const collection of ['travelRequests', 'approvals', 'notifications']) {
    expect(await findRecords(collection, { org_id: organization.id })).toHaveLength(1);
  }
});

test('a double tap on Save draft makes one draft', async ({ organization, openAs }) => {
  const page = await openAs(organization.employee);
  await getButton(page, 'New trip').click();
  await getField(page, 'Destination city').fill('Oslo');
  await getButton(page, 'Save draft').dblclick({ delay: 20 });
  await getTab(page, 'Trips').click();

  await expect(getButton(page, /^Oslo.*Draft$/)).toHaveCount(1);
  expect(await findRecords('travelRequests', { org_id: organization.id })).toHaveLength(1);
});

test('discarding a draft from its editor returns to the list without it', async ({
  organization,
  openAs,
}) => {
  await createTrip(organization.employee);
  const page = await openAs(organization.employee);
  await getButton(page, /^Berlin/).click();
  await getButton(page, 'Edit').click();
  await confirmAction(page, 'Discard draft');

  await expect(getHeading(page, 'No trips yet')).toBeVisible();
  await expect.poll(() => findRecords('travelRequests', { org_id: organization.id })).toEqual([]);
});

test('a cancelled trip takes no expense, and its drafts leave the count', async ({
  organization,
  openAs,
}) => {
  await createExpense(
    await createTrip(organization.employee, { status: 'approved', start_date: getRelativeDate(2) }),
  );
  const page = await openAs(organization.employee);
  await expect(getButton(page, '1 Drafts')).toBeVisible();
  await getButton(page, /^Berlin, Germany/).click();
  await confirmAction(page, 'Cancel trip');

  await expect(getTimelineRows(page).last()).toContainText('Cancelled by you');
  await expect(getButton(page, 'Add expense')).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(getButton(page, '0 Drafts')).toBeVisible();
});

test('the detail totals each currency on its own line', async ({ organization, openAs }) => {
  const trip = await createTrip(organization.employee, { status: 'approved' });
  await createExpense(trip, { status: 'approved', amount: 80.6 });
  await createExpense(trip, { status: 'submitted', amount: 0.1 });
  await createExpense(trip, { status: 'submitted', amount: 4800, currency: 'JPY' });
  const page = await openAs(organization.employee, { path: `/trips/${trip.id}` });

  await expect(getText(page, '€80.60 approved · €0.10 pending')).toBeVisible();
  await expect(getText(page, '€80.70')).toBeVisible();
  await expect(getText(page, 'Plus ¥4,800 pending')).toBeVisible();
});

test('17 February, saved in Auckland, is 17 February in Los Angeles', async ({
  organization,
  openAs,
}) => {
  const year = new Date().getFullYear() + 2;
  const [employeePage, approverPage] = await Promise.all([
    openAs(organization.employee, { timezoneId: 'Pacific/Auckland' }),
    openAs(organization.approver, { timezoneId: 'America/Los_Angeles', path: '/approvals' }),
  ]);
  await getButton(employeePage, 'New trip').click();
  await fillTripForm(employeePage, { 'Start date': `${year}-02-17`, 'End date': `${year}-02-17` });
  await submitEditor(employeePage);

  await expect(getText(approverPage, `Trip · Lisbon · Feb 17, ${year}`)).toBeVisible();
});
