import {
  attachPhoto,
  chooseOption,
  createUniqueEmail,
  expect,
  fillFields,
  fillTripForm,
  getButton,
  getHeading,
  getPushBanner,
  getTab,
  getTimelineRows,
  readMails,
  submitEditor,
  test,
} from './support';

test('a new employee requests a trip and claims an expense, and an approver decides both', async ({
  organization,
  openAs,
}) => {
  const email = createUniqueEmail('priya');
  const [adminPage, approverPage] = await Promise.all([
    openAs(organization.admin),
    openAs(organization.approver),
  ]);

  await test.step('the administrator creates the employee', async () => {
    await getTab(adminPage, 'Profile').click();
    await getButton(adminPage, 'Users').click();
    await getButton(adminPage, 'New user').click();
    await fillFields(adminPage, { 'Full name': 'Priya Nair', Email: email });
    await chooseOption(adminPage, 'Department', 'Sales');
    await chooseOption(adminPage, 'Approver', 'Daniel Weiss');
    await getButton(adminPage, 'Save').click();
    await expect(getButton(adminPage, /^Priya Nair/)).toBeVisible();
    await expect
      .poll(() => readMails(email))
      .toMatchObject([{ subject: expect.stringContaining('Waystamp') }]);
  });

  const employeePage = await openAs({ email });
  await test.step('the trip is requested and approved', async () => {
    await getButton(employeePage, 'New trip').click();
    await fillTripForm(employeePage);
    await submitEditor(employeePage);
    await getTab(approverPage, 'Approvals').click();
    await getButton(approverPage, /^Priya Nair Trip/).click();
    await getButton(approverPage, 'Approve').click();
    await expect(getTimelineRows(employeePage).last()).toContainText('Approved by Daniel Weiss');
  });

  await test.step('the expense is claimed with a receipt', async () => {
    await getButton(employeePage, 'Add expense').click();
    await fillFields(employeePage, { Amount: '80.60', Merchant: 'Cervejaria Ramiro' });
    await chooseOption(employeePage, 'Category', 'Meals');
    await attachPhoto(employeePage);
    await submitEditor(employeePage);
  });

  await test.step('the approver sees the receipt and approves', async () => {
    await getButton(approverPage, /^Priya Nair Meals.*€80\.60/).click();
    await expect(approverPage.getByAltText('Receipt photo')).toHaveJSProperty('naturalWidth', 600);
    await getButton(approverPage, 'Approve').click();
    await expect(getPushBanner(employeePage)).toContainText('€80.60');
    await expect(getHeading(employeePage, '€80.60')).toBeVisible();
    await expect(getTimelineRows(employeePage).last()).toContainText('Approved by Daniel Weiss');
    await expect(getHeading(approverPage, 'Nothing waiting')).toBeVisible();
  });
});
