import type { AddressInfo } from 'node:net';
import { openServer, type OpenServer, type ServerOptions } from './open-server';
import type { Settings } from './settings';
import { refuseKeyLogging } from './tls';

/** Opens the server and its port. Until it is closed, SIGHUP reloads the certificate. */
export async function startServer(
  settings: Settings,
  options: ServerOptions,
): Promise<OpenServer & { port: number }> {
  refuseKeyLogging();
  const { HOST: host, PORT: port } = settings;
  let server: OpenServer | undefined;

  // Heard from the outset, because an unheard SIGHUP would end the process mid-migration.
  const onHangUp = () => void server?.reloadCertificate();
  process.on('SIGHUP', onHangUp);

  async function close() {
    await server?.close();
    process.off('SIGHUP', onHangUp);
  }

  try {
    server = await openServer(settings, options);
    await server.app.listen({ host, port }).catch((cause: unknown) => {
      throw new Error(`Port ${port} on ${host} could not be opened`, { cause });
    });
    return { ...server, close, port: (server.app.server.address() as AddressInfo).port };
  } catch (error) {
    await close();
    throw error;
  }
}
