import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

/** Serves `listener` in this process until it exits. */
export async function startHttpServer(
  listener: RequestListener,
  port: number,
  host: string,
): Promise<void> {
  await once(createServer(listener).listen(port, host), 'listening');
}
