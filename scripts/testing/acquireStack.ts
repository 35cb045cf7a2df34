import { rm } from 'node:fs/promises';
import { getAddresses, type Addresses } from '@waystamp/dev/addresses';
import { getStackDirectory } from '../paths';
import { addCleanup } from '../processes/runScript';
import { findFreePortOffset, isStackRunning, readPortOffset } from '../stack/ports';
import { printEmulatorOutput } from '../stack/printEmulatorOutput';
import { startStack } from '../stack/startStack';

/** Returns the stack that is running at WAYSTAMP_PORT_OFFSET, or starts one for this script. */
export async function acquireStack(): Promise<Addresses> {
  const addresses = getAddresses(readPortOffset() ?? (await findFreePortOffset()));
  if (await isStackRunning(addresses)) return addresses;
  addCleanup(() => rm(getStackDirectory(addresses.portOffset), { recursive: true, force: true }));
  await startStack(addresses, { onEmulatorOutput: printEmulatorOutput });
  return addresses;
}
