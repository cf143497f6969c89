import { writeFile } from 'node:fs/promises';
import { packagedZoneRules } from './packaged-zone-rules';
import { inRoot } from './paths';

const rules = packagedZoneRules();
// A zone to a line, so that a diff shows which have changed.
const table = JSON.stringify(rules).replaceAll('{"names"', '\n$&');
await writeFile(
  inRoot('domain/src/time/shipped-rules.ts'),
  `// Written by \`npm run zones\` from the IANA time zone database, which is in the public domain.
export const SHIPPED_RULES = ${table};
`,
);
console.log(`Wrote the time zone rules of ${rules.version}.`);
