import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import * as draftSteps from './draftSteps';
import { waitForListeners, waitUntil } from './environment';
import * as faultSteps from './faultSteps';
import type { Step, StepContext } from './step';
import * as workflowSteps from './workflowSteps';
import { listClients, type Client, type World } from './world';

type Picker = StepContext['pick'];

const listEmployees = (world: World) => world.employeeClients;
const listApprovers = (world: World) => world.approverClients;

const WEIGHTED_STEPS: [weight: number, Step, listActors: (world: World) => Client[]][] = [
  [8, draftSteps.createDraft, listEmployees],
  [24, draftSteps.editText, listEmployees],
  [12, draftSteps.attachFile, listEmployees],
  [2, draftSteps.removeFile, listEmployees],
  [2, draftSteps.discardDraft, listEmployees],
  [16, draftSteps.resolveConflict, listEmployees],
  [10, workflowSteps.submitItem, listEmployees],
  [1, workflowSteps.cancelTrip, listEmployees],
  [12, workflowSteps.decideItem, listApprovers],
  [5, faultSteps.disconnect, listClients],
  [16, faultSteps.reconnect, listClients],
  [5, faultSteps.injectFault, listEmployees],
  [3, faultSteps.restartApp, listClients],
  [1, faultSteps.signOutAndIn, listClients],
];
const STEPS = WEIGHTED_STEPS.flatMap(([weight, ...step]) => Array(weight).fill(step));

/** Varied pauses let the next step fall at any point of a sync that is in progress. */
const PAUSES_MS = [0, 0, 1, 3, 8, 20];

export function createPicker(seed: number): Picker {
  const [numbers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 });
  return (values) => values[numbers.next().value % values.length];
}

/** Runs one step. Those that do not apply to the chosen client are skipped and not counted. */
export async function runStep(world: World, pick: Picker): Promise<void> {
  for (;;) {
    const [step, listActors] = pick(STEPS);
    if (await step({ world, client: pick(listActors(world)), pick })) {
      world.model.countEvent(`step: ${step.name}`);
      return sleep(pick(PAUSES_MS));
    }
  }
}

function expectNothingUnsent({ device: { storage, network } }: Client): void {
  const unsentFiles = [...storage.files.keys()].filter((name) => name.includes('/unsent/'));
  const entries = [...storage.listKeys('/drafts/'), ...storage.listKeys('/files/')];
  expect([...entries.map((key) => storage.entries.get(key)), ...unsentFiles]).toEqual([]);
  expect(network.pendingRequestCount).toBe(0);
}

/** Ends every fault, resolves conflicts as they appear, and waits until all is sent. */
export async function settleWorld(world: World, pick: Picker): Promise<void> {
  const clients = listClients(world);
  for (const { device, editor } of clients) {
    editor?.close();
    device.network.clearFaults();
    device.setNetwork('up');
    device.setForeground(true);
  }
  await waitUntil(async () => {
    for (const client of clients) await draftSteps.resolveConflict({ world, client, pick });
    clients.forEach(expectNothingUnsent);
  });
  // The emulator can lose a write made while a listener attaches. A refresh subscribes afresh.
  await Promise.all(clients.map(({ device }) => device.commands.refresh()));
  await Promise.all(clients.map(({ device }) => waitForListeners(device)));
}
