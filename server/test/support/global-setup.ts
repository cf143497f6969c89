import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import {
  createAuthority,
  issueCertificate,
  LOOPBACK_HOSTS,
  type Credentials,
} from '../../../dev/certificates';
import { buildServer } from '../../../scripts/release/build-release';
import { createTemplate, writeFewPlaces, type Template } from './database';

declare module 'vitest' {
  interface ProvidedContext {
    template: Template;
    fewPlaces: string;
    authority: Credentials;
    credentials: Credentials;
    tlsFiles: { TLS_CERT_FILE: string; TLS_KEY_FILE: string };
  }
}

export default async function setup(project: TestProject) {
  const folder = await mkdtemp(join(tmpdir(), 'mendlane-api-'));
  const save = async (name: string, text: string) => {
    await writeFile(join(folder, name), text);
    return join(folder, name);
  };

  const authority = await createAuthority();
  const credentials = await issueCertificate(authority, {
    hosts: [...LOOPBACK_HOSTS, 'mendlane.example'],
  });
  // The workers start after this, and trust the authority as an operator's server would.
  process.env.NODE_EXTRA_CA_CERTS = await save('ca.pem', authority.cert);
  project.provide('authority', authority);
  project.provide('credentials', credentials);
  project.provide('tlsFiles', {
    TLS_CERT_FILE: await save('cert.pem', credentials.cert),
    TLS_KEY_FILE: await save('key.pem', credentials.key),
  });

  await buildServer();
  await writeFewPlaces(folder);
  project.provide('fewPlaces', folder);
  const { template, destroy } = await createTemplate();
  project.provide('template', template);

  return async () => {
    await destroy?.();
    await rm(folder, { recursive: true, force: true });
  };
}
