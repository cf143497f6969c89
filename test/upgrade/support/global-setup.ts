import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { ensureTlsFiles, type TlsFiles } from '../../../dev/tls-files';
import { buildServer } from '../../../scripts/release/build-release';

declare module 'vitest' {
  interface ProvidedContext {
    tls: TlsFiles;
  }
}

export default async function setup(project: TestProject) {
  const folder = await mkdtemp(join(tmpdir(), 'mendlane-upgrade-'));
  const tls = await ensureTlsFiles(folder);
  // The workers start after this, and so trust the mail server.
  process.env.NODE_EXTRA_CA_CERTS = tls.caFile;
  project.provide('tls', tls);
  await buildServer();
  return () => rm(folder, { recursive: true });
}
