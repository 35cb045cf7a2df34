import { randomUUID } from 'node:crypto';
import type { FirebaseConnection } from '@waystamp/app/data/firebase/connection';
import type { MediaStore } from '@waystamp/app/ports/MediaStore';
import {
  applyAction,
  callAs,
  createTestOrganization,
  createTrip,
  createUser,
  getAdminFirestore,
  type TestOrganization,
} from '@waystamp/dev/builders';
import { MAX_ATTACHMENT_BYTES } from '@waystamp/domain/limits';
import type { Trip, User } from '@waystamp/domain/records';
import { connectDevice, signInDevice } from './connectDevice';
import { createPendingUpload } from './createPendingUpload';

/** Defines the tests that every MediaStore must pass. Each `createMediaStore` call is a new device. */
export function testMediaStoreContract(
  createMediaStore: (connection: FirebaseConnection) => MediaStore,
) {
  let organization: TestOrganization;
  let trip: Trip;
  let outsiders: Record<string, User | undefined>;

  beforeAll(async () => {
    organization = await createTestOrganization();
    trip = await createTrip(organization.employee, { status: 'approved' });
    outsiders = {
      'a signed-out device': undefined,
      'a colleague': await createUser(organization.admin),
      'an administrator who is no reviewer': await createUser(organization.admin, {
        role: 'admin',
      }),
      "another organization's administrator": (await createTestOrganization()).admin,
    };
  });

  const openStore = async (user?: User) => createMediaStore(await connectDevice(user));

  async function putFile(owner = organization.employee, ownTrip = trip) {
    const upload = await createPendingUpload(ownTrip);
    const connection = await connectDevice(owner);
    const store = createMediaStore(connection);
    await store.put(upload.expense.id, upload.file);
    await getAdminFirestore().doc(`attachments/${upload.file.id}`).update({ uploaded: true });
    return { ...upload, connection, store };
  }

  async function getOnOtherDevice(path: string, user = organization.employee) {
    return (await openStore(user)).get(path);
  }

  describe('put', () => {
    it("returns the attachment record's object path", async () => {
      const { expense, file, path } = await createPendingUpload(trip);
      const store = await openStore(organization.employee);
      expect(await store.put(expense.id, file)).toBe(path);
    });

    it('stores a file of exactly 10 MB whole', async () => {
      const { expense, file, path } = await createPendingUpload(trip, MAX_ATTACHMENT_BYTES);
      await (await openStore(organization.employee)).put(expense.id, file);
      expect(Buffer.compare(await getOnOtherDevice(path), file.bytes)).toBe(0);
    });

    it('rejects a file above 10 MB', async () => {
      const { expense, file } = await createPendingUpload(trip, MAX_ATTACHMENT_BYTES + 1);
      const store = await openStore(organization.employee);
      await expect(store.put(expense.id, file)).rejects.toThrow();
    });

    it('succeeds when repeated, and keeps the first bytes on every device', async () => {
      const { store, expense, file, path } = await putFile();
      await store.put(expense.id, { ...file, bytes: new Uint8Array(file.bytes.length) });
      expect([await store.get(path), await getOnOtherDevice(path)]).toEqual([
        file.bytes,
        file.bytes,
      ]);
    });

    it('stores the file whole when two calls overlap', async () => {
      const { expense, file, path } = await createPendingUpload(trip);
      const store = await openStore(organization.employee);
      await Promise.all([store.put(expense.id, file), store.put(expense.id, file)]);
      expect(await getOnOtherDevice(path)).toEqual(file.bytes);
    });

    it('rejects a file that has no attachment record', async () => {
      const { store, expense, file } = await putFile();
      await expect(store.put(expense.id, { ...file, id: randomUUID() })).rejects.toThrow();
    });

    it('rejects the owner once the expense is submitted', async () => {
      const { store, expense, file } = await putFile();
      await applyAction(expense, 'submit');
      await expect(store.put(expense.id, file)).rejects.toThrow();
    });

    it('rejects the reviewer of a returned expense', async () => {
      const { expense, file } = await putFile();
      await applyAction(await applyAction(expense, 'submit'), 'return');
      const reviewerStore = await openStore(organization.approver);
      await expect(reviewerStore.put(expense.id, file)).rejects.toThrow();
    });
  });

  describe('get', () => {
    it("gives a reviewer a submitted expense's file", async () => {
      const { expense, file, path } = await putFile();
      await applyAction(expense, 'submit');
      expect(await getOnOtherDevice(path, organization.approver)).toEqual(file.bytes);
    });

    it("rejects the owner's approver while the expense is a draft", async () => {
      const { path } = await putFile();
      const approverStore = await openStore(organization.approver);
      await expect(approverStore.get(path)).rejects.toThrow();
    });

    it.each([
      'a signed-out device',
      'a colleague',
      'an administrator who is no reviewer',
      "another organization's administrator",
    ])('rejects %s', async (name) => {
      const { expense, path } = await putFile();
      await applyAction(expense, 'submit');
      const outsiderStore = await openStore(outsiders[name]);
      await expect(outsiderStore.get(path)).rejects.toThrow();
    });

    it("rejects a colleague who signs in on the owner's device", async () => {
      const { connection, store, path } = await putFile();
      await store.get(path);
      await signInDevice(connection, outsiders['a colleague']);
      await expect(store.get(path)).rejects.toThrow();
    });

    it('rejects a deactivated reviewer whose ID token has not expired', async () => {
      const { admin } = organization;
      const reviewer = await createUser(admin, { role: 'approver', approval_scope: ['Sales'] });
      const { expense, path } = await putFile();
      await applyAction(expense, 'submit');
      const reviewerStore = await openStore(reviewer);
      await reviewerStore.get(path);
      await callAs(admin, 'deactivateUser', { userId: reviewer.id, successorId: null });
      await expect(reviewerStore.get(path)).rejects.toThrow();
    });
  });

  describe('remove', () => {
    it("deletes a draft's file on every device", async () => {
      const { store, path } = await putFile();
      await store.remove(path);
      await expect(store.get(path)).rejects.toThrow();
      await expect(getOnOtherDevice(path)).rejects.toThrow();
    });

    it('succeeds when repeated, also after the expense is deleted', async () => {
      const { store, expense, path } = await putFile();
      await store.remove(path);
      await getAdminFirestore().doc(`expenses/${expense.id}`).delete();
      await expect(store.remove(path)).resolves.toBeUndefined();
    });

    it('accepts the uploader of a file whose record and expense are deleted', async () => {
      const { store, expense, file, path } = await putFile();
      await getAdminFirestore().doc(`attachments/${file.id}`).delete();
      await getAdminFirestore().doc(`expenses/${expense.id}`).delete();
      await expect(store.remove(path)).resolves.toBeUndefined();
    });

    it.each(['employee', 'approver', 'admin'])(
      "keeps a submitted expense's file when the %s asks",
      async (role) => {
        const { expense, file, path } = await putFile();
        await applyAction(expense, 'submit');
        await expect((await openStore(organization[role])).remove(path)).rejects.toThrow();
        expect(await getOnOtherDevice(path)).toEqual(file.bytes);
      },
    );

    async function startPurge() {
      const { admin } = organization;
      const leaver = await createUser(admin);
      const { expense, path } = await putFile(
        leaver,
        await createTrip(leaver, { status: 'approved' }),
      );
      await applyAction(expense, 'submit');
      await callAs(admin, 'deactivateUser', { userId: leaver.id, successorId: null });
      await callAs(admin, 'purgeUser', { userId: leaver.id, removedFileIds: [] });
      return path;
    }

    it('accepts an administrator for a path that a purge record lists', async () => {
      const path = await startPurge();
      await expect((await openStore(organization.admin)).remove(path)).resolves.toBeUndefined();
    });

    it.each(['a colleague', "another organization's administrator"])(
      'rejects %s for a path that a purge record lists',
      async (name) => {
        const path = await startPurge();
        await expect((await openStore(outsiders[name])).remove(path)).rejects.toThrow();
      },
    );
  });
}
