import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runSql } from '../../../dev/sql';
import { inRoot } from '../../../scripts/paths';

const FOLDER = inRoot('test/upgrade/releases');

function readRelease(version: string) {
  const read = (name: string) => readFileSync(join(FOLDER, version, name), 'utf8');
  return {
    version,
    facts: JSON.parse(read('server.json')),
    answers: JSON.parse(read('answers.json')),
    phone: JSON.parse(read('phone.json')),
    openapi: JSON.parse(read('openapi.json')),
    // A dump empties the search path, and the embedded database has one session for everyone.
    restoreInto: (url: string) => runSql(url, `${read('database.sql')} reset all;`),
  };
}

export type Release = ReturnType<typeof readRelease>;

/** What each past release stored and answered. */
export const RELEASES = readdirSync(FOLDER, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => readRelease(name));
