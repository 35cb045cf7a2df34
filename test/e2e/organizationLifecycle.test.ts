import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import {
  attachPhoto,
  chooseOption,
  confirmAction,
  createUniqueEmail,
  expect,
  fillFields,
  fillTripForm,
  findRecords,
  getButton,
  getField,
  getHeading,
  getSheet,
  getTab,
  getText,
  getTimelineRows,
  readStoredFile,
  REFUSED_REQUEST,
  submitEditor,
  test,
} from './support';

function runOperatorCommand(adminEmail) {
  const options = [
    '--name=Nordlicht',
    '--currency=eur',
    '--admin-name=Amira Haddad',
    `--admin-email=${adminEmail}`,
  ];
  return promisify(execFile)('npm', [
    'run',
    'create-organization',
    '-w',
    'functions',
    '--',
    ...options,
  ]);
}

/** Fills and saves the open New user form. */
async function saveNewUser(page, { name, email, role, approverName }) {
  await fillFields(page, { 'Full name': name, Email: email });
  await page.getByRole('radio', { name: role }).click();
  await chooseOption(page, 'Department', 'Sales', 'Sales');
  if (approverName) await chooseOption(page, 'Approver', approverName);
  await getButton(page, 'Save').click();
  await expect(getText(page, `Welcome sent to ${email}`)).toBeVisible();
}

test('an organization goes from an empty database through a leaver to a purge @empty-database', async ({
  openAs,
  allowErrors,
}) => {
  test.slow();
  allowErrors(REFUSED_REQUEST);
  const admin = { email: createUniqueEmail('amira') };
  const leaver = { name: 'Daniel Weiss', email: createUniqueEmail('daniel'), role: 'Approver' };
  const successor = {
    name: 'Ingrid Solheim',
    email: createUniqueEmail('ingrid'),
    role: 'Approver',
  };
  const employee = {
    name: 'Maya Okafor',
    email: createUniqueEmail('maya'),
    role: 'Employee',
    approverName: leaver.name,
  };
  await runOperatorCommand(admin.email);
  const adminPage = await openAs(admin);

  await test.step('the administrator follows the first steps', async () => {
    await getButton(adminPage, /^Set daily limits/).click();
    await getButton(adminPage, /^Meals/).click();
    await getField(adminPage, 'Daily limit').fill('60');
    await getButton(adminPage, 'Save').click();
    await expect(getSheet(adminPage)).toBeHidden();
    await getButton(adminPage, 'Back').click();
    for (const approver of [leaver, successor]) {
      await getButton(adminPage, /^Add an approver/).click();
      await saveNewUser(adminPage, approver);
    }
    await getButton(adminPage, /^Add your employees/).click();
    await saveNewUser(adminPage, employee);
    await expect(getHeading(adminPage, 'First steps')).toBeHidden();
  });

  const [employeePage, successorPage] = await Promise.all([
    openAs(employee),
    openAs(successor, { path: '/approvals' }),
  ]);
  await test.step('the employee submits a trip', async () => {
    await getButton(employeePage, 'New trip').click();
    await fillTripForm(employeePage);
    await submitEditor(employeePage);
    await expect(getHeading(successorPage, 'Nothing waiting')).toBeVisible();
  });

  await test.step('the approver leaves, and the successor decides', async () => {
    await getTab(adminPage, 'Profile').click();
    await getButton(adminPage, 'Users').click();
    await getButton(adminPage, /^Daniel Weiss/).click();
    await getButton(adminPage, 'Deactivate').click();
    await chooseOption(adminPage, 'Who takes over', successor.name);
    await getButton(getSheet(adminPage), 'Deactivate').click();
    await getButton(successorPage, /^Maya Okafor Trip/).click();
    await getButton(successorPage, 'Approve').click();
    await expect(getTimelineRows(employeePage).last()).toContainText('Approved by Ingrid Solheim');
  });

  await test.step('the employee claims an expense, then asks for deletion', async () => {
    await getButton(employeePage, 'Add expense').click();
    await fillFields(employeePage, { Amount: '12', Merchant: 'Pastelaria' });
    await chooseOption(employeePage, 'Category', 'Meals');
    await attachPhoto(employeePage);
    await submitEditor(employeePage);
    await employeePage.goto('/profile');
    await confirmAction(employeePage, 'Request data deletion');
    await expect(getText(employeePage, /^Deletion requested on \w+ \d+\.$/)).toBeVisible();
  });

  const [{ id: employeeId }] = await findRecords('users', { email: employee.email });
  const [attachment] = await findRecords('attachments', { owner_id: employeeId });
  await test.step('the administrator deactivates and purges the account', async () => {
    await adminPage.goto('/inbox');
    await getButton(adminPage, /deletion.*Maya Okafor.*Unread/i).click();
    await confirmAction(adminPage, 'Deactivate');
    await expect(getField(employeePage, 'Organization email')).toBeVisible();
    await confirmAction(adminPage, 'Purge data', { Confirmation: employee.email });
    await expect(getButton(adminPage, /@example\.com/)).toHaveText([
      /Amira/,
      /Daniel.*Inactive/,
      /Ingrid/,
    ]);
  });

  expect(await findRecords('expenses', { owner_id: employeeId })).toEqual([]);
  await expect(readStoredFile(attachment.object_path)).rejects.toThrow('ENOENT');
});
