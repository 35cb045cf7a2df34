// Check 8 is in the documents tests.
import {
  chooseOption,
  confirmAction,
  createExpense,
  createTrip,
  createUniqueEmail,
  expect,
  fillFields,
  fillTripForm,
  findRecords,
  getButton,
  getField,
  getHeading,
  getPushBanner,
  getRelativeDate,
  getTab,
  getText,
  getTimelineRows,
  NETWORK_FAILURE,
  readRecord,
  REFUSED_REQUEST,
  submitEditor,
  test,
} from './support';

const INACTIVE_MESSAGE = 'Account not found or inactive – contact your administrator.';

test('acceptance check 1: sign-in of an unknown account', async ({ openDevice, allowErrors }) => {
  allowErrors(REFUSED_REQUEST);
  const page = await openDevice();
  await getField(page, 'Organization email').fill(createUniqueEmail('stranger'));
  await getButton(page, 'Continue').click();

  await expect(getText(page, INACTIVE_MESSAGE)).toBeVisible();
  await expect(getTab(page, 'Trips')).toBeHidden();
});

test('acceptance check 2: empty start', async ({ organization, openAs }) => {
  const page = await openAs(organization.employee);

  await expect(getHeading(page, 'No trips yet')).toBeVisible();
  await expect(getButton(page, 'New trip')).toBeVisible();
});

test('acceptance check 3: invalid dates', async ({ organization, openAs }) => {
  const page = await openAs(organization.employee);
  await getButton(page, 'New trip').click();
  await fillTripForm(page, { 'Start date': getRelativeDate(5), 'End date': getRelativeDate(4) });
  await getButton(page, 'Submit').click();

  await expect(getField(page, 'End date')).toHaveAccessibleDescription(
    'End date cannot be before the start date.',
  );
  await expect(getField(page, 'End date')).toBeFocused();
  await expect(getText(page, 'Saved')).toBeVisible();
  expect(await findRecords('travelRequests', { org_id: organization.id })).toMatchObject([
    { status: 'draft' },
  ]);
});

test('acceptance check 4: trip submission and routing', async ({ organization, openAs }) => {
  const [employeePage, approverPage] = await Promise.all([
    openAs(organization.employee),
    openAs(organization.approver, { path: '/approvals' }),
  ]);
  await getButton(employeePage, 'New trip').click();
  await fillTripForm(employeePage);
  await submitEditor(employeePage);

  await expect(getText(employeePage, 'Submitted')).toBeVisible();
  await expect(getButton(approverPage, /^Maya Okafor Trip · Lisbon/)).toBeVisible();
  await getButton(getPushBanner(approverPage), 'Dismiss').click();
  await getTab(approverPage, 'Inbox').click();
  await expect(getButton(approverPage, /Lisbon.*€960\.00.*Unread/)).toBeVisible();
});

test('acceptance check 5: reject without comment', async ({ organization, openAs }) => {
  const trip = await createTrip(organization.employee, { status: 'submitted' });
  const page = await openAs(organization.approver, { path: '/approvals' });
  await getButton(page, /Berlin/).click();
  await confirmAction(page, 'Reject');

  await expect(getText(page, 'Comment required.')).toBeVisible();
  expect(await readRecord('travelRequests', trip.id)).toMatchObject({ status: 'submitted' });
});

test('acceptance check 6: approval notification', async ({ organization, openAs }) => {
  await createTrip(organization.employee, { status: 'submitted' });
  const [employeePage, approverPage] = await Promise.all([
    openAs(organization.employee),
    openAs(organization.approver, { path: '/approvals' }),
  ]);
  await expect
    .poll(() => findRecords('deviceTokens', { user_id: organization.employee.id }))
    .toHaveLength(1);
  await getButton(approverPage, /Berlin/).click();
  await getButton(approverPage, 'Approve').click();

  await expect(getPushBanner(employeePage)).toContainText('Trip approved');
  await expect(getButton(employeePage, /^Berlin, Germany.*Approved/)).toBeVisible();
  await getTab(employeePage, 'Inbox').click();
  await expect(getButton(employeePage, /^Trip approved.*Daniel Weiss.*Unread/)).toBeVisible();
});

test('acceptance check 7: expense without document', async ({ organization, openAs }) => {
  await createTrip(organization.employee, { status: 'approved' });
  const page = await openAs(organization.employee);
  await getButton(page, 'Add expense').click();
  await fillFields(page, { Amount: '12.50', Merchant: 'Café Mitte' });
  await chooseOption(page, 'Category', 'Meals');
  await getButton(page, 'Submit').click();

  await expect(getText(page, 'Add at least one document.')).toBeVisible();
});

test('acceptance check 9: self-approval', async ({ organization, openAs }) => {
  const ownTrip = await createTrip(organization.approver, { status: 'approved' });
  await createExpense(ownTrip, { status: 'submitted', merchant: 'Own dinner' });
  await createTrip(organization.employee, { status: 'submitted' });
  const page = await openAs(organization.approver, { path: '/approvals' });

  await expect(getButton(page, /^Maya Okafor/)).toBeVisible();
  await expect(getText(page, '1 waiting, oldest first')).toBeVisible();
  await expect(getButton(page, /Own dinner/)).toBeHidden();
});

test('acceptance check 10: offline draft', async ({ organization, openAs, allowErrors }) => {
  allowErrors(NETWORK_FAILURE);
  const page = await openAs(organization.employee);
  await expect(getHeading(page, 'No trips yet')).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, 'New trip').click();
  await fillTripForm(page);
  await getButton(page, 'Save draft').click();
  await getButton(page, /^Lisbon.*Draft Only on this device/).click();
  await getButton(page, 'Edit').click();

  await expect(getButton(page, 'Submit')).toBeDisabled();
  await expect(getText(page, 'Needs connection.')).toBeVisible();
  await page.context().setOffline(false);
  await expect(getButton(page, 'Submit')).toBeEnabled();
  await expect(getField(page, 'Purpose')).toHaveValue('Partner summit');
});

test('acceptance check 11: returned edit', async ({ organization, openAs }) => {
  const trip = await createTrip(organization.employee, { status: 'approved' });
  const expense = await createExpense(trip, {
    status: 'returned',
    amount: 63,
    comment: 'The receipt says 36.00.',
  });
  const page = await openAs(organization.employee, { path: `/expenses/${expense.id}` });
  await getButton(page, 'Edit').click();
  await getField(page, 'Amount').fill('36');
  await submitEditor(page);

  await expect(getHeading(page, '€36.00')).toBeVisible();
  await expect(getText(page, 'Submitted')).toBeVisible();
  await expect(getTimelineRows(page)).toContainText([
    'Submitted by you',
    'Returned by Daniel Weiss',
    'Submitted by you',
  ]);
});

test('acceptance check 12: admin deactivation', async ({ organization, openAs, allowErrors }) => {
  allowErrors(REFUSED_REQUEST);
  const [employeePage, adminPage] = await Promise.all([
    openAs(organization.employee),
    openAs(organization.admin, { path: '/users' }),
  ]);
  // Closed during the deactivation, so that only the next load can discover it.
  await employeePage.goto('about:blank');
  await getButton(adminPage, /^Maya Okafor/).click();
  await confirmAction(adminPage, 'Deactivate');
  await expect(getButton(adminPage, 'Reactivate')).toBeVisible();
  await employeePage.goto('/');

  await getField(employeePage, 'Organization email').fill(organization.employee.email);
  await getButton(employeePage, 'Continue').click();
  await expect(getText(employeePage, INACTIVE_MESSAGE)).toBeVisible();
});
