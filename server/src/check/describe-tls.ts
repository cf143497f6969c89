import type { TLSSocket } from 'node:tls';

export function describeTls(socket: TLSSocket): string {
  const certificate = socket.getPeerX509Certificate();
  if (!certificate) throw new Error('It showed no certificate.');
  const { subject, subjectAltName, validTo } = certificate;
  const expiry = new Date(validTo).toISOString().slice(0, 10);
  // A certificate may leave its subject empty and give alternative names alone.
  const holder = subject || subjectAltName;
  return [socket.getProtocol(), socket.getCipher().name, holder, `expires ${expiry}`].join(', ');
}
