import {
  applyAction,
  createTrip,
  expect,
  fillFields,
  findRecords,
  getButton,
  getHeading,
  getPushBanner,
  getTab,
  getText,
  test,
  updateUser,
} from './support';

function waitForTokenCount(user, expectedCount) {
  return expect
    .poll(() => findRecords('deviceTokens', { user_id: user.id }))
    .toHaveLength(expectedCount);
}

test('an approval, a rejection and a return each give one push and one Inbox item', async ({
  organization,
  openAs,
}) => {
  const page = await openAs(organization.employee, { path: '/inbox' });
  await waitForTokenCount(organization.employee, 1);

  for (const [action, title] of Object.entries({
    approve: 'Trip approved',
    reject: 'Trip rejected',
    return: 'Trip returned',
  })) {
    await applyAction(await createTrip(organization.employee, { status: 'submitted' }), action, {
      comment: 'Noted.',
    });
    await expect(getPushBanner(page)).toContainText(title);
    await getButton(page, 'Dismiss').click();
  }

  await expect(getButton(page, /Unread$/)).toHaveText([
    /Trip returned/,
    /Trip rejected/,
    /Trip approved/,
  ]);
  await expect(getPushBanner(page)).toBeHidden();
});

test('a tap on a push opens its item and marks it read', async ({ organization, openAs }) => {
  const page = await openAs(organization.approver);
  await waitForTokenCount(organization.approver, 1);
  await createTrip(organization.employee, { status: 'submitted' });
  await getButton(getPushBanner(page), /Berlin/).click();

  await expect(getButton(page, 'Approve')).toBeVisible();
  await expect
    .poll(() => findRecords('notifications', { user_id: organization.approver.id }))
    .toMatchObject([{ read: true }]);
});

test('with the toggle off, Profile says "Push off" and the Inbox still works', async ({
  organization,
  openAs,
}) => {
  const page = await openAs(organization.employee, { path: '/profile' });
  await waitForTokenCount(organization.employee, 1);
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect(getText(page, 'Push off')).toBeVisible();
  await waitForTokenCount(organization.employee, 0);
  await createTrip(organization.employee, { status: 'approved' });
  await getTab(page, 'Inbox').click();

  await expect(getButton(page, /^Trip approved.*Unread/)).toBeVisible();
  expect(await getPushBanner(page).count()).toBe(0);
});

test('Mark all read clears the unread count', async ({ organization, openAs }) => {
  await createTrip(organization.employee, { status: 'approved' });
  await createTrip(organization.employee, { status: 'rejected' });
  const page = await openAs(organization.employee);
  await getButton(page, '2 Unread').click();
  await getButton(page, 'Mark all read').click();
  await getTab(page, 'Trips').click();

  await expect(getButton(page, '0 Unread')).toBeVisible();
});

test('a notification whose item is out of reach says so', async ({ organization, openAs }) => {
  await createTrip(organization.employee, { status: 'submitted' });
  await updateUser(organization.admin, organization.employee, {
    department: 'Legal',
    approver_id: organization.approver2.id,
  });
  const page = await openAs(organization.approver, { path: '/inbox' });
  await getButton(page, /Berlin/).click();

  await expect(getHeading(page, 'No longer available')).toBeVisible();
});

test('an announcement reaches an employee’s Inbox', async ({ organization, openAs }) => {
  const [adminPage, employeePage] = await Promise.all([
    openAs(organization.admin, { path: '/profile' }),
    openAs(organization.employee, { path: '/inbox' }),
  ]);
  await getButton(adminPage, 'Send announcement').click();
  await fillFields(adminPage, { Title: 'Year end', Message: 'Claims <by> Friday & no later.' });
  await getButton(adminPage, 'Send').click();

  await expect(getButton(employeePage, /^Year end.*Unread/)).toContainText(
    'Claims <by> Friday & no later.',
  );
});
