import { expectOnlyOwnData } from './invariants';
import type { Step } from './step';
import { mountLists } from './world';

const FAULTY_OPERATIONS = [
  'transact:travelRequests',
  'transact:expenses',
  'transact:attachments',
  'put',
  'put',
  'remove',
];

export const disconnect: Step = async ({ client: { device }, pick }) => {
  if (device.network.mode !== 'up') return false;
  device.setNetwork(pick(['disconnected', 'disconnected', 'refused']));
  return true;
};

export const reconnect: Step = async ({ client: { device } }) => {
  if (device.network.mode === 'up') return false;
  device.setNetwork('up');
  // A return to the foreground probes and retries at once. A step is far shorter than a backoff.
  device.setForeground(true);
  return true;
};

export const injectFault: Step = async ({ client: { device }, pick }) => {
  device.network.injectOnce(pick(FAULTY_OPERATIONS), pick(['lostReply', 'failure']));
  return true;
};

export const restartApp: Step = async ({ client }) => {
  client.editor = undefined;
  await client.device.restart();
  mountLists(client);
  return true;
};

/** Signs out, online or not, and in again, sometimes after a colleague has used the device. */
export const signOutAndIn: Step = async ({ world, client, pick }) => {
  const { device, owner } = client;
  client.editor = undefined;
  await device.signOut();
  device.setNetwork('up');
  if (pick([true, false])) {
    await world.environment.signIn(device, world.colleague);
    await device.commands.refresh();
    expectOnlyOwnData(device);
    expect(await device.storage.list('cache')).toEqual([]);
    await device.signOut();
  }
  await world.environment.signIn(device, owner);
  mountLists(client);
  return true;
};
