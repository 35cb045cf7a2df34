import {
  admin,
  colleague,
  employee,
  getFailureReason,
  server,
  startDevice,
} from './support/scenario';

/** Lists the files that are not yet confirmed as removed, `batchSize` at a time. */
function preparePurge(fileCount, batchSize) {
  const pendingIds = new Set(Array.from({ length: fileCount }, (_, index) => `file-${index}`));
  for (const id of pendingIds) server.files.set(id, new Uint8Array(1));
  server.handlers.purgeUser = ({ removedFileIds }) => {
    for (const id of removedFileIds) pendingIds.delete(id);
    return {
      pendingFiles: [...pendingIds].slice(0, batchSize).map((id) => ({ id, object_path: id })),
    };
  };
  return pendingIds;
}

test('a profile change is in the store when the command resolves', async () => {
  const device = await startDevice();
  server.listeners.clear();
  await device.commands.updateProfile({ default_currency: 'JPY' });

  expect(device.state.user).toEqual({ ...employee, default_currency: 'JPY' });
});

test('a category in a reply enters the store', async () => {
  const category = { id: 'meals', org_id: admin.org_id, name: 'Meals' };
  server.handlers.saveCategory = () => ({ category });
  const device = await startDevice(admin);
  await device.commands.callServer('saveCategory', {});

  expect(device.state.records.categories.get('meals')).toEqual(category);
});

test('a purge removes the files of every batch', async () => {
  const pendingIds = preparePurge(25, 10);
  await (await startDevice(admin)).commands.purgeUser(colleague.id);

  expect([server.files.size, pendingIds.size]).toEqual([0, 0]);
});

test('a purge does not confirm a batch with a file that it failed to remove', async () => {
  const pendingIds = preparePurge(3, 10);
  const device = await startDevice(admin);
  device.network.injectOnce('remove', 'failure');

  expect(await getFailureReason(device.commands.purgeUser(colleague.id))).toBe('unexpected');
  expect(pendingIds.size).toBe(3);
});
