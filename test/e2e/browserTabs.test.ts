import {
  createTrip,
  expect,
  getButton,
  getField,
  getSheet,
  getText,
  NETWORK_FAILURE,
  REFUSED_REQUEST,
  test,
} from './support';

test('two tabs that edit one draft offline keep both texts after they are closed', async ({
  organization,
  openAs,
  allowErrors,
}) => {
  allowErrors(NETWORK_FAILURE);
  const trip = await createTrip(organization.employee);
  const path = `/trips/${trip.id}/edit`;
  const context = (await openAs(organization.employee, { path })).context();
  await (await context.newPage()).goto(path);
  const tabs = context.pages();
  for (const tab of tabs) await expect(getField(tab, 'Purpose')).toHaveValue(trip.purpose);

  await context.setOffline(true);
  for (const [index, tab] of tabs.entries()) {
    await expect(getText(tab, 'Offline')).toBeVisible();
    await getField(tab, 'Purpose').fill(`Typed in tab ${index}`);
    await tab.close();
  }
  await context.setOffline(false);
  const page = await context.newPage();
  await page.goto(`/trips/${trip.id}`);
  await getButton(page, 'Compare versions').click();

  await expect(getText(getSheet(page), /^Typed in tab/)).toHaveText([
    'Typed in tab 0',
    'Typed in tab 1',
  ]);
});

test('signing out in one tab signs the other out', async ({
  organization,
  openAs,
  allowErrors,
}) => {
  // The second tab's first session check may be sent after the sign-out.
  allowErrors(REFUSED_REQUEST);
  const firstTab = await openAs(organization.employee, { path: '/profile' });
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/');
  await expect(getText(secondTab, 'No trips yet')).toBeVisible();
  await getButton(firstTab, 'Sign out').click();

  await expect(getField(secondTab, 'Organization email')).toBeVisible();
});
