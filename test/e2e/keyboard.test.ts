import { createJpeg } from '../fixtures/photos';
import {
  createTrip,
  expect,
  getButton,
  getField,
  getHeading,
  getRelativeDate,
  getSheet,
  getTab,
  getTimelineRows,
  receiveCode,
  test,
} from './support';

const MAX_TAB_PRESSES = 60;
const WIDE_VIEWPORT = { width: 1280, height: 844 };

/** Presses Tab until `target` has the focus, and checks that the focus is visible. */
async function focusWithTab(target) {
  await expect(target).toBeEnabled();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await target.page().keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await expect(target).toHaveCSS('outline-style', 'solid');
}

async function activateControl(target) {
  await focusWithTab(target);
  await target.page().keyboard.press('Enter');
}

async function typeIntoField(page, label, text) {
  await focusWithTab(getField(page, label));
  await page.keyboard.type(text);
}

async function signInByKeyboard(page, { email }) {
  const code = await receiveCode(email, () =>
    typeIntoField(page, 'Organization email', `${email}\n`),
  );
  await typeIntoField(page, 'Sign-in code', `${code}\n`);
}

test('the core job works by keyboard alone', async ({ organization, openDevice }) => {
  const [year, month, day] = getRelativeDate(0).split('-');
  const employeePage = await openDevice({ viewport: WIDE_VIEWPORT });
  const approverPage = await openDevice({ viewport: WIDE_VIEWPORT });
  await Promise.all([
    signInByKeyboard(employeePage, organization.employee),
    signInByKeyboard(approverPage, organization.approver),
  ]);

  await activateControl(getTab(approverPage, 'Approvals'));
  await expect(getHeading(employeePage, 'No trips yet')).toBeVisible();
  await activateControl(getButton(employeePage, 'New trip'));
  await typeIntoField(employeePage, 'Purpose', 'Partner summit');
  await typeIntoField(employeePage, 'Destination city', 'Lisbon');
  await activateControl(getButton(employeePage, 'Country'));
  await typeIntoField(employeePage, 'Search', 'portugal\n');
  await typeIntoField(employeePage, 'Start date', month + day + year);
  await typeIntoField(employeePage, 'End date', month + day + year);
  await typeIntoField(employeePage, 'Estimated cost', '960');
  await activateControl(getButton(employeePage, 'Submit'));
  await activateControl(getButton(approverPage, 'Approve'));

  await activateControl(getButton(employeePage, 'Add expense'));
  await activateControl(getButton(employeePage, 'Add document'));
  const [fileChooser] = await Promise.all([
    employeePage.waitForEvent('filechooser'),
    activateControl(getButton(employeePage, 'File')),
  ]);
  await fileChooser.setFiles({
    name: 'receipt.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg(),
  });
  await typeIntoField(employeePage, 'Amount', '12.50');
  await typeIntoField(employeePage, 'Merchant', 'Pastelaria');
  await activateControl(getButton(employeePage, 'Category'));
  await activateControl(employeePage.getByRole('radio', { name: 'Meals' }));
  await activateControl(getButton(employeePage, 'Submit'));
  await expect(getHeading(approverPage, '€12.50')).toBeVisible();
  await activateControl(getButton(approverPage, 'Approve'));

  await expect(getHeading(employeePage, '€12.50')).toBeVisible();
  await expect(getTimelineRows(employeePage).last()).toContainText('Approved by Daniel Weiss');
});

test('a dialog holds the focus, and Escape returns it to the opening button', async ({
  organization,
  openAs,
}) => {
  const trip = await createTrip(organization.employee, { status: 'submitted' });
  const page = await openAs(organization.approver, {
    path: `/trips/${trip.id}`,
    viewport: WIDE_VIEWPORT,
  });
  await activateControl(getButton(page, 'Return'));
  await expect(getField(page, 'Comment')).toBeFocused();

  for (let pressCount = 0; pressCount < 10; pressCount += 1) {
    await page.keyboard.press('Tab');
    await expect(getSheet(page).locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Return')).toBeFocused();
});

test('the Tab key skips the controls of a hidden tab', async ({ organization, openAs }) => {
  const page = await openAs(organization.employee);
  await getTab(page, 'Expenses').click();
  await getButton(page, 'New expense').focus();

  await page.keyboard.press('Shift+Tab');

  await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
});
