import { readFile } from 'node:fs/promises';
import { createSecureContext } from 'node:tls';
import type { Settings } from '../settings';

export interface Certificate {
  cert: Buffer;
  key: Buffer;
}

export async function readCertificate(settings: Settings): Promise<Certificate> {
  try {
    const cert = await readFile(settings.TLS_CERT_FILE);
    const key = await readFile(settings.TLS_KEY_FILE);
    createSecureContext({ cert, key });
    return { cert, key };
  } catch (cause) {
    throw new Error('TLS_CERT_FILE and TLS_KEY_FILE must be a certificate and its key', { cause });
  }
}
