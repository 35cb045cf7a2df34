import { randomBytes } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LOOPBACK_HOST, PROJECT_ID, type Addresses } from '@waystamp/dev/addresses';
import { buildFunctions } from '@waystamp/functions/build';
import { resolveFromRoot } from '../paths';
import { startService } from '../processes/commands';
import { addCleanup } from '../processes/runScript';

interface EmulatorOptions {
  addresses: Addresses;
  stackDirectory: string;
  /** Imported at start if it exists, and written on exit. */
  exportDirectory: string | undefined;
  functionsEntryPoint: string | undefined;
  watch: boolean;
  onOutput?: (line: string) => void;
}

async function writeTextFile(filePath: string, text: string): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, text);
}

/** Builds the functions, writes their settings, and returns the directory that holds both. */
async function prepareFunctions(options: EmulatorOptions): Promise<string> {
  const { addresses, functionsEntryPoint, watch } = options;
  // Not under .local: the emulator ignores changes to any path that has a dot-prefixed segment.
  const outputDirectory = resolveFromRoot('dist', `functions-${addresses.portOffset}`);
  addCleanup(() => rm(outputDirectory, { recursive: true, force: true }));
  await buildFunctions({ outputDirectory, entryPoint: functionsEntryPoint, watch });
  // The emulator asks Secret Manager for any secret that this file lacks.
  await writeTextFile(
    path.join(outputDirectory, '.secret.local'),
    `SIGN_IN_HASH_KEY=${randomBytes(32).toString('hex')}\nSMTP_URL=${addresses.smtpUrl}\n`,
  );
  await writeTextFile(
    path.join(outputDirectory, '.env.local'),
    `MAIL_FROM="Waystamp <waystamp@example.com>"\nAPP_URL=${addresses.appUrl}\n`,
  );
  return outputDirectory;
}

function buildFirebaseConfig({ host, ports }: Addresses, functionsSource: string): object {
  return {
    firestore: { rules: resolveFromRoot('firestore.rules') },
    functions: { source: functionsSource },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // The sync tests create projects of their own.
      singleProjectMode: false,
    },
  };
}

export async function startEmulators(options: EmulatorOptions): Promise<void> {
  const { addresses, stackDirectory, exportDirectory, onOutput } = options;
  const functionsSource = path.relative(stackDirectory, await prepareFunctions(options));
  await writeTextFile(
    path.join(stackDirectory, 'firebase.json'),
    JSON.stringify(buildFirebaseConfig(addresses, functionsSource), null, 2),
  );
  // A recent timestamp stops the CLI from fetching its message of the day.
  await writeTextFile(
    path.join(stackDirectory, 'configstore', 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  await startService({
    name: 'The Firebase emulators',
    argv: [
      'firebase',
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      '--non-interactive',
      ...(exportDirectory ? [`--import=${exportDirectory}`, '--export-on-exit'] : []),
    ],
    cwd: stackDirectory,
    env: {
      // The CLI finds the emulators of a project through a file in TMPDIR.
      TMPDIR: stackDirectory,
      XDG_CONFIG_HOME: stackDirectory,
      NO_UPDATE_NOTIFIER: '1',
      METADATA_SERVER_DETECTION: 'none',
      // Discovery would otherwise listen on a random port from 8000 to 9000.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    readyPattern: /All emulators ready/,
    failurePattern: /Failed to load function definition/,
    onOutput,
  });
}
