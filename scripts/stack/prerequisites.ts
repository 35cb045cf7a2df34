import type { Addresses } from '@waystamp/dev/addresses';
import { execa } from 'execa';
import which from 'which';
import { UsageError } from '../processes/runScript';
import { checkPortsAreFree } from './ports';

/** Throws a UsageError that names the first missing program or busy port. */
export async function checkPrerequisites(addresses: Addresses): Promise<void> {
  if (!(await which('firebase', { nothrow: true }))) {
    throw new UsageError(
      'The Firebase CLI is not on PATH: install it with "npm install --global firebase-tools@14".',
    );
  }
  // macOS has a `java` stub on PATH even when no runtime is installed.
  if ((await execa('java', ['-version'], { reject: false })).failed) {
    throw new UsageError('The Firestore emulator needs Java: install Java 17 or newer on PATH.');
  }
  await checkPortsAreFree(addresses);
}
