import { MAX_LENGTH } from '@waystamp/domain/limits';
import { createOrganization } from '@waystamp/functions/src/people/createOrganization';
import { randomUUID } from 'node:crypto';
import { createDependencies } from '@waystamp/dev/builders/stackServer';
import {
  callAs,
  createExpense,
  createTrip,
  createUniqueEmail,
  getRelativeDate,
  saveCategory,
  updateUser,
} from '../support';

export async function createTypicalData({ admin, employee }) {
  await saveCategory(admin, 'Meals', { daily_limit: 60 });
  const trip = await createTrip(employee, {
    status: 'approved',
    comment: 'Take the early train if you can.',
  });
  const futureTrip = { start_date: getRelativeDate(40), transport: 'air' };
  await createTrip(employee, {
    ...futureTrip,
    status: 'rejected',
    dest_city: 'Vienna',
    dest_country: 'AT',
    purpose: 'Training',
    est_amount: 510,
    comment: 'The same course runs online.',
  });
  await createExpense(trip, {
    status: 'approved',
    category: 'Lodging',
    merchant: 'Hotel Spree',
    amount: 486,
  });
  return {
    trip,
    pendingExpense: await createExpense(trip, {
      status: 'submitted',
      description: 'Dinner with the customer',
      lines: [
        ['Menu x2', 68],
        ['Wasser', 9.4],
        ['Espresso x2', 7.1],
      ],
    }),
    pendingTrip: await createTrip(employee, {
      ...futureTrip,
      status: 'submitted',
      dest_city: 'Lisbon',
      dest_country: 'PT',
      purpose: 'Summit',
      est_amount: 960,
    }),
    pendingInvoice: await createExpense(trip, {
      status: 'submitted',
      category: 'Lodging',
      merchant: 'Airport Hotel',
      amount: 129,
    }),
    returnedExpense: await createExpense(trip, {
      status: 'returned',
      category: 'Other',
      merchant: 'Copy Shop',
      amount: 63,
      comment: 'The receipt says 36.00. Please correct the amount.',
    }),
    draftExpense: await createExpense(trip, { merchant: 'Café Mitte', amount: 11.2 }),
  };
}

/** Starts with one unbreakable word, the worst case for wrapping. */
function createLongText(length) {
  return (
    ''.padEnd(length - 1, 'Donaudampfschifffahrtsgesellschaftskapitän und weitere Wörter ') + '.'
  );
}

/** Every text at its length limit, and every amount at its cap. */
export async function createExtremeData({ admin, approver, employee }) {
  const longNames = {
    full_name: createLongText(MAX_LENGTH.name),
    department: createLongText(MAX_LENGTH.department),
  };
  await updateUser(admin, approver, longNames);
  await updateUser(admin, admin, { ...longNames, approver_id: approver.id });
  await updateUser(admin, employee, { ...longNames, approver_id: admin.id });
  const category = createLongText(MAX_LENGTH.category);
  await saveCategory(admin, category, { daily_limit: 60.5 });
  const fields = {
    title: createLongText(MAX_LENGTH.announcementTitle),
    body: createLongText(MAX_LENGTH.announcement),
  };
  await callAs(admin, 'sendAnnouncement', { requestId: randomUUID(), fields });

  async function createItems(owner) {
    const trip = await createTrip(owner, {
      status: 'approved',
      purpose: createLongText(MAX_LENGTH.purpose),
      dest_city: createLongText(MAX_LENGTH.city),
      dest_country: 'GS',
      notes: createLongText(MAX_LENGTH.notes),
      comment: createLongText(MAX_LENGTH.comment),
      est_amount: 1_000_000,
      currency: 'CHF',
    });
    const options = {
      status: 'submitted',
      category,
      amount: 100_000,
      merchant: createLongText(MAX_LENGTH.merchant),
      description: createLongText(MAX_LENGTH.description),
    };
    await createExpense(trip, options);
    return {
      trip,
      expense: await createExpense(trip, options),
      draft: await createExpense(trip, { ...options, status: 'draft' }),
    };
  }
  return { own: await createItems(admin), reviewed: await createItems(employee) };
}

export function createEmptyOrganization() {
  return createOrganization(createDependencies(), {
    name: 'Nordlicht',
    defaultCurrency: 'EUR',
    admin: { full_name: 'Amira Haddad', email: createUniqueEmail('amira'), department: 'Finance' },
  });
}
