// Each tour visits screens and states, and calls `visitScene(page, name)` on each. The
// accessibility test and the screenshot command both run all of them.
import { createEmptyOrganization, createExtremeData, createTypicalData } from './sceneData';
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

/** Visits scenes given as `name: [address, ...buttons to press]`. */
async function visitScenes(page, visitScene, scenes) {
  for (const [name, [path, ...buttonNames]] of Object.entries(scenes)) {
    await page.goto(path);
    await waitForIdle(page);
    for (const buttonName of buttonNames) await getButton(page, buttonName).last().click();
    await page.mouse.move(0, 0);
    await waitForIdle(page);
    await visitScene(page, name);
  }
}

async function tourSignIn({ organization, openDevice }, visitScene) {
  const page = await openDevice();
  await visitScenes(page, visitScene, { email: ['/'], 'email-error': ['/', 'Continue'] });
  await requestCode(page, organization.employee.email);
  await getField(page, 'Sign-in code').fill('4821 093');
  await getButton(page, 'Sign in').click();
  await visitScene(page, 'code-error');
}

async function tourEmployee({ organization, openAs }, visitScene) {
  const { trip, pendingTrip, returnedExpense, draftExpense } =
    await createTypicalData(organization);
  await visitScenes(await openAs(organization.employee), visitScene, {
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

async function tourApprover({ organization, openAs }, visitScene) {
  const { pendingExpense, pendingInvoice, pendingTrip } = await createTypicalData(organization);
  await visitScenes(await openAs(organization.approver), visitScene, {
    queue: ['/approvals'],
    decided: ['/approvals', 'Decided'],
    'review-photo': [`/approvals/expense/${pendingExpense.id}`],
    'review-pdf': [`/approvals/expense/${pendingInvoice.id}`],
    'review-trip': [`/approvals/trip/${pendingTrip.id}`],
    'return-error': [`/approvals/expense/${pendingExpense.id}`, 'Return', 'Return'],
  });
}

async function tourAdministrator({ organization, openAs }, visitScene) {
  const { admin, approver, approver2 } = organization;
  await createUser(admin, { full_name: 'Lena Berg', department: 'Legal' });
  await callAs(approver2, 'requestDeletion', {});
  await callAs(admin, 'deactivateUser', { userId: approver2.id, successorId: null });
  await visitScenes(await openAs(admin), visitScene, {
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

async function tourEmptyStates({ openAs }, visitScene) {
  const { admin } = await createEmptyOrganization();
  await visitScenes(await openAs(admin), visitScene, {
    trips: ['/trips'],
    expenses: ['/expenses'],
    'expense-editor': ['/expenses', 'New expense'],
    queue: ['/approvals'],
    inbox: ['/inbox'],
    'missing-item': ['/trips/missing'],
  });
}

async function tourFaults({ organization, openAs, allowErrors }, visitScene) {
  allowErrors(NETWORK_FAILURE, /SignedInApp/);
  const page = await openAs(organization.admin);

  // A request that is never answered keeps the screen loading until its timeout.
  await page.clock.install();
  await page.route(/firestore/i, () => {});
  await page.goto('/trips/unloaded');
  await expect(getHeading(page, 'Trip')).toBeVisible();
  await visitScene(page, 'loading');
  await page.clock.fastForward('00:21');
  await expect(getHeading(page, 'Could not load')).toBeVisible();
  await visitScene(page, 'load-error');
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await blockBackend(page.context());
  for (const [name, path] of Object.entries({
    list: '/users',
    editor: '/trips/draft/new',
    profile: '/profile',
  })) {
    await page.goto(path);
    await expect(getText(page, 'Offline')).toBeVisible();
    await visitScene(page, `offline-${name}`);
  }

  await page.route(/SignedInApp/, (route) => route.abort());
  await visitScenes(page, visitScene, { 'unexpected-error': ['/'] });
}

async function tourConflict({ organization, openAs }, visitScene) {
  const trip = await createTrip(organization.employee);
  const page = await openAs(organization.employee, { path: `/trips/${trip.id}/edit` });
  await expect(getField(page, 'Purpose')).toBeVisible();
  await getAdminFirestore()
    .doc(`travelRequests/${trip.id}`)
    .update({ purpose: 'Supplier audit', est_amount: 1250, revision: trip.revision + 1 });
  await getField(page, 'Purpose').fill('Customer workshop and site visit');
  await expect(getButton(page, 'Compare versions')).toBeVisible();
  await visitScene(page, 'notice');
  await getButton(page, 'Compare versions').click();
  await visitScene(page, 'sheet');
}

async function tourExtremes({ organization, openAs }, visitScene) {
  const { own, reviewed } = await createExtremeData(organization);
  await visitScenes(await openAs(organization.admin), visitScene, {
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

export const TOURS = {
  'sign-in': tourSignIn,
  employee: tourEmployee,
  approver: tourApprover,
  administrator: tourAdministrator,
  empty: tourEmptyStates,
  fault: tourFaults,
  conflict: tourConflict,
  extreme: tourExtremes,
};
