import { once } from 'node:events';
import { createServer, type RequestListener, type ServerOptions } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface Listener {
  url: string;
  close(): Promise<void>;
}

const GRACE_MS = 10_000;
const IDLE_CHECK_MS = 50;
// Longer than the minute between a phone's pulls, and than common proxies keep an idle connection.
const KEEP_ALIVE_MS = 125_000;

export async function listen(
  app: RequestListener,
  port: number,
  host: string,
  options: ServerOptions = {},
): Promise<Listener> {
  const server = createServer({ ...options, keepAliveTimeout: KEEP_ALIVE_MS }, app).listen(port, host);
  await once(server, 'listening');
  const bound = server.address() as AddressInfo;
  return {
    url: `http://${bound.family === 'IPv6' ? `[${bound.address}]` : bound.address}:${bound.port}`,
    async close() {
      // A kept-alive connection stays open after its last answer unless it is closed.
      const closeIdle = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
      const giveUp = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await once(server.close(), 'close');
      clearInterval(closeIdle);
      clearTimeout(giveUp);
    },
  };
}
