// `npm run stack`: keeps an empty backend running for repeated test runs.
import { getAddresses } from '@waystamp/dev/addresses';
import { runScript, waitForSignal } from './processes/runScript';
import { findFreePortOffset, readPortOffset } from './stack/ports';
import { printEmulatorOutput } from './stack/printEmulatorOutput';
import { startStack } from './stack/startStack';

runScript(async () => {
  const addresses = getAddresses(readPortOffset() ?? (await findFreePortOffset()));
  await startStack(addresses, { watch: true, onEmulatorOutput: printEmulatorOutput });
  console.log(`Stack ready. Mailbox: ${addresses.mailboxUrl}`);
  console.log(`Use it with: WAYSTAMP_PORT_OFFSET=${addresses.portOffset} npm test -- <suite>`);
  return waitForSignal();
});
