import {
  applyAction,
  attachPhoto,
  blockBackend,
  chooseOption,
  createExpense,
  createTrip,
  createUser,
  expect,
  fillFields,
  findRecords,
  getButton,
  getField,
  getHeading,
  getSheet,
  getTab,
  getText,
  getTimelineRows,
  NETWORK_FAILURE,
  readRecord,
  readStoredFile,
  REFUSED_REQUEST,
  runWithLostReply,
  saveCategory,
  signIn,
  submitEditor,
  test,
  unblockBackend,
} from './support';

test.beforeEach(({ allowErrors }) => allowErrors(NETWORK_FAILURE));

/** The cache is written shortly after it changes. */
function waitUntilCached(page, ...texts) {
  return page.waitForFunction((expectedTexts) => {
    const storedText = Object.values(localStorage).join();
    return expectedTexts.every((text) => storedText.includes(text));
  }, texts);
}

async function restartWithoutServer(page) {
  await blockBackend(page.context());
  await page.reload();
  await expect(getText(page, 'Offline')).toBeVisible();
}

/** Opens the employee's app without a server, and saves an expense draft with a photo. */
async function createOfflineExpense({ organization, openAs }) {
  await createTrip(organization.employee, { status: 'approved' });
  const page = await openAs(organization.employee);
  await waitUntilCached(page, 'Customer workshop', 'Meals');
  await restartWithoutServer(page);
  await getButton(page, 'Add expense').click();
  await attachPhoto(page);
  await fillFields(page, { Amount: '11.20', Merchant: 'Café Mitte' });
  await chooseOption(page, 'Category', 'Meals');
  await getButton(page, 'Save draft').click();
  await expect(getButton(page, '1 Drafts')).toBeVisible();
  return page;
}

async function expectSingleUpload(owner) {
  await expect
    .poll(() => findRecords('attachments', { owner_id: owner.id }))
    .toMatchObject([{ uploaded: true }]);
  const [attachment] = await findRecords('attachments', { owner_id: owner.id });
  expect(await readStoredFile(attachment.object_path)).toHaveLength(attachment.size_bytes);
}

async function signOut(page) {
  await getTab(page, 'Profile').click();
  await getButton(page, 'Sign out').click();
  await expect(getField(page, 'Organization email')).toBeVisible();
}

test('started without the server, the app shows lists and details that were never opened', async ({
  organization,
  openAs,
}) => {
  const trip = await createTrip(organization.employee, { status: 'approved' });
  await createExpense(trip, {
    status: 'returned',
    comment: 'Wrong total.',
    description: 'Team dinner',
  });
  const page = await openAs(organization.employee);
  await waitUntilCached(page, 'Team dinner', 'Expense returned');
  await restartWithoutServer(page);

  await getTab(page, 'Profile').click();
  await expect(getHeading(page, 'Maya Okafor')).toBeVisible();
  await getTab(page, 'Inbox').click();
  await getButton(page, /^Expense returned/).click();
  await expect(getTimelineRows(page)).toContainText(['Submitted by you', 'Wrong total.']);
});

test('decisions are disabled offline and enabled on reconnection', async ({
  organization,
  openAs,
}) => {
  const trip = await createTrip(organization.employee, { status: 'submitted' });
  const page = await openAs(organization.approver, { path: `/trips/${trip.id}` });
  await expect(getButton(page, 'Approve')).toBeEnabled();
  await page.context().setOffline(true);

  await expect(getText(page, 'Needs connection.')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^(Approve|Reject|Return)$/, disabled: true }),
  ).toHaveCount(3);
  await page.context().setOffline(false);
  await expect(getButton(page, 'Approve')).toBeEnabled();
});

test('a photo attached offline survives a kill and uploads once', async ({
  organization,
  openAs,
}) => {
  const page = await createOfflineExpense({ organization, openAs });
  const context = page.context();
  await page.close();
  const reopenedPage = await context.newPage();
  await reopenedPage.goto('/expenses');
  await expect(getButton(reopenedPage, /^Café Mitte.*Only on this device/)).toBeVisible();
  await unblockBackend(context);

  await expect(getButton(reopenedPage, /^Café Mitte.*Draft$/)).toBeVisible();
  await expectSingleUpload(organization.employee);
});

