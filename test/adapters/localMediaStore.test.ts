import { createLocalMediaStore } from '@waystamp/dev/adapters/localMediaStore';
import { getAddresses } from '@waystamp/dev/addresses';
import { createTestOrganization, createTrip } from '@waystamp/dev/builders';
import { connectDevice } from './connectDevice';
import { createPendingUpload } from './createPendingUpload';
import { testMediaStoreContract } from './mediaStoreContract';

const { filesUrl } = getAddresses();

function createStore({ auth }, files = new Map()) {
  const fileStorage = {
    write: async (name, bytes) => void files.set(name, bytes),
    read: async (name) => files.get(name),
    remove: async (name) => void files.delete(name),
    list: async (directory) => [...files.keys()].filter((name) => name.startsWith(`${directory}/`)),
  };
  return createLocalMediaStore({ auth, fileStorage, filesUrl });
}

async function prepareUpload() {
  const { employee } = await createTestOrganization();
  const upload = await createPendingUpload(await createTrip(employee, { status: 'approved' }));
  return { ...upload, connection: await connectDevice(employee) };
}

describe('the local MediaStore', () => {
  testMediaStoreContract(createStore);

  it('writes an upload into app storage', async () => {
    const { connection, expense, file } = await prepareUpload();
    const files = new Map();
    await createStore(connection, files).put(expense.id, file);
    expect([...files.values()]).toEqual([file.bytes]);
  });

  it('rejects an empty file with HTTP 400', async () => {
    const { connection, expense, file } = await prepareUpload();
    const emptyFile = { ...file, bytes: new Uint8Array() };
    await expect(createStore(connection).put(expense.id, emptyFile)).rejects.toThrow('HTTP 400');
  });

  it('rejects an id that is not a single path segment with HTTP 400', async () => {
    const { connection, expense } = await prepareUpload();
    await expect(
      createStore(connection).remove(`expenses/${expense.id}/..%2Fother`),
    ).rejects.toThrow('HTTP 400');
  });
});
