// `npm run dev`: the seeded backend and the app, reloading on changes.
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getAddresses, LOOPBACK_HOST, type Addresses } from '@waystamp/dev/addresses';
import { TEST_LOGINS } from '@waystamp/dev/seed/testLogins';
import { startDevServer, warmWebBundle } from './expo/startDevServer';
import { getDevDataDirectory } from './paths';
import { runCommand } from './processes/commands';
import { runScript, waitForSignal } from './processes/runScript';
import { readPortOffset } from './stack/ports';
import { checkPrerequisites } from './stack/prerequisites';
import { printEmulatorOutput } from './stack/printEmulatorOutput';
import { readHost } from './stack/readHost';
import { getExportDirectory, getStackEnvironment, startStack } from './stack/startStack';
import { warmCallables } from './stack/warmCallables';

async function startSeededStack(addresses: Addresses): Promise<void> {
  const dataDirectory = getDevDataDirectory(addresses.portOffset);
  const seedMarkerPath = path.join(dataDirectory, 'seed-complete');
  const isSeeded = existsSync(seedMarkerPath) && existsSync(getExportDirectory(dataDirectory));
  // Checked before the deletion: a session that is still running has not exported its data yet.
  await checkPrerequisites(addresses);
  if (!isSeeded) await rm(dataDirectory, { recursive: true, force: true });

  console.log('Starting the emulators, the mail catcher and the file server');
  await startStack(addresses, {
    dataDirectory,
    watch: true,
    onEmulatorOutput: printEmulatorOutput,
    onMailOutput: console.log,
  });
  if (isSeeded) return;

  console.log('Seeding the sample company');
  await runCommand({
    argv: [process.execPath, '--import=tsx', 'dev/seed/index.ts'],
    env: getStackEnvironment(addresses),
  });
  await writeFile(seedMarkerPath, '');
}

function printSummary(addresses: Addresses): void {
  const logins = Object.values(TEST_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(23)}${description}`,
  );
  console.log(`
Waystamp is running. Ctrl-C saves the data and stops it.

  App        ${addresses.appUrl}
  Mailbox    ${addresses.mailboxUrl}
  Auth       ${addresses.authUrl}
  Firestore  ${addresses.firestoreUrl}
  Functions  ${addresses.functionsUrl}
  Files      ${addresses.filesUrl}

Sign in with one of these. The mailed code appears below and in the mailbox.

${logins.join('\n')}
`);
  if (addresses.host !== LOOPBACK_HOST) {
    console.log(`Anyone who can reach ${addresses.host} can read and change the sample data.\n`);
  }
}

runScript(async () => {
  const addresses = getAddresses(readPortOffset() ?? 0, readHost());
  await startSeededStack(addresses);
  await warmCallables(addresses);
  // Started last, so that the backend is ready whenever the app answers.
  await startDevServer(addresses);
  printSummary(addresses);
  await warmWebBundle(addresses);
  return waitForSignal();
});
