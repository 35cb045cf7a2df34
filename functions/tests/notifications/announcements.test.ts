import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '../../src/database/queries';
import { interruptCall, readInbox, readRecords, writeRecords } from '../support/database';
import { callAs, getFailure } from '../support/environment';
import { addOrganization, addUser, deactivateUser, getSortedIds } from '../support/people';

let admin;
let input;

beforeEach(async () => {
  ({ admin } = await addOrganization());
  input = { requestId: randomUUID(), fields: { title: randomUUID(), body: 'Rail <first>.' } };
});

async function readRecipientIds() {
  const notifications = await readRecords('notifications', 'title', input.fields.title);
  return notifications.map(({ user_id }) => user_id).sort();
}

test("an announcement reaches the organization's active members only", async () => {
  const member = await addUser(admin);
  await deactivateUser(admin, await addUser(admin));
  await addOrganization();
  expect(await callAs(admin, 'sendAnnouncement', input)).toEqual({ recipientCount: 2 });
  expect(await readRecipientIds()).toEqual(getSortedIds(admin, member));
});

test('a repeated announcement stays read', async () => {
  await callAs(admin, 'sendAnnouncement', input);
  const [notification] = await readInbox(admin);
  await writeRecords('notifications', [{ ...notification, read: true }]);
  await callAs(admin, 'sendAnnouncement', input);
  expect(await readInbox(admin)).toMatchObject([{ ...input.fields, read: true }]);
});

test('an interrupted announcement reaches everyone once when it is repeated', async () => {
  const members = Array.from({ length: PAGE_SIZE + 5 }, () => ({ ...admin, id: randomUUID() }));
  await writeRecords('users', members);
  interruptCall('runTransaction', 2);
  await expect(callAs(admin, 'sendAnnouncement', input)).rejects.toThrow('interrupted');
  await callAs(admin, 'sendAnnouncement', input);
  expect(await readRecipientIds()).toEqual(getSortedIds(admin, ...members));
});

test('an announcement of 2,001 characters is refused', async () => {
  input.fields.body = 'x'.repeat(2001);
  const failure = await getFailure(callAs(admin, 'sendAnnouncement', input));
  expect(failure.fieldErrors).toEqual({ body: 'Use at most 2,000 characters.' });
});
