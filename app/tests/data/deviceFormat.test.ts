import { createCountsView } from '../../data/views/countsView';
import { createMemoryBackend } from '../support/memoryBackend';
import fixture from './fixtures/deviceFormat1.json';
import { buildDocument, decodeText } from './support/records';
import { mountList, reconnectDevice, server } from './support/scenario';
import { TestDevice } from './support/testDevice';

// The fixture stands for the devices of released versions. Never edit it: add a migration.
describe('a device in format version 1', () => {
  const user = fixture.entries['waystamp/v1/signedInUser'];
  let device;

  beforeEach(async () => {
    server.put('users', user);
    for (const collection of ['travelRequests', 'expenses', 'attachments'] as const) {
      const { records } = fixture.entries[`waystamp/v1/users/${user.id}/cache/${collection}`];
      server.put(collection, ...records);
    }
    device = new TestDevice({
      backend: createMemoryBackend(server, user),
      mediaStore: server.mediaStore,
    });
    for (const [key, value] of Object.entries(fixture.entries)) {
      device.storage.entries.set(key, JSON.stringify(value));
    }
    for (const [name, text] of Object.entries(fixture.files)) {
      device.storage.files.set(name, buildDocument(text).bytes);
    }
    device.setNetwork('disconnected');
    await device.start();
  });

  test('shows its drafts over its cached items', () => {
    expect(mountList(device, (queries) => queries.trips())().items).toMatchObject([
      { id: 'new-trip', purpose: 'Site survey', unparsed_amount: '1.2345' },
      { id: 'approved-trip', timeline: [{ action: 'submit' }, { comment: 'Take the train' }] },
    ]);
  });

  test('shows its counts', () => {
    expect(device.mount(createCountsView(device.session))()).toMatchObject({
      drafts: 2,
      unread: 41,
    });
  });

  test('sends its new, edited and discarded drafts', async () => {
    await reconnectDevice(device);

    expect(server.list('travelRequests')).toMatchObject([
      { id: 'approved-trip' },
      { id: 'new-trip' },
    ]);
    expect(server.list('expenses')).toMatchObject([{ merchant: 'Brauhaus am Dom', revision: 2 }]);
  });

  test('sends its added and removed files', async () => {
    await reconnectDevice(device);

    expect(server.list('attachments')).toMatchObject([{ id: 'unsent-file', uploaded: true }]);
    expect([...server.files.values()].map(decodeText)).toEqual(['dinner receipt']);
  });
});
