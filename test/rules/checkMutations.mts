// `npm run test:rules-mutations`: replaces the condition of each `allow` with `true` in turn, and
// fails unless a rules test detects every one.
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { resolveFromRoot } from '../../scripts/paths';
import { addCleanup, runScript, UsageError } from '../../scripts/processes/runScript';
import { getStackEnvironment } from '../../scripts/stack/startStack';
import { acquireStack } from '../../scripts/testing/acquireStack';
import { runJest, type TestCounts } from '../../scripts/testing/runners';

interface Mutant {
  label: string;
  /** The enclosing collection, which is in the names of its tests. Empty for the final deny. */
  collection: string;
  rules: string;
}

function createMutants(rules: string): Mutant[] {
  return [...rules.matchAll(/(allow [a-z, ]+): if [^;]+;/g)].map((match) => {
    const [statement, header] = match;
    const precedingText = rules.slice(0, match.index);
    return {
      label: `firestore.rules:${precedingText.split('\n').length} ${header}`,
      collection: [...precedingText.matchAll(/match \/(\w*)/g)].at(-1)?.[1] ?? '',
      rules: `${precedingText}${header}: if true;${rules.slice(match.index + statement.length)}`,
    };
  });
}

runScript(async () => {
  const stackEnvironment = getStackEnvironment(await acquireStack());
  const directory = await mkdtemp(path.join(tmpdir(), 'waystamp-rules-'));
  addCleanup(() => rm(directory, { recursive: true }));

  const runAccessTests = async (rules: string, namePattern: string): Promise<TestCounts> => {
    const rulesPath = path.join(directory, 'firestore.rules');
    await writeFile(rulesPath, rules);
    return runJest(
      [
        'access.test',
        `--testNamePattern=${namePattern}`,
        '--reporters=summary',
        '--selectProjects=rules',
      ],
      { ...stackEnvironment, WAYSTAMP_RULES_PATH: rulesPath },
    );
  };

  const originalRules = await readFile(resolveFromRoot('firestore.rules'), 'utf8');
  const baseline = await runAccessTests(originalRules, '');
  if (baseline.failed > 0) throw new UsageError('The rules tests must pass first.');

  const mutants = createMutants(originalRules);
  const survivors: Mutant[] = [];
  for (const mutant of mutants) {
    const { passed, failed } = await runAccessTests(mutant.rules, mutant.collection);
    // Rules that do not compile fail every test, which proves nothing.
    if (failed === 0 || passed === 0) survivors.push(mutant);
    console.log(`${mutant.label}: ${failed} failed`);
  }
  for (const { label } of survivors) console.log(`Not detected: ${label}`);
  console.log(`${mutants.length - survivors.length} of ${mutants.length} mutants detected`);
  return survivors.length === 0 ? 0 : 1;
});
