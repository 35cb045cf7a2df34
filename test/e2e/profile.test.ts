import { chooseOption, expect, getButton, getField, getTab, readRecord, test } from './support';

test('a phone number is saved and shown', async ({ organization, openAs }) => {
  const page = await openAs(organization.employee, { path: '/profile' });
  await getButton(page, /^Phone/).click();
  await getField(page, 'Phone').fill('  +49 30  123456 ');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Phone +49 30 123456')).toBeVisible();
  expect(await readRecord('users', organization.employee.id)).toMatchObject({
    phone: '+49 30 123456',
  });
});

test('a new trip starts in the default currency', async ({ organization, openAs }) => {
  const page = await openAs(organization.employee, { path: '/profile' });
  await chooseOption(page, 'Default currency EUR', 'CHF', 'swiss');
  await expect(getButton(page, 'Default currency CHF')).toBeVisible();
  await getTab(page, 'Trips').click();
  await getButton(page, 'New trip').click();

  await expect(getButton(page, 'Currency')).toContainText('CHF');
});
