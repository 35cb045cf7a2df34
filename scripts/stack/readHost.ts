import { networkInterfaces } from 'node:os';
import { LOOPBACK_HOST } from '@waystamp/dev/addresses';
import { UsageError } from '../processes/runScript';

/** Returns the address to listen on: loopback, unless WAYSTAMP_HOST opts in to a network. */
export function readHost(): string {
  const host = process.env.WAYSTAMP_HOST?.trim().toLowerCase();
  if (!host || host === 'localhost') return LOOPBACK_HOST;
  const localAddresses = Object.values(networkInterfaces())
    .flatMap((entries = []) => entries.filter(({ family }) => family === 'IPv4'))
    .map(({ address }) => address);
  if (!localAddresses.includes(host)) {
    throw new UsageError(
      `WAYSTAMP_HOST is "${host}": set it to an IPv4 address of this computer (${localAddresses.join(', ')}).`,
    );
  }
  return host;
}
