import { mkdir, rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ID, type Addresses } from '@waystamp/dev/addresses';
import { createFileServer } from '@waystamp/dev/fileServer/createFileServer';
import { getStackDirectory } from '../paths';
import { startService } from '../processes/commands';
import { startEmulators } from './emulators';
import { checkPrerequisites } from './prerequisites';
import { startHttpServer } from './startHttpServer';

interface StackOptions {
  /** Keeps the database and the documents across restarts. Without it the stack starts empty. */
  dataDirectory?: string;
  /** Replaces the release's entry point of the functions. */
  functionsEntryPoint?: string;
  /** Rebuilds the functions when their source changes. The rules always reload. */
  watch?: boolean;
  onEmulatorOutput?: (line: string) => void;
  onMailOutput?: (line: string) => void;
}

/** Returns where the emulators export their data on exit. */
export function getExportDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, 'emulators');
}

function getFilesDirectory({ portOffset }: Addresses): string {
  return path.join(getStackDirectory(portOffset), 'files');
}

/** Returns the variables that point the Admin SDK, the builders and the tests at a stack. */
export function getStackEnvironment(addresses: Addresses): Record<string, string> {
  const { host, ports, portOffset } = addresses;
  return {
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
    WAYSTAMP_PORT_OFFSET: String(portOffset),
    WAYSTAMP_FILES_DIRECTORY: getFilesDirectory(addresses),
  };
}

/** Starts the emulators, the mail catcher and the file server. They stop when the script ends. */
export async function startStack(addresses: Addresses, options: StackOptions = {}): Promise<void> {
  const { dataDirectory, watch = false } = options;
  await checkPrerequisites(addresses);

  const stackDirectory = getStackDirectory(addresses.portOffset);
  const filesDirectory = getFilesDirectory(addresses);
  await rm(stackDirectory, { recursive: true, force: true });
  await mkdir(stackDirectory, { recursive: true });
  if (dataDirectory) {
    // The link lets a test find the files of any running stack from its port offset.
    await mkdir(path.join(dataDirectory, 'files'), { recursive: true });
    await symlink(path.join(dataDirectory, 'files'), filesDirectory, 'junction');
  }

  await Promise.all([
    startEmulators({
      addresses,
      stackDirectory,
      exportDirectory: dataDirectory && getExportDirectory(dataDirectory),
      functionsEntryPoint: options.functionsEntryPoint,
      watch,
      onOutput: options.onEmulatorOutput,
    }),
    startService({
      name: 'The mail catcher',
      argv: [process.execPath, '--import=tsx', 'dev/mailCatcher.ts'],
      env: { WAYSTAMP_PORT_OFFSET: String(addresses.portOffset), TMPDIR: stackDirectory },
      readyPattern: /Mail catcher ready/,
      onOutput: options.onMailOutput,
    }),
    startHttpServer(
      createFileServer(filesDirectory, addresses.firestoreUrl),
      addresses.ports.files,
      addresses.host,
    ),
  ]);
}