test('the next user sees nothing of the first, whose draft and file wait for their return', async ({
  organization,
  openAs,
  allowErrors,
}) => {
  // A session check may be sent after the sign-out.
  allowErrors(REFUSED_REQUEST);
  const page = await createOfflineExpense({ organization, openAs });
  await signOut(page);
  await unblockBackend(page.context());

  await signIn(page, await createUser(organization.admin));
  await expect(getHeading(page, 'No trips yet')).toBeVisible();
  await expect(getButton(page, /^0 (Drafts|Pending|Unread)$/)).toHaveCount(3);
  await getTab(page, 'Expenses').click();
  await expect(getHeading(page, 'No expenses yet')).toBeVisible();
  await signOut(page);

  await signIn(page, organization.employee);
  await expect(getButton(page, '1 Drafts')).toBeVisible();
  await expectSingleUpload(organization.employee);
});

test('a submission whose reply is lost ends as Submitted, once and without an error', async ({
  organization,
  openAs,
}) => {
  const trip = await createTrip(organization.employee);
  const page = await openAs(organization.employee, { path: `/trips/${trip.id}/edit` });
  await runWithLostReply(page, 'transitionItem', () => submitEditor(page));

  await expect(getTimelineRows(page)).toHaveCount(1);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('server updates that arrive while typing leave the typed values', async ({
  organization,
  openAs,
}) => {
  const expense = await createExpense(
    await createTrip(organization.employee, { status: 'approved' }),
  );
  const page = await openAs(organization.employee, { path: `/expenses/${expense.id}/edit` });
  await getField(page, 'Amount').fill('70,');
  await saveCategory(organization.admin, 'Meals', { daily_limit: 50 });
  await expect(getText(page, 'Over limit.')).toBeVisible();
  await expect(getText(page, 'Saved')).toBeVisible();

  await expect(getField(page, 'Amount')).toHaveValue('70,');
});

for (const secondClient of ['device', 'browser tab']) {
  test(`a draft that a second ${secondClient} also edits keeps both texts until the user chooses`, async ({
    organization,
    openAs,
  }) => {
    const trip = await createTrip(organization.employee);
    const path = `/trips/${trip.id}/edit`;
    const firstPage = await openAs(organization.employee, { path });
    const secondPage =
      secondClient === 'device'
        ? await openAs(organization.employee)
        : await firstPage.context().newPage();
    await secondPage.goto(path);
    await expect(getField(secondPage, 'Purpose')).toHaveValue(trip.purpose);

    await getField(firstPage, 'Purpose').fill('First text');
    await expect
      .poll(() => readRecord('travelRequests', trip.id))
      .toMatchObject({ purpose: 'First text' });
    await getField(secondPage, 'Purpose').fill('Second text');
    await getButton(secondPage, 'Compare versions').click();
    await expect(getSheet(secondPage)).toContainText(/Second text.*First text/);
    await getButton(secondPage, 'Keep this version').click();

    await expect(getField(secondPage, 'Purpose')).toHaveValue('Second text');
    await expect
      .poll(() => readRecord('travelRequests', trip.id))
      .toMatchObject({ purpose: 'Second text' });
  });
}

test('full storage says that the draft was not saved, and keeps the editor open', async ({
  organization,
  openAs,
}) => {
  const page = await openAs(organization.employee);
  await getButton(page, 'New trip').click();
  await page.context().setOffline(true);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
  await getField(page, 'Purpose').fill('Trade fair');
  await getButton(page, 'Save draft').click();

  await expect(page.getByRole('alert')).toContainText('The draft was not saved');
  await expect(getField(page, 'Purpose')).toHaveValue('Trade fair');
});

test('a photo added offline to an expense that another device submits is kept as a new draft', async ({
  organization,
  openAs,
}) => {
  const expense = await createExpense(
    await createTrip(organization.employee, { status: 'approved' }),
  );
  const page = await openAs(organization.employee, { path: `/expenses/${expense.id}/edit` });
  await expect(getButton(page, 'Submit')).toBeEnabled();
  await page.context().setOffline(true);
  await attachPhoto(page);
  await expect(getButton(page, /^View document 2/)).toBeVisible();
  await applyAction(expense, 'submit');
  await page.context().setOffline(false);
  await getButton(page, 'Compare versions').click();
  await expect(getText(page, '1 document is only on this device.')).toBeVisible();
  await getButton(page, 'Keep as a new draft').click();

  await expect
    .poll(() => findRecords('attachments', { owner_id: expense.owner_id, uploaded: true }))
    .toHaveLength(2);
});
