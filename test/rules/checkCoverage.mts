// `npm run test:rules-coverage`: fails unless the rules tests evaluate every expression.
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addCleanup, runScript, UsageError } from '../../scripts/processes/runScript';
import { getStackEnvironment } from '../../scripts/stack/startStack';
import { acquireStack } from '../../scripts/testing/acquireStack';
import { runJest } from '../../scripts/testing/runners';

interface Expression {
  sourcePosition: { line: number; column: number };
  /** Absent if the expression was never evaluated. */
  values?: unknown[];
  children?: Expression[];
}

function flattenExpressions(expressions: Expression[] = []): Expression[] {
  return expressions.flatMap((parent) => [parent, ...flattenExpressions(parent.children)]);
}

async function readExpressions(reportPath: string): Promise<Expression[]> {
  const { report } = JSON.parse(await readFile(reportPath, 'utf8')) as { report: Expression[] };
  return flattenExpressions(report);
}

runScript(async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'waystamp-rules-'));
  addCleanup(() => rm(directory, { recursive: true }));
  const { failed } = await runJest(['--selectProjects=rules', '--runInBand'], {
    ...getStackEnvironment(await acquireStack()),
    WAYSTAMP_RULES_COVERAGE_DIRECTORY: directory,
  });
  if (failed > 0) throw new UsageError('The rules tests must pass first.');

  // Each test file saves its own report, with the same expressions in the same order.
  const reports = await Promise.all(
    (await readdir(directory)).map((name) => readExpressions(path.join(directory, name))),
  );
  const [expressions = []] = reports;
  const unreached = expressions.filter((_expression, index) =>
    reports.every((report) => !report[index]?.values),
  );
  for (const { sourcePosition } of unreached) {
    console.log(`Not evaluated: firestore.rules:${sourcePosition.line}:${sourcePosition.column}`);
  }
  const reachedCount = expressions.length - unreached.length;
  console.log(`${reachedCount} of ${expressions.length} expressions evaluated`);
  return reachedCount > 0 && unreached.length === 0 ? 0 : 1;
});
