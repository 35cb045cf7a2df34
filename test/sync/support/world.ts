import type { Item, ItemType, User } from '@waystamp/domain/records';
import type { Content } from '../../../app/data/drafts/draft';
import { createListView } from '../../../app/data/views/listView';
import { buildTripContent } from '../../../app/tests/data/support/records';
import type { TestDevice } from '../../../app/tests/data/support/testDevice';
import type { Environment } from './environment';
import { Model } from './model';
import { applyMutation } from './mutations';

/** One device, with the state of its screens. */
export interface Client {
  device: TestDevice;
  owner: User;
  editor?: { type: ItemType; id: string; content: Content; close(): void };
  /** Each queue item as this client first showed it. */
  firstSeenItems: Map<string, Item>;
}

export interface World {
  environment: Environment;
  model: Model;
  employeeClients: Client[];
  approverClients: Client[];
  /** Borrows the other users' devices, and has no items. */
  colleague: User;
  /** The approved trip of every expense. */
  tripId: string;
  /** By attachment id. */
  fileTokens: Map<string, string>;
}

export function listClients(world: World): Client[] {
  return [...world.employeeClients, ...world.approverClients];
}

/** Keeps the lists of editable items open. Call it at the start of each session. */
export function mountLists({ device }: Client): void {
  const { queries } = device.session;
  for (const status of ['draft', 'returned'] as const) {
    device.mount(createListView(device.session, [queries.trips(status)]));
    device.mount(createListView(device.session, [queries.expenses({ status })]));
  }
}

export async function createWorld(environment: Environment, mutation?: string): Promise<World> {
  const approver = await environment.createUser('approver');
  const secondApprover = await environment.createUser('approver');
  const employee = await environment.createUser('employee', approver.id);
  const colleague = await environment.createUser('employee', approver.id);

  const wrapBackend = applyMutation(environment, mutation);
  const clients: Client[] = [];
  for (const owner of [employee, employee, approver, secondApprover]) {
    const device = await environment.startDevice(owner, wrapBackend);
    clients.push({ device, owner, firstSeenItems: new Map() });
  }
  clients.forEach(mountLists);

  const { commands, session } = clients[0].device;
  const tripId = session.device.createId();
  await commands.saveDraft('trip', tripId, buildTripContent());
  const trip = await commands.submitItem('trip', tripId);
  await clients[2].device.commands.applyAction(trip, 'approve', null);

  return {
    environment,
    model: new Model(),
    employeeClients: clients.slice(0, 2),
    approverClients: clients.slice(2),
    colleague,
    tripId,
    fileTokens: new Map(),
  };
}
