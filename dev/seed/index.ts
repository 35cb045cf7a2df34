// Seeds an empty stack with the sample company. `npm run dev` runs it once.
import type { Notification } from '@waystamp/domain/records';
import { sendReminders } from '@waystamp/functions/src/notifications/sendReminders';
import { randomUUID } from 'node:crypto';
import { saveCategory } from '../builders/categories';
import { callAs, createDependencies, getAdminFirestore } from '../builders/stackServer';
import { COLLEAGUE_TRIPS } from './colleagueTrips';
import { EMPLOYEE_TRIPS } from './employeeTrips';
import { getRelativeInstant } from './instants';
import { seedPeople, type People } from './seedPeople';
import { seedTrip } from './seedTrip';

/** Sam asked for deletion and is deactivated, so the purge is left to try. */
async function seedLeaver({ amira, sam }: People): Promise<void> {
  await callAs(sam, 'requestDeletion', {}, getRelativeInstant(-3, '16:40'));
  const deactivation = { userId: sam.id, successorId: null };
  await callAs(amira, 'deactivateUser', deactivation, getRelativeInstant(-2, '09:10'));
}

async function seedNotifications({ amira }: People): Promise<void> {
  const fields = {
    title: 'New daily limit for meals',
    body: 'Meals are now covered up to 60 a day. If you host a customer, say so in the description.',
  };
  const announcement = { requestId: randomUUID(), fields };
  await callAs(amira, 'sendAnnouncement', announcement, getRelativeInstant(-14, '10:00'));
  await sendReminders(createDependencies(getRelativeInstant(-1, '08:00')));

  // Everyone has read what arrived before today.
  const firestore = getAdminFirestore();
  const { docs } = await firestore
    .collection('notifications')
    .where('created_at', '<', getRelativeInstant(0, '00:00'))
    .get();
  const batch = firestore.batch();
  for (const { ref } of docs) batch.update(ref, { read: true } satisfies Partial<Notification>);
  await batch.commit();
}

async function seedCompany(): Promise<void> {
  const people = await seedPeople();
  await saveCategory(people.amira, 'Meals', { daily_limit: 60 });
  await saveCategory(people.amira, 'Gifts', { active: false });
  // In sequence: concurrent transactions wait seconds for each other's locks in the emulator.
  for (const trip of EMPLOYEE_TRIPS) await seedTrip(people.maya, trip);
  for (const { owner, ...trip } of COLLEAGUE_TRIPS) await seedTrip(people[owner], trip);
  await seedLeaver(people);
  await seedNotifications(people);
}

void seedCompany();
