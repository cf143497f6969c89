import { setTimeout } from 'node:timers/promises';
import { zoneRules } from '@mendlane/domain';
import { explain } from '../hops/faults';
import {
  readDatabaseSettings,
  readListenerSettings,
  readMailSettings,
  readSettings,
  SettingsError,
  type Environment,
} from '../settings';
import { checkDatabase } from './database';
import { checkListener } from './listener';
import { checkMail } from './mail';

// Longer than the drivers wait, since their errors say more. It catches a server that trickles.
const PATIENCE_MS = 20_000;

export interface Finding {
  name: string;
  ok: boolean;
  detail: string;
}

/** Each says what it found, or throws what is wrong. */
type Checks = Record<string, (environment: Environment) => string | Promise<string>>;

const CHECKS: Checks = {
  Settings: (environment) =>
    `complete, for ${new URL(readSettings(environment).PUBLIC_URL).origin}`,
  Listener: (environment) => checkListener(readListenerSettings(environment)),
  Postgres: (environment) => checkDatabase(readDatabaseSettings(environment)),
  SMTP: (environment) => checkMail(readMailSettings(environment)),
  Zones: () => `time zone rules of tzdata ${zoneRules().version}`,
};

function describeFault(name: string, error: unknown): string {
  if (!(error instanceof SettingsError)) return explain(error);
  return name === 'Settings' ? error.faults.join(' ') : 'Not tried until its settings are right.';
}

/** Tries every hop whose own settings can be read, all at once. It changes nothing. */
export const runChecks = (environment: Environment, patienceMs?: number): Promise<Finding[]> =>
  runAll(CHECKS, environment, patienceMs);

export function runAll(
  checks: Checks,
  environment: Environment,
  patienceMs = PATIENCE_MS,
): Promise<Finding[]> {
  const deadline = setTimeout(patienceMs, undefined, { ref: false }).then(() => {
    throw new Error('It did not answer in time. Check the host, the port and any firewall.');
  });
  return Promise.all(
    Object.entries(checks).map(async ([name, check]) => {
      const found = Promise.resolve(environment).then(check);
      try {
        return { name, ok: true, detail: await Promise.race([found, deadline]) };
      } catch (error) {
        return { name, ok: false, detail: describeFault(name, error) };
      }
    }),
  );
}

/** One line, whatever control characters a peer put in its certificate or its answer. */
export const formatFinding = ({ name, ok, detail }: Finding): string =>
  `${ok ? 'ok  ' : 'FAIL'}  ${name.padEnd(8)}  ${detail.replace(/\p{Cc}+/gu, ' ')}\n`;
