import type { AddressInfo } from 'node:net';
import { openServer, type OpenServer, type ServerOptions } from './open-server';
import type { Settings } from './settings';

export async function startServer(
  settings: Settings,
  options: ServerOptions,
): Promise<OpenServer & { port: number }> {
  const { HOST: host, PORT: port } = settings;
  const server = await openServer(settings, options);
  try {
    await server.app.listen({ host, port });
  } catch (cause) {
    await server.close();
    throw new Error(`Port ${port} on ${host} could not be opened`, { cause });
  }
  return { ...server, port: (server.app.server.address() as AddressInfo).port };
}
