import {
  attachPhoto,
  createExpense,
  createTrip,
  expect,
  getButton,
  getField,
  getHeading,
  getTab,
  submitEditor,
  test,
} from './support';

/** Counts pointer presses in the page. `fill` types without one. */
async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}

test('a trip’s second expense takes 6 taps from Home, 2 of them to focus its fields', async ({
  organization,
  openAs,
}) => {
  await createExpense(await createTrip(organization.employee, { status: 'approved' }), {
    status: 'submitted',
  });
  const page = await openAs(organization.employee);
  await expect(getButton(page, '1 Pending')).toBeVisible();
  const readTapCount = await startTapCounter(page);

  await getButton(page, 'Add expense').click();
  await attachPhoto(page);
  await getField(page, 'Amount').click();
  await page.keyboard.type('11,20');
  await getField(page, 'Merchant').click();
  await page.keyboard.type('Café Mitte');
  await submitEditor(page);

  expect(await readTapCount()).toBe(6);
});

test('ten unflagged items are approved in 12 taps from Home', async ({ organization, openAs }) => {
  const trip = await createTrip(organization.employee, { status: 'approved' });
  for (let amount = 1; amount <= 10; amount += 1)
    await createExpense(trip, { status: 'submitted', amount });
  const page = await openAs(organization.approver);
  const readTapCount = await startTapCounter(page);

  await getTab(page, 'Approvals').click();
  await getButton(page, /€1\.00/).click();
  for (let amount = 1; amount <= 10; amount += 1) {
    await expect(getHeading(page, `€${amount}.00`)).toBeVisible();
    await getButton(page, 'Approve').click();
  }

  await expect(getHeading(page, 'Nothing waiting')).toBeVisible();
  expect(await readTapCount()).toBe(12);
});
