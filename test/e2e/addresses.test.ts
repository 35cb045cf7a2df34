import {
  createExpense,
  createTrip,
  expect,
  getButton,
  getField,
  getHeading,
  getTab,
  NETWORK_FAILURE,
  test,
} from './support';

test('Back, Forward and reload keep their place, and each page has a title', async ({
  organization,
  openAs,
}) => {
  const expense = await createExpense(
    await createTrip(organization.employee, { status: 'approved' }),
  );
  const page = await openAs(organization.employee);
  await getTab(page, 'Expenses').click();
  await getButton(page, /^Brasserie Nord/).click();
  await expect(page).toHaveURL(`/expenses/${expense.id}`);

  await page.goBack();
  await expect(page).toHaveTitle('Expenses · Waystamp');
  await page.goBack();
  await expect(page).toHaveTitle('Trips · Waystamp');
  await page.goForward();
  await expect(page).toHaveTitle('Expenses · Waystamp');
  await page.goForward();
  await expect(page).toHaveTitle('Expense · Waystamp');
  await page.reload();
  await expect(getHeading(page, '€42.00')).toBeVisible();
});

test('an address that is unknown, malformed or for another role opens Home', async ({
  organization,
  openAs,
}) => {
  const page = await openAs(organization.employee);

  for (const path of ['/nowhere', '/trips/a%2Fb', '/users', '/approvals']) {
    await page.goto(path);
    await expect(getHeading(page, 'No trips yet')).toBeVisible();
  }
});

test('the address of a colleague’s trip shows nothing of it', async ({ organization, openAs }) => {
  const trip = await createTrip(organization.approver, { status: 'submitted' });
  const page = await openAs(organization.employee, { path: `/trips/${trip.id}` });

  await expect(getHeading(page, 'No longer available')).toBeVisible();
});

test('an unexpected error offers a restart, and the draft is kept', async ({
  organization,
  openAs,
  allowErrors,
}) => {
  allowErrors(NETWORK_FAILURE, /SignedInApp/);
  const page = await openAs(organization.employee);
  await getButton(page, 'New trip').click();
  await getField(page, 'Destination city').fill('Oslo');
  await page.route(/SignedInApp/, (route) => route.abort(), { times: 1 });
  await page.reload();
  await getButton(page, 'Restart Waystamp').click();

  await expect(getButton(page, /^Oslo/)).toBeVisible();
});
