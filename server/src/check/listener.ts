import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { checkServerIdentity, connect, createServer, type ConnectionOptions } from 'node:tls';
import { urlToHttpOptions } from 'node:url';
import { hopFault } from '../hops/faults';
import { expiryWarning, readCertificate, type CertificateSettings } from '../http/certificate';
import { LISTENER_TLS, VERIFIED_TLS } from '../tls';
import { describeTls } from './describe-tls';

const LOOPBACK = '127.0.0.1';

/** Shakes hands on a spare loopback port, so that it can run beside a live server. */
export async function checkListener(settings: CertificateSettings): Promise<string> {
  const certificate = await readCertificate(settings);
  const { cert, key } = certificate;
  const publicHost = urlToHttpOptions(new URL(settings.PUBLIC_URL)).hostname ?? '';
  const asApp: ConnectionOptions = {
    checkServerIdentity: (_host, peer) => checkServerIdentity(publicHost, peer),
  };
  // Only the proxy knows which name and authority it expects of this certificate.
  const asProxy = { ca: cert, allowPartialTrustChain: true, checkServerIdentity: () => undefined };

  const listener = createServer({ ...LISTENER_TLS, cert, key }, (peer) => {
    peer.on('error', () => undefined).resume();
  });
  await once(listener.listen(0, LOOPBACK), 'listening');
  const { port } = listener.address() as AddressInfo;
  const trust = settings.TRUST_PROXY ? asProxy : asApp;
  const socket = connect({ host: LOOPBACK, port, ...trust, ...VERIFIED_TLS });
  try {
    await once(socket, 'secureConnect');
    const name = settings.TRUST_PROXY ? 'name and authority left to the proxy' : publicHost;
    const warning = expiryWarning(certificate);
    return `${name}, ${describeTls(socket)}${warning ? `. Renew it: ${warning}.` : ''}`;
  } catch (cause) {
    throw hopFault(`The listener for ${publicHost} (PUBLIC_URL, TLS_CERT_FILE)`, cause);
  } finally {
    socket.destroy();
    listener.close();
  }
}
