import type { Addresses } from '@waystamp/dev/addresses';
import { exportProject } from '../expo/exportProject';
import { serveExport } from '../expo/serveExport';
import { buildRelease } from '../release/buildRelease';
import { isPortBusy } from '../stack/ports';
import { getStackEnvironment } from '../stack/startStack';
import { warmCallables } from '../stack/warmCallables';
import { acquireStack } from './acquireStack';
import { findChromium } from './findChromium';
import { runJest, runPlaywright, type TestCounts } from './runners';

/** Jest projects that need a running stack. Apart from `release`, the others need nothing. */
const EMULATOR_SUITES = ['functions', 'rules', 'sync', 'adapters'];

/** Browser tests with this tag run first, before any other test has written to the backend. */
const EMPTY_DATABASE_TAG = '@empty-database';

const BUILDS = { dev: () => exportProject('dev'), release: buildRelease };
const finishedBuilds = new Set(process.env.WAYSTAMP_REUSE_BUILD?.toLowerCase().split(/[\s,]+/));

/** Runs each build once, and not at all if WAYSTAMP_REUSE_BUILD names it. */
async function ensureBuilds(...names: (keyof typeof BUILDS)[]): Promise<void> {
  for (const name of names) {
    if (!finishedBuilds.has(name)) await BUILDS[name]();
    finishedBuilds.add(name);
  }
}

async function runBrowserSuite(
  addresses: Addresses,
  chromiumPath: string,
  runnerArguments: string[],
): Promise<TestCounts> {
  // An app that is already served, as by `npm run dev`, is tested in place of the export.
  if (!(await isPortBusy(addresses.ports.app, addresses.host))) {
    await ensureBuilds('dev');
    await serveExport('dev', addresses.ports.app, addresses.host);
  }
  await warmCallables(addresses);
  const env = { ...getStackEnvironment(addresses), WAYSTAMP_CHROMIUM: chromiumPath };
  return runPlaywright(runnerArguments, env);
}

export async function runSuite(suite: string, runnerArguments: string[]): Promise<TestCounts> {
  if (suite === 'e2e') {
    const chromiumPath = await findChromium();
    return runBrowserSuite(await acquireStack(), chromiumPath, runnerArguments);
  }
  if (suite === 'release') await ensureBuilds('dev', 'release');
  const env = EMULATOR_SUITES.includes(suite) ? getStackEnvironment(await acquireStack()) : {};
  return runJest([...runnerArguments, '--selectProjects', suite], env);
}

/** Only the first phase overlaps work: the later suites wait on real timers and servers. */
export async function runAllSuites(): Promise<TestCounts[]> {
  const chromiumPath = await findChromium();
  const [addresses, unitCounts] = await Promise.all([
    acquireStack(),
    runJest(['--ignoreProjects', 'release', ...EMULATOR_SUITES]),
    ensureBuilds('dev', 'release'),
  ]);
  return [
    unitCounts,
    await runBrowserSuite(addresses, chromiumPath, ['--grep', EMPTY_DATABASE_TAG]),
    await runJest(
      ['--maxWorkers=2', '--selectProjects', 'release', ...EMULATOR_SUITES],
      getStackEnvironment(addresses),
    ),
    await runBrowserSuite(addresses, chromiumPath, ['--grep-invert', EMPTY_DATABASE_TAG]),
  ];
}
