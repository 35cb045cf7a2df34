// `npm test [-- <suite> [runner arguments]]`: a suite is a Jest project's name, or `e2e`.
import { runScript } from './processes/runScript';
import { getStackEnvironment } from './stack/startStack';
import { acquireStack } from './testing/acquireStack';
import { runJest, type TestCounts } from './testing/runners';

const EMULATOR_SUITES = ['functions', 'rules', 'sync', 'adapters'];

async function runSuite(suite: string, runnerArguments: string[]): Promise<TestCounts> {
  const env = EMULATOR_SUITES.includes(suite) ? getStackEnvironment(await acquireStack()) : {};
  return runJest([...runnerArguments, '--selectProjects', suite], env);
}

async function runAllSuites(): Promise<TestCounts[]> {
  const [addresses, unitCounts] = await Promise.all([
    acquireStack(),
    runJest(['--ignoreProjects', ...EMULATOR_SUITES]),
  ]);
  const env = getStackEnvironment(addresses);
  return [unitCounts, await runJest(['--selectProjects', ...EMULATOR_SUITES], env)];
}

runScript(async () => {
  const [suite, ...runnerArguments] = process.argv.slice(2);
  const results = suite ? [await runSuite(suite, runnerArguments)] : await runAllSuites();
  const passed = results.reduce((sum, counts) => sum + counts.passed, 0);
  const failed = results.reduce((sum, counts) => sum + counts.failed, 0);
  process.once('exit', () => console.log(`${passed} passed, ${failed} failed`));
  return failed === 0 ? 0 : 1;
});
