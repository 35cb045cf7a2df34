import { randomUUID } from 'node:crypto';
import type { FirebaseConnection } from '@waystamp/app/data/firebase/connection';
import type { PushGateway, PushMessage } from '@waystamp/app/ports/PushGateway';
import {
  callAs,
  createTestOrganization,
  createTrip,
  createUser,
  findRecords,
  getAdminFirestore,
  type TestOrganization,
} from '@waystamp/dev/builders';
import type { User } from '@waystamp/domain/records';
import { connectDevice, signInDevice } from './connectDevice';

const DAY_MS = 86_400_000;

function waitForPush(gateway: PushGateway, title: string): Promise<PushMessage> {
  return new Promise((resolve) =>
    gateway.onReceive((push) => push.title === title && resolve(push)),
  );
}

/** Defines the tests that every PushGateway must pass. Each `createPushGateway` call is a new device. */
export function testPushGatewayContract(
  createPushGateway: (connection: FirebaseConnection) => PushGateway,
) {
  let organization: TestOrganization;
  let user: User;
  let connection: FirebaseConnection;
  let gateway: PushGateway;
  let receivedTitles: string[];

  beforeAll(async () => {
    organization = await createTestOrganization();
  });

  beforeEach(async () => {
    user = await createUser(organization.admin, { approver_id: organization.approver.id });
    connection = await connectDevice(user);
    gateway = createPushGateway(connection);
    receivedTitles = [];
    gateway.onReceive(({ title }) => receivedTitles.push(title));
  });

  function sendAnnouncement(title: string, at?: number) {
    const input = { requestId: randomUUID(), fields: { title, body: 'Text' } };
    return callAs(organization.admin, 'sendAnnouncement', input, at);
  }

  /** Once this push has arrived, any earlier one would have too. */
  async function deliverAnnouncement(title: string, { to = gateway, at = Date.now() } = {}) {
    await Promise.all([waitForPush(to, title), sendAnnouncement(title, at)]);
  }

  async function registerOtherDevice() {
    const otherGateway = createPushGateway(await connectDevice(user));
    await otherGateway.register(user.id);
    return otherGateway;
  }

  const readTokens = () => findRecords('deviceTokens', { user_id: user.id });

  describe('register', () => {
    it('records one token for the device, however often it is called', async () => {
      await gateway.register(user.id);
      await gateway.register(user.id);
      expect(await readTokens()).toHaveLength(1);
    });

    it("rejects another user's id", async () => {
      await expect(gateway.register(organization.approver.id)).rejects.toThrow();
    });
  });

  describe('delivery', () => {
    it('carries the notification and the item that a tap opens', async () => {
      await gateway.register(user.id);
      const [push, trip] = await Promise.all([
        waitForPush(gateway, 'Trip approved'),
        createTrip(user, { status: 'approved' }),
      ]);
      const [{ id, body }] = await findRecords('notifications', { user_id: user.id });
      expect(push).toMatchObject({
        id,
        body,
        user_id: user.id,
        item_type: 'trip',
        item_id: trip.id,
      });
    });

    it('does not replay notifications from before the registration', async () => {
      await sendAnnouncement('Oldest');
      await sendAnnouncement('Old');
      await gateway.register(user.id);
      await deliverAnnouncement('New');
      expect(receivedTitles).toEqual(['New']);
    });

    it('happens once after two overlapping registrations', async () => {
      await Promise.all([gateway.register(user.id), gateway.register(user.id)]);
      await deliverAnnouncement('First');
      await deliverAnnouncement('Second');
      expect(receivedTitles).toEqual(['First', 'Second']);
    });

    it('is not repeated when the notification is marked read', async () => {
      await gateway.register(user.id);
      await deliverAnnouncement('First');
      const [{ id }] = await findRecords('notifications', { user_id: user.id });
      await getAdminFirestore().doc(`notifications/${id}`).update({ read: true });
      await deliverAnnouncement('Second');
      expect(receivedTitles).toEqual(['First', 'Second']);
    });

    it.each([
      ['ahead of', -DAY_MS],
      ['behind', DAY_MS],
    ])("works on a device whose clock is a day %s the server's", async (_, skewMs) => {
      await sendAnnouncement('Old', Date.now() + skewMs);
      await gateway.register(user.id);
      await deliverAnnouncement('New', { at: Date.now() + skewMs });
      expect(receivedTitles).toEqual(['New']);
    });

    it('skips a handler that was removed', async () => {
      const handler = jest.fn();
      const removeHandler = gateway.onReceive(handler);
      await gateway.register(user.id);
      removeHandler();
      await deliverAnnouncement('New');
      expect(handler).not.toHaveBeenCalled();
    });
  });

  describe('unregister', () => {
    it('succeeds on a device that is not registered', async () => {
      await expect(gateway.unregister()).resolves.toBeUndefined();
    });

    it("deletes this device's token only", async () => {
      await registerOtherDevice();
      const otherTokens = await readTokens();
      await gateway.register(user.id);
      await gateway.unregister();
      expect(await readTokens()).toEqual(otherTokens);
    });

    it('stops delivery to this device only', async () => {
      await gateway.register(user.id);
      await gateway.unregister();
      await deliverAnnouncement('New', { to: await registerOtherDevice() });
      expect(receivedTitles).toEqual([]);
    });

    it('cancels a registration that is still in progress', async () => {
      await Promise.allSettled([gateway.register(user.id), gateway.unregister()]);
      expect(await readTokens()).toEqual([]);
      await deliverAnnouncement('New', { to: await registerOtherDevice() });
      expect(receivedTitles).toEqual([]);
    });

    it("leaves the device's next user none of the first user's pushes", async () => {
      await gateway.register(user.id);
      await gateway.unregister();
      const nextUser = await createUser(organization.admin);
      await signInDevice(connection, nextUser);
      await gateway.register(nextUser.id);
      await createTrip(user, { status: 'approved' });
      await deliverAnnouncement('New');
      expect(receivedTitles).toEqual(['New']);
    });
  });
}
