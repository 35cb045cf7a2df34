import {
  blockBackend,
  expect,
  getButton,
  getField,
  getHeading,
  getText,
  NETWORK_FAILURE,
  receiveCode,
  REFUSED_REQUEST,
  requestCode,
  signIn,
  test,
  unblockBackend,
  updateUser,
} from './support';

test.beforeEach(({ allowErrors }) => allowErrors(REFUSED_REQUEST));

async function enterCode(page, code) {
  await getField(page, 'Sign-in code').fill(code);
  await getButton(page, 'Sign in').click();
}

async function resendCode(page, email) {
  await expect(getText(page, /^Resend code in/)).toBeVisible();
  await page.clock.fastForward('00:31');
  return receiveCode(email, () => getButton(page, 'Resend code').click());
}

test('an address with spaces and capitals and a code pasted with white space sign in', async ({
  organization,
  page,
}) => {
  const code = await requestCode(page, ` ${organization.employee.email.toUpperCase()} `);
  await enterCode(page, `${code.slice(0, 4)} ${code.slice(4)}\n`);

  await expect(getHeading(page, 'Trips')).toBeVisible();
});

test('after resend, a wrong code and resend, the newest code signs in', async ({
  organization,
  page,
}) => {
  const { email } = organization.employee;
  await page.clock.install();
  const firstCode = await requestCode(page, email);
  await resendCode(page, email);
  await expect(getText(page, /^Resend code in/)).toBeVisible();
  await enterCode(page, firstCode);
  await expect(getText(page, 'That code is not right. 4 tries left.')).toBeVisible();
  const newestCode = await resendCode(page, email);
  await expect(getField(page, 'Sign-in code')).toBeEmpty();
  await enterCode(page, newestCode);

  await expect(getHeading(page, 'Trips')).toBeVisible();
});

test('an unreachable server gives a retry message and keeps the address', async ({
  organization,
  openDevice,
  allowErrors,
}) => {
  allowErrors(NETWORK_FAILURE);
  const page = await openDevice();
  await blockBackend(page.context());
  await getField(page, 'Organization email').fill(organization.employee.email);
  await getButton(page, 'Continue').click();
  await expect(
    getText(page, 'Waystamp cannot be reached. Check your connection and try again.'),
  ).toBeVisible();

  await unblockBackend(page.context());
  await getButton(page, 'Continue').click();
  await expect(getHeading(page, 'Check your email')).toBeVisible();
});

test('a session that ends while typing returns to the same draft after sign-in', async ({
  organization,
  openAs,
}) => {
  const page = await openAs(organization.employee);
  await getButton(page, 'New trip').click();
  await getField(page, 'Purpose').fill('Half a thought');
  await expect(getText(page, 'Saved')).toBeVisible();
  await updateUser(organization.admin, organization.employee, { role: 'approver' });
  await expect(getText(page, /^Your sign-in has ended/)).toBeVisible();
  await signIn(page, organization.employee);

  await expect(getField(page, 'Purpose')).toHaveValue('Half a thought');
});

test('after an ended session, another user starts on Home, not in the first one’s editor', async ({
  organization,
  openAs,
}) => {
  const page = await openAs(organization.employee);
  await getButton(page, 'New trip').click();
  await updateUser(organization.admin, organization.employee, { role: 'approver' });
  await signIn(page, organization.approver);

  await expect(getHeading(page, 'No trips yet')).toBeVisible();
});
