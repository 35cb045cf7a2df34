import {
  chooseOption,
  createExpense,
  createTrip,
  createUser,
  expect,
  fillFields,
  getButton,
  getField,
  getText,
  readRecord,
  REFUSED_REQUEST,
  test,
  updateUser,
} from './support';

test('user search ignores case and accents, and marks a person whom no approver covers', async ({
  organization,
  openAs,
}) => {
  await createUser(organization.admin, { full_name: 'Tomás Lima', department: 'Legal' });
  const page = await openAs(organization.admin, { path: '/users' });
  await getField(page, 'Search').fill(' LIMA tomas');

  await expect(getButton(page, /@example\.com/)).toHaveText([/Tomás Lima.*No approver/]);
});

test('an address that differs only in case and spaces is refused as a duplicate', async ({
  organization,
  openAs,
  allowErrors,
}) => {
  allowErrors(REFUSED_REQUEST);
  const page = await openAs(organization.admin, { path: '/users/new' });
  await fillFields(page, {
    'Full name': 'Maya Again',
    Email: ` ${organization.employee.email.toUpperCase()} `,
  });
  await chooseOption(page, 'Department', 'Sales');
  await getButton(page, 'Save').click();

  await expect(getField(page, 'Email')).toHaveAccessibleDescription(
    'Someone already has this email address.',
  );
});

test('closing a user form with unsaved input asks first', async ({ organization, openAs }) => {
  const page = await openAs(organization.admin, { path: '/users/new' });
  await getField(page, 'Full name').fill('Lena Berg');
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Full name')).toHaveValue('Lena Berg');
});

test('a change of approver moves a waiting item to the new approver, with all three decisions', async ({
  organization,
  openAs,
}) => {
  await createTrip(organization.employee, { status: 'submitted' });
  const newApprover = await createUser(organization.admin, {
    full_name: 'Lena Berg',
    role: 'approver',
  });
  const [adminPage, approverPage] = await Promise.all([
    openAs(organization.admin, { path: `/users/${organization.employee.id}` }),
    openAs(newApprover, { path: '/approvals' }),
  ]);
  await chooseOption(adminPage, 'Approver', 'Lena Berg');
  await getButton(adminPage, 'Save').click();
  await getButton(approverPage, /^Maya Okafor Trip/).click();

  await expect(getButton(approverPage, /^(Approve|Reject|Return)$/)).toHaveCount(3);
});

test('a disabled category blocks a draft’s submission, and older items keep its name', async ({
  organization,
  openAs,
}) => {
  const trip = await createTrip(organization.employee, { status: 'approved' });
  await createExpense(trip, { status: 'approved', merchant: 'Bakery', amount: 4 });
  const draft = await createExpense(trip);
  const adminPage = await openAs(organization.admin, { path: '/categories' });
  await getButton(adminPage, /^Meals/).click();
  await adminPage.getByRole('switch', { name: 'Enabled' }).click();
  await getButton(adminPage, 'Save').click();
  await expect(getButton(adminPage, /^Meals.*Disabled/)).toBeVisible();

  const employeePage = await openAs(organization.employee, { path: `/expenses/${draft.id}/edit` });
  await getButton(employeePage, 'Submit').click();
  await expect(
    getText(employeePage, 'Meals is no longer in use. Choose another category.'),
  ).toBeVisible();
  await employeePage.goto('/expenses');
  await expect(getButton(employeePage, /^Bakery Meals/)).toBeVisible();
});

test('a new category takes a limit typed with a decimal comma', async ({
  organization,
  openAs,
}) => {
  const page = await openAs(organization.admin, { path: '/categories' });
  await getButton(page, 'New category').click();
  await fillFields(page, { Name: 'Parking', 'Daily limit': '12,5' });
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Parking 12.50 a day')).toBeVisible();
});

test('a category cannot be renamed to another’s name in any case', async ({
  organization,
  openAs,
  allowErrors,
}) => {
  allowErrors(REFUSED_REQUEST);
  const page = await openAs(organization.admin, { path: '/categories' });
  await getButton(page, /^Other/).click();
  await getField(page, 'Name').fill(' MEALS');
  await getButton(page, 'Save').click();

  await expect(getField(page, 'Name')).toHaveAccessibleDescription(
    'A category with this name already exists.',
  );
});

test('saving a name does not restore a role that was revoked while the form was open', async ({
  organization,
  openAs,
}) => {
  const { admin, approver2 } = organization;
  const page = await openAs(admin, { path: `/users/${approver2.id}` });
  await getField(page, 'Full name').fill('Ingrid Berg');
  await updateUser(admin, approver2, { role: 'employee' });
  await expect(page.getByRole('radio', { name: 'Employee' })).toBeChecked();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => readRecord('users', approver2.id))
    .toMatchObject({ full_name: 'Ingrid Berg', role: 'employee' });
});
