import type { TLSSocket } from 'node:tls';
import { HAS_POST_QUANTUM, POST_QUANTUM_GROUP } from '../tls';

function describeKeyExchange(socket: TLSSocket): string {
  // Node names every group that we offer but the post-quantum one.
  const { name = POST_QUANTUM_GROUP }: { name?: string } = socket.getEphemeralKeyInfo() ?? {};
  if (name === POST_QUANTUM_GROUP) return `post-quantum on (${name})`;
  return `post-quantum off (${HAS_POST_QUANTUM ? `that server chose ${name}` : 'it needs Node 24'})`;
}

export function describeTls(socket: TLSSocket): string {
  const certificate = socket.getPeerX509Certificate();
  if (!certificate) throw new Error('It showed no certificate.');
  const { subject, subjectAltName, validTo } = certificate;
  const expiry = new Date(validTo).toISOString().slice(0, 10);
  // A certificate may leave its subject empty and give alternative names alone.
  const holder = subject || subjectAltName;
  return [
    socket.getProtocol(),
    socket.getCipher().name,
    describeKeyExchange(socket),
    holder,
    `expires ${expiry}`,
  ].join(', ');
}
