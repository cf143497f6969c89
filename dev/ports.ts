import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Listens for a moment, which fails if the port is taken. Port 0 finds a free one. */
export async function probePort(port: number, host = '127.0.0.1'): Promise<number> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening');
  const address = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return address.port;
}
