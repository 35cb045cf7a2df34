import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { tryCommand, type Command } from '../processes/commands';
import { addCleanup } from '../processes/runScript';

export interface TestCounts {
  passed: number;
  failed: number;
}

interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
  numRuntimeErrorTestSuites: number;
}

interface PlaywrightReport {
  stats: { expected: number; unexpected: number };
}

/** A runner that fails without reporting a failed test counts as one failure. */
async function runTests(
  createCommand: (reportPath: string) => Command,
  countTests: (report: unknown) => TestCounts,
): Promise<TestCounts> {
  const reportDirectory = await mkdtemp(path.join(tmpdir(), 'waystamp-report-'));
  addCleanup(() => rm(reportDirectory, { recursive: true }));
  const reportPath = path.join(reportDirectory, 'report.json');
  const hasSucceeded = await tryCommand(createCommand(reportPath));
  const { passed, failed } = existsSync(reportPath)
    ? countTests(JSON.parse(await readFile(reportPath, 'utf8')))
    : { passed: 0, failed: 0 };
  return { passed, failed: hasSucceeded ? failed : Math.max(failed, 1) };
}

export function runJest(runnerArguments: string[], env?: Command['env']): Promise<TestCounts> {
  return runTests(
    (reportPath) => ({
      argv: ['jest', '--json', `--outputFile=${reportPath}`, ...runnerArguments],
      env,
    }),
    (report) => {
      const { numPassedTests, numFailedTests, numRuntimeErrorTestSuites } = report as JestReport;
      return { passed: numPassedTests, failed: numFailedTests + numRuntimeErrorTestSuites };
    },
  );
}

export function runPlaywright(runnerArguments: string[], env: Command['env']): Promise<TestCounts> {
  return runTests(
    (reportPath) => ({
      argv: ['playwright', 'test', '--reporter=list,json', ...runnerArguments],
      env: { ...env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
    }),
    (report) => {
      const { stats } = report as PlaywrightReport;
      return { passed: stats.expected, failed: stats.unexpected };
    },
  );
}
