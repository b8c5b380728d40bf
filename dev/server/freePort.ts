import { once } from 'node:events';
import { createServer } from 'node:net';

/** The usual port, or the first free one after it. */
export async function freePortFrom(port: number, host: string): Promise<number> {
  const probe = createServer().listen(port, host);
  try {
    await once(probe, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return freePortFrom(port + 1, host);
    throw error;
  }
  await once(probe.close(), 'close');
  return port;
}
