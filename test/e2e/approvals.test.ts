import {
  applyAction,
  confirmAction,
  createExpense,
  createTrip,
  expect,
  findRecords,
  getButton,
  getField,
  getHeading,
  getSheet,
  getText,
  getTimelineRows,
  NETWORK_FAILURE,
  readRecord,
  REFUSED_REQUEST,
  runWithLostReply,
  test,
  updateUser,
} from './support';

test('a double tap on Approve does not approve the next item', async ({ organization, openAs }) => {
  await createTrip(organization.employee, { status: 'submitted', dest_city: 'Bonn' });
  const nextTrip = await createTrip(organization.employee, {
    status: 'submitted',
    dest_city: 'Kiel',
  });
  const page = await openAs(organization.approver, { path: '/approvals' });
  await getButton(page, /Bonn/).click();
  // Taps again in the first frame that shows the next item, the worst case of a double tap.
  const secondTap = page.waitForFunction(() => {
    const isNextItemShown = [...document.querySelectorAll('[role=heading]')].some(
      (heading) => heading.textContent === 'Kiel',
    );
    if (isNextItemShown) document.querySelector('[aria-label=Approve]').click();
    return isNextItemShown;
  });
  await getButton(page, 'Approve').dblclick();
  await secondTap;

  await expect(getButton(page, 'Approve')).toBeEnabled();
  expect(await readRecord('travelRequests', nextTrip.id)).toMatchObject({ status: 'submitted' });
});

test('the second of two approvers is told "Already decided." and by whom', async ({
  organization,
  openAs,
}) => {
  const trip = await createTrip(organization.employee, { status: 'submitted' });
  const page = await openAs(organization.approver2, { path: '/approvals' });
  await getButton(page, /Berlin.*Assigned to Daniel Weiss/).click();
  await expect(getButton(page, 'Approve')).toBeEnabled();
  await applyAction(trip, 'approve', { reviewer: organization.approver });

  await expect(getText(page, 'Already decided. Daniel Weiss approved it.')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeHidden();
});

test('an item that was resubmitted behind the comment sheet is not approved unseen', async ({
  organization,
  openAs,
  allowErrors,
}) => {
  allowErrors(REFUSED_REQUEST);
  const trip = await createTrip(organization.employee, { status: 'submitted' });
  const page = await openAs(organization.approver2, { path: `/trips/${trip.id}` });
  await getButton(page, 'Add comment').click();
  await applyAction(await applyAction(trip, 'return', { comment: 'Shorter?' }), 'submit');
  await getButton(getSheet(page), 'Approve').click();

  await expect(getText(page, /^This changed while you had it open/)).toBeVisible();
  expect(await readRecord('travelRequests', trip.id)).toMatchObject({ status: 'submitted' });
});

test('a comment with markup appears exactly as typed in the owner’s open detail', async ({
  organization,
  openAs,
}) => {
  const comment = 'Keep it <50 & ask <b>first</b>';
  const path = `/trips/${(await createTrip(organization.employee, { status: 'submitted' })).id}`;
  const [employeePage, approverPage] = await Promise.all([
    openAs(organization.employee, { path }),
    openAs(organization.approver, { path }),
  ]);
  await confirmAction(approverPage, 'Return', { Comment: comment });

  await expect(getText(getTimelineRows(employeePage).last(), comment)).toBeVisible();
  await expect(getText(employeePage, 'Returned')).toBeVisible();
});

test('a lost reply keeps the typed comment, and the repeat decides once', async ({
  organization,
  openAs,
  allowErrors,
}) => {
  allowErrors(NETWORK_FAILURE);
  const trip = await createTrip(organization.employee, { status: 'submitted' });
  const page = await openAs(organization.approver, { path: `/trips/${trip.id}` });
  await runWithLostReply(page, 'transitionItem', () =>
    confirmAction(page, 'Reject', { Comment: 'The same course runs online.' }),
  );
  await expect(getText(page, /^Waystamp cannot be reached/)).toBeVisible();
  await expect(getField(page, 'Comment')).toHaveValue('The same course runs online.');
  await getButton(getSheet(page), 'Reject').click();

  await expect(getSheet(page)).toBeHidden();
  await expect(getTimelineRows(page)).toContainText([
    'Submitted by Maya Okafor',
    'Rejected by you',
  ]);
  expect(await findRecords('approvals', { item_id: trip.id, action: 'reject' })).toHaveLength(1);
});

test('an administrator has no decision buttons on their own item, by any route', async ({
  organization,
  openAs,
}) => {
  await updateUser(organization.admin, organization.admin, { department: 'Sales' });
  const trip = await createTrip(organization.admin, { status: 'approved' });
  const expense = await applyAction(await createExpense(trip, { status: 'returned' }), 'submit');
  const page = await openAs(organization.admin);

  for (const [path, rowName] of [
    ['/expenses', /^Brasserie Nord/],
    ['/inbox', /^Expense returned/],
    [`/trips/${trip.id}`, /^Brasserie Nord/],
    [`/approvals/expense/${expense.id}`],
  ]) {
    await page.goto(path);
    if (rowName) await getButton(page, rowName).click();
    await expect(getHeading(page, '€42.00')).toBeVisible();
    await expect(getButton(page, /^(Approve|Reject|Return)$/)).toHaveCount(0);
  }
});

test('Decided lists the approver’s own earlier decisions', async ({ organization, openAs }) => {
  await createTrip(organization.employee, {
    status: 'rejected',
    dest_city: 'Bonn',
    reviewer: organization.approver,
  });
  await createTrip(organization.employee, {
    status: 'approved',
    dest_city: 'Kiel',
    reviewer: organization.approver2,
  });
  const page = await openAs(organization.approver, { path: '/approvals' });
  await getButton(page, 'Decided').click();

  await expect(getButton(page, /^Maya Okafor/)).toHaveText([/Bonn.*Rejected/]);
});

test('a wide window shows the queue and the item together, and moves on after a decision', async ({
  organization,
  openAs,
}) => {
  const trip = await createTrip(organization.employee, { status: 'approved' });
  await createExpense(trip, { status: 'submitted', amount: 10 });
  await createExpense(trip, { status: 'submitted', amount: 20 });
  const page = await openAs(organization.approver, {
    path: '/approvals',
    viewport: { width: 1280, height: 844 },
  });
  await expect(getHeading(page, '€10.00')).toBeVisible();
  await getButton(page, 'Approve').click();

  await expect(getHeading(page, '€20.00')).toBeVisible();
  await expect(
    getText(page, '€10.00 approved and €20.00 pending of €1,400.00 estimated'),
  ).toBeVisible();
  await expect(getButton(page, /^Maya Okafor/)).toHaveCount(1);
});

test('an approval comment survives closing its sheet, and goes with Approve', async ({
  organization,
  openAs,
}) => {
  const trip = await createTrip(organization.employee, { status: 'submitted' });
  const page = await openAs(organization.approver, { path: `/trips/${trip.id}` });
  await getButton(page, 'Add comment').click();
  await getField(page, 'Comment').fill('Take the early train.');
  await getButton(page, 'Close').click();
  await getButton(page, 'Approve').click();

  await expect(getTimelineRows(page).last()).toContainText('Take the early train.');
});
