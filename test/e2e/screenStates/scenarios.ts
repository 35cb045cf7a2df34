// Each scenario visits screens and states, and calls `onScreen(page, name)` on each. The
// accessibility test and the screenshot command both run all of them.
import { createEmptyOrganization, createExtremeData, createTypicalData } from './scenarioData';
import {
  blockBackend,
  callAs,
  createTrip,
  createUser,
  expect,
  getAdminFirestore,
  getButton,
  getField,
  getHeading,
  getText,
  NETWORK_FAILURE,
  requestCode,
} from '../support';

/** Waits until nothing on the page is still loading. */
async function waitForIdle(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
}

/** Visits screens given as `name: [address, ...buttons to press]`. */
async function visitScreens(page, onScreen, screens) {
  for (const [name, [path, ...buttonNames]] of Object.entries(screens)) {
    await page.goto(path);
    await waitForIdle(page);
    for (const buttonName of buttonNames) await getButton(page, buttonName).last().click();
    await page.mouse.move(0, 0);
    await waitForIdle(page);
    await onScreen(page, name);
  }
}

async function runSignInScenario({ organization, openDevice }, onScreen) {
  const page = await openDevice();
  await visitScreens(page, onScreen, { email: ['/'], 'email-error': ['/', 'Continue'] });
  await requestCode(page, organization.employee.email);
  await getField(page, 'Sign-in code').fill('4821 093');
  await getButton(page, 'Sign in').click();
  await onScreen(page, 'code-error');
}

async function runEmployeeScenario({ organization, openAs }, onScreen) {
  const { trip, pendingTrip, returnedExpense, draftExpense } =
    await createTypicalData(organization);
  await visitScreens(await openAs(organization.employee), onScreen, {
    trips: ['/trips'],
    'pending-sheet': ['/trips', /Pending$/],
    trip: [`/trips/${trip.id}`],
    'cancel-trip': [`/trips/${pendingTrip.id}`, 'Cancel trip'],
    'trip-editor-errors': ['/trips', 'New trip', 'Submit'],
    currencies: ['/trips', 'New trip', 'Currency'],
    expenses: ['/expenses'],
    expense: [`/expenses/${returnedExpense.id}`],
    viewer: [`/expenses/${returnedExpense.id}`, /^View document 1/],
    'expense-editor': [`/expenses/${draftExpense.id}/edit`],
    'add-document': [`/expenses/${draftExpense.id}/edit`, 'Add document'],
    inbox: ['/inbox'],
    phone: ['/profile', /^Phone/],
  });
}

async function runApproverScenario({ organization, openAs }, onScreen) {
  const { pendingExpense, pendingInvoice, pendingTrip } = await createTypicalData(organization);
  await visitScreens(await openAs(organization.approver), onScreen, {
    queue: ['/approvals'],
    decided: ['/approvals', 'Decided'],
    'review-photo': [`/approvals/expense/${pendingExpense.id}`],
    'review-pdf': [`/approvals/expense/${pendingInvoice.id}`],
    'review-trip': [`/approvals/trip/${pendingTrip.id}`],
    'return-error': [`/approvals/expense/${pendingExpense.id}`, 'Return', 'Return'],
  });
}

async function runAdministratorScenario({ organization, openAs }, onScreen) {
  const { admin, approver, approver2 } = organization;
  await createUser(admin, { full_name: 'Lena Berg', department: 'Legal' });
  await callAs(approver2, 'requestDeletion', {});
  await callAs(admin, 'deactivateUser', { userId: approver2.id, successorId: null });
  await visitScreens(await openAs(admin), onScreen, {
    profile: ['/profile'],
    announcement: ['/profile', 'Send announcement'],
    users: ['/users'],
    'new-user-errors': ['/users/new', 'Save'],
    scope: [`/users/${approver.id}`, 'Approval scope'],
    deactivate: [`/users/${approver.id}`, 'Deactivate'],
    'inactive-user': [`/users/${approver2.id}`],
    purge: [`/users/${approver2.id}`, 'Purge data'],
    categories: ['/categories'],
    category: ['/categories', /^Meals/],
  });
}

async function runEmptyStatesScenario({ openAs }, onScreen) {
  const { admin } = await createEmptyOrganization();
  await visitScreens(await openAs(admin), onScreen, {
    trips: ['/trips'],
    expenses: ['/expenses'],
    'expense-editor': ['/expenses', 'New expense'],
    queue: ['/approvals'],
    inbox: ['/inbox'],
    'missing-item': ['/trips/missing'],
  });
}

async function runFaultsScenario({ organization, openAs, allowErrors }, onScreen) {
  allowErrors(NETWORK_FAILURE, /SignedInApp/);
  const page = await openAs(organization.admin);

  // A request that is never answered keeps the screen loading until its timeout.
  await page.clock.install();
  await page.route(/firestore/i, () => {});
  await page.goto('/trips/unloaded');
  await expect(getHeading(page, 'Trip')).toBeVisible();
  await onScreen(page, 'loading');
  await page.clock.fastForward('00:21');
  await expect(getHeading(page, 'Could not load')).toBeVisible();
  await onScreen(page, 'load-error');
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await blockBackend(page.context());
  for (const [name, path] of Object.entries({
    list: '/users',
    editor: '/trips/draft/new',
    profile: '/profile',
  })) {
    await page.goto(path);
    await expect(getText(page, 'Offline')).toBeVisible();
    await onScreen(page, `offline-${name}`);
  }

  await page.route(/SignedInApp/, (route) => route.abort());
  await visitScreens(page, onScreen, { 'unexpected-error': ['/'] });
}

async function runConflictScenario({ organization, openAs }, onScreen) {
  const trip = await createTrip(organization.employee);
  const page = await openAs(organization.employee, { path: `/trips/${trip.id}/edit` });
  await expect(getField(page, 'Purpose')).toBeVisible();
  await getAdminFirestore()
    .doc(`travelRequests/${trip.id}`)
    .update({ purpose: 'Supplier audit', est_amount: 1250, revision: trip.revision + 1 });
  await getField(page, 'Purpose').fill('Customer workshop and site visit');
  await expect(getButton(page, 'Compare versions')).toBeVisible();
  await onScreen(page, 'notice');
  await getButton(page, 'Compare versions').click();
  await onScreen(page, 'sheet');
}

async function runExtremesScenario({ organization, openAs }, onScreen) {
  const { own, reviewed } = await createExtremeData(organization);
  await visitScreens(await openAs(organization.admin), onScreen, {
    trips: ['/trips'],
    trip: [`/trips/${own.trip.id}`],
    expenses: ['/expenses'],
    expense: [`/expenses/${own.expense.id}`],
    'expense-editor': [`/expenses/${own.draft.id}/edit`],
    queue: ['/approvals'],
    review: [`/approvals/expense/${reviewed.expense.id}`],
    inbox: ['/inbox'],
    profile: ['/profile'],
    users: ['/users'],
  });
}

export const SCENARIOS = {
  'sign-in': runSignInScenario,
  employee: runEmployeeScenario,
  approver: runApproverScenario,
  administrator: runAdministratorScenario,
  empty: runEmptyStatesScenario,
  fault: runFaultsScenario,
  conflict: runConflictScenario,
  extreme: runExtremesScenario,
};
