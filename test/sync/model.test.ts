import { Environment } from './support/environment';
import { checkInvariants } from './support/invariants';
import { createPicker, runStep, settleWorld } from './support/runner';
import { createWorld } from './support/world';

const STEP_COUNT = Number(process.env.SYNC_STEPS ?? 250);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const STEPS_PER_CHECK = 250;
/** The emulator scans a collection for each query, so one long history would take quadratic time. */
const STEPS_PER_ORGANIZATION = 1000;
const TIMEOUT_MS = 120_000 + STEP_COUNT * 500;

/** Runs `stepCount` steps in a new organization, and returns what occurred as [name, count] pairs. */
async function runOrganization(stepCount: number, pick): Promise<[string, number][]> {
  const environment = await Environment.create();
  try {
    const world = await createWorld(environment, process.env.SYNC_MUTATION);
    let recordCounts;
    for (let stepNumber = 1; stepNumber <= stepCount; stepNumber += 1) {
      await runStep(world, pick);
      if (stepNumber % STEPS_PER_CHECK === 0 || stepNumber === stepCount) {
        await settleWorld(world, pick);
        recordCounts = await checkInvariants(world);
      }
    }
    const faultCounts = environment.devices.flatMap(({ network }) => [
      ...Object.values(network.lostReplyCounts).map((count) => ['lost replies', count]),
      ...Object.values(network.failureCounts).map((count) => ['failed requests', count]),
    ]);
    return [...Object.entries({ ...world.model.statistics, ...recordCounts }), ...faultCounts];
  } finally {
    await environment.close();
  }
}

test(
  `no draft, file or decision is lost or doubled in ${STEP_COUNT} steps with seed ${SEED}`,
  async () => {
    const pick = createPicker(SEED);
    const totals = {};
    for (let firstStep = 0; firstStep < STEP_COUNT; firstStep += STEPS_PER_ORGANIZATION) {
      const stepCount = Math.min(STEPS_PER_ORGANIZATION, STEP_COUNT - firstStep);
      for (const [name, count] of await runOrganization(stepCount, pick)) {
        totals[name] = (totals[name] ?? 0) + count;
      }
      process.stdout.write(`The invariants hold after ${firstStep + stepCount} steps\n`);
    }

    expect(totals['outcome: confirmed']).toBeGreaterThan(0);
    if (process.env.SYNC_STEPS) {
      process.stdout.write(`${JSON.stringify(totals, Object.keys(totals).sort(), 2)}\n`);
    }
  },
  TIMEOUT_MS,
);
