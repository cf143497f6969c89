import { styleText } from 'node:util';
import { renderUnicodeCompact } from 'uqr';
import type { CaughtMail } from './mail-catcher';
import { TEST_LOGINS } from './sample/people';

const bold = (text: string) => styleText('bold', text);

// The colours are fixed, because a light terminal would show the code as a negative.
const qrCode = (url: string) =>
  renderUnicodeCompact(url).replace(/.+/g, (row) => styleText(['whiteBright', 'bgBlack'], row));

interface Welcome {
  appUrl: string;
  caFile: string;
  lan: boolean;
}

export function printWelcome({ appUrl, caFile, lan }: Welcome): void {
  const phone = lan ? `Scan this on the same network:\n\n${qrCode(appUrl)}` : 'npm start -- --lan';
  console.log(`
Mendlane is running at ${bold(appUrl)}

  Certificate  Your browser will warn that it does not know the issuer. Choose Advanced and
               go on, or trust ${caFile} (docs/development.md says how).

  Sign in      ${bold(TEST_LOGINS.customer)}  a customer, with repairs and a year of history
               ${bold(TEST_LOGINS.owner)}     the owner of Copper Trace Repair, New York
               ${bold(TEST_LOGINS.technician)}      a technician there
               Any other address makes a new account. No mail leaves this computer:
               each sign-in code appears below.

  Both roles   Sign in as one in a normal window, and as the other in a private window.
  A new shop   npm run approve, in another terminal, lets customers see it.
  On a phone   ${phone}

Press Ctrl+C to stop. Your data is kept.
`);
}

export function printReplacedAuthority(): void {
  console.log(`
${bold('The local certificate authority is being replaced')}, because the old one could vouch for any site.
Wherever you trusted “Mendlane local CA”, remove it:

  macOS          security delete-certificate -t -c "Mendlane local CA"
  Chrome         chrome://certificate-manager
  Firefox        Settings, Privacy & Security, View Certificates, Authorities
  iPhone         Settings, General, VPN & Device Management, then remove its profile
  iOS simulator  xcrun simctl keychain booted reset
  Android        Search Settings for “Trusted credentials”, then User
`);
}

export function printMail({ to, subject, code }: CaughtMail): void {
  console.log(code ? `Sign-in code for ${to}: ${bold(code)}` : `Mail for ${to}: ${subject}`);
}

const ROUTINE_LOG_LINE = /^\{"level":([123]0|"(trace|debug|info)")/;

export function printServerTrouble(logLine: string): void {
  if (!ROUTINE_LOG_LINE.test(logLine)) console.error(logLine);
}
