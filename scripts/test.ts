// `npm test [-- <suite> [runner arguments]]`: a suite is a Jest project's name, or `e2e`.
import { runScript } from './processes/runScript';
import { runAllSuites, runSuite } from './testing/suites';

runScript(async () => {
  const [suite, ...runnerArguments] = process.argv.slice(2);
  const results = suite ? [await runSuite(suite, runnerArguments)] : await runAllSuites();
  const passed = results.reduce((sum, counts) => sum + counts.passed, 0);
  const failed = results.reduce((sum, counts) => sum + counts.failed, 0);
  // Printed on exit, so that it follows the output of the shutdown.
  process.once('exit', () => console.log(`${passed} passed, ${failed} failed`));
  return failed === 0 ? 0 : 1;
});
