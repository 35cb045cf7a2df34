// `npm run dev:reset`: deletes the data of `npm run dev`.
import { rm } from 'node:fs/promises';
import { getAddresses } from '@waystamp/dev/addresses';
import { getDevDataDirectory } from './paths';
import { runScript, UsageError } from './processes/runScript';
import { isStackRunning, readPortOffset } from './stack/ports';

runScript(async () => {
  const addresses = getAddresses(readPortOffset() ?? 0);
  if (await isStackRunning(addresses)) {
    throw new UsageError('The emulators are running: stop "npm run dev", then reset again.');
  }
  await rm(getDevDataDirectory(addresses.portOffset), { recursive: true, force: true });
  console.log(
    'Development data deleted. The next "npm run dev" seeds it again, with new user ids.',
  );
  return 0;
});
