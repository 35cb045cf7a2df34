import { Environment } from './support/environment';
import { checkInvariants } from './support/invariants';
import { createPicker, runStep, settleWorld } from './support/runner';
import { createWorld } from './support/world';

const STEP_COUNT = Number(process.env.SYNC_STEPS ?? 250);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const STEPS_PER_CHECK = 250;
const TIMEOUT_MS = 120_000 + STEP_COUNT * 500;

let environment: Environment;

beforeAll(async () => {
  environment = await Environment.create();
}, TIMEOUT_MS);

afterAll(() => environment.close());

function sumFaults(counterName: string): number {
  const counts = environment.devices.flatMap(({ network }) => Object.values(network[counterName]));
  return counts.reduce((total, count) => total + count, 0);
}

test(
  `no draft, file or decision is lost or doubled in ${STEP_COUNT} steps with seed ${SEED}`,
  async () => {
    const world = await createWorld(environment, process.env.SYNC_MUTATION);
    const pick = createPicker(SEED);
    let checkedCounts;

    for (let stepNumber = 1; stepNumber <= STEP_COUNT; stepNumber += 1) {
      await runStep(world, pick);
      if (stepNumber % STEPS_PER_CHECK === 0 || stepNumber === STEP_COUNT) {
        await settleWorld(world, pick);
        checkedCounts = await checkInvariants(world);
        process.stdout.write(`Invariants hold after step ${stepNumber}\n`);
      }
    }

    expect(world.model.confirmedActions.size).toBeGreaterThan(0);
    const figures = {
      ...world.model.statistics,
      ...checkedCounts,
      'lost replies': sumFaults('lostReplyCounts'),
      'failed requests': sumFaults('failureCounts'),
    };
    process.stdout.write(`${JSON.stringify(figures, Object.keys(figures).sort(), 2)}\n`);
  },
  TIMEOUT_MS,
);
