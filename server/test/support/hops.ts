import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import { subDays } from 'date-fns/subDays';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { inject, onTestFinished } from 'vitest';
import { createAuthority, issueCertificate } from '../../../dev/certificates';

const authority = inject('authority');

/** Each is wrong for 127.0.0.1 in one way, which the refusal must name. */
export const BAD_CERTIFICATES = [
  {
    fault: 'an expired certificate',
    credentials: await issueCertificate(authority, { notAfter: subDays(new Date(), 1) }),
  },
  {
    fault: 'a certificate for another host',
    // The name that Node falls back on when a driver passes it none.
    credentials: await issueCertificate(authority, { hosts: ['localhost'] }),
  },
  {
    fault: 'an untrusted certificate',
    credentials: await issueCertificate(await createAuthority('Another CA')),
  },
];

export async function listenOnLoopback(listener: Server) {
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void listener.close());
  return `127.0.0.1:${(listener.address() as AddressInfo).port}`;
}

/** It would take a login and mail in the clear, and notes each that it is told. */
export async function startMailServer(options: SMTPServerOptions = {}) {
  const heard: string[] = [];
  const note = ({ address }: { address: string }, _session: unknown, done: () => void) => {
    heard.push(address);
    done();
  };
  const smtp = new SMTPServer({
    ...inject('credentials'),
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth({ username, password }, _session, done) {
      heard.push(`${username} ${password}`);
      if (password === 'hunter/2') done(null, { user: username });
      else done(new Error(`${password} is wrong`));
    },
    onMailFrom: note,
    onRcptTo: note,
    ...options,
  });
  smtp.on('error', () => undefined);
  const address = await listenOnLoopback(smtp.server);
  return {
    heard,
    url: `${options.secure ? 'smtps' : 'smtp'}://mail%40mendlane:hunter%2F2@${address}`,
  };
}
