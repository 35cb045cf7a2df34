// `npm run check:functions`: installs functions/dist outside the repository, as a deployment does,
// and loads it. It needs the npm registry, so it is not part of `npm test`.
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { contracts } from '@waystamp/domain/contracts';
import { execa } from 'execa';
import { resolveFromRoot } from './paths';
import { runCommand } from './processes/commands';
import { addCleanup, runScript, UsageError } from './processes/runScript';

runScript(async () => {
  const builtDirectory = resolveFromRoot('functions/dist');
  if (!existsSync(builtDirectory)) {
    throw new UsageError('functions/dist does not exist: run "npm run build" first.');
  }
  const directory = await mkdtemp(path.join(tmpdir(), 'waystamp-functions-'));
  addCleanup(() => rm(directory, { recursive: true }));
  await cp(builtDirectory, directory, { recursive: true });
  await runCommand({
    // The manifest's `engines` names the deployed runtime, which the local Node need not match.
    argv: ['npm', 'install', '--prefix', directory, '--no-engine-strict', '--no-audit'],
    cwd: directory,
  });

  const { stdout: exportedNames } = await execa(
    process.execPath,
    ['--print', 'Object.keys(require("./")).join("\\n")'],
    { cwd: directory, lines: true, env: { METADATA_SERVER_DETECTION: 'none' } },
  );
  const missingNames = Object.keys(contracts).filter((name) => !exportedNames.includes(name));
  if (missingNames.length > 0) {
    throw new UsageError(`functions/dist does not export ${missingNames.join(', ')}.`);
  }
  console.log(`functions/dist installs, loads and exports ${exportedNames.length} functions.`);
  return 0;
});
