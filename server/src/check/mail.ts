import { TLSSocket } from 'node:tls';
import { promisify } from 'node:util';
import SMTPConnection from 'nodemailer/lib/smtp-connection';
import { smtpFault, smtpOptions } from '../mail/smtp-hop';
import type { Settings } from '../settings';
import { describeTls } from './describe-tls';

async function greet(connection: SMTPConnection, auth?: SMTPConnection.AuthenticationType) {
  await promisify(connection.connect.bind(connection))();
  // Public in nodemailer's types, despite its name.
  const socket = connection._socket;
  if (!(socket instanceof TLSSocket)) throw new Error('The connection is not encrypted.');
  const tls = describeTls(socket);
  if (!auth) return `${tls}, no login given`;
  if (!connection.allowsAuth) return `${tls}, no login asked for`;
  await promisify(connection.login.bind(connection))(auth);
  return `${tls}, login accepted`;
}

/** Goes as far as the login, and names no sender or recipient. */
export async function checkMail({ SMTP_URL }: Pick<Settings, 'SMTP_URL'>): Promise<string> {
  const { auth, ...options } = smtpOptions(SMTP_URL);
  const connection = new SMTPConnection(options);
  const failure = new Promise<never>((_resolve, reject) => connection.on('error', reject));
  try {
    const found = await Promise.race([greet(connection, auth), failure]);
    connection.quit();
    return `${options.host}:${options.port}, ${found}`;
  } catch (cause) {
    throw smtpFault(options, cause);
  } finally {
    connection.close();
  }
}
