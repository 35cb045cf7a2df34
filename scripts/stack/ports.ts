import { randomInt } from 'node:crypto';
import { getAddresses, LOOPBACK_HOST, type Addresses, type Ports } from '@waystamp/dev/addresses';
import getPort, { clearLockedPorts } from 'get-port';
import { UsageError } from '../processes/runScript';

const MAX_PORT_OFFSET = 50_000;

/** Returns WAYSTAMP_PORT_OFFSET, or undefined if it is not set. */
export function readPortOffset(): number | undefined {
  const text = process.env.WAYSTAMP_PORT_OFFSET?.trim();
  if (!text) return undefined;
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT_OFFSET) {
    throw new UsageError(
      `WAYSTAMP_PORT_OFFSET is "${text}": set it to an integer from 0 to ${MAX_PORT_OFFSET}.`,
    );
  }
  return Number(text);
}

export async function isPortBusy(port: number, host: string): Promise<boolean> {
  clearLockedPorts();
  return (await getPort({ port, host })) !== port;
}

export function isStackRunning({ ports }: Addresses): Promise<boolean> {
  return isPortBusy(ports.hub, LOOPBACK_HOST);
}

async function findBusyPortName({ ports, host }: Addresses): Promise<keyof Ports | undefined> {
  for (const name of Object.keys(ports) as (keyof Ports)[]) {
    // Some ports stay on loopback whatever `host` is.
    for (const listenHost of new Set([host, LOOPBACK_HOST])) {
      if (await isPortBusy(ports[name], listenHost)) return name;
    }
  }
  return undefined;
}

export async function checkPortsAreFree(addresses: Addresses): Promise<void> {
  const name = await findBusyPortName(addresses);
  if (name) {
    throw new UsageError(
      `Port ${addresses.ports[name]} (${name}) is in use: stop the program that listens on it, ` +
        `or move all ports with WAYSTAMP_PORT_OFFSET=${addresses.portOffset + 100}.`,
    );
  }
}

/** Returns an offset whose ports are all free and below the ephemeral port range. */
export async function findFreePortOffset(): Promise<number> {
  for (;;) {
    const portOffset = randomInt(170, 230) * 100;
    if (!(await findBusyPortName(getAddresses(portOffset)))) return portOffset;
  }
}
