import { createTransport } from 'nodemailer';
import { afterAll, expect, test } from 'vitest';
import { createAuthority, issueCertificate } from '../certificates';
import { startMailCatcher } from '../mail-catcher';

const authority = await createAuthority();
const catcher = await startMailCatcher({ credentials: await issueCertificate(authority) });
afterAll(catcher.stop);

const send = (to: string, subject: string, options = {}) =>
  createTransport({
    host: '127.0.0.1',
    port: catcher.port,
    tls: { ca: authority.cert },
    ...options,
  }).sendMail({ from: 'hello@mendlane.test', to, subject, text: 'Hello' });

test('each address gets its own codes, once each and in order', async () => {
  const awaited = catcher.nextCode('ada@mendlane.test');
  await send('bob@mendlane.test', '111111 is your code');
  await send('ada@mendlane.test', 'Ready for pickup: Acme 123456 Pro');
  await send('ada@mendlane.test', '022222 is your code');
  await send('ada@mendlane.test', '333333 is your code');

  expect(await awaited).toBe('022222');
  expect(await catcher.nextCode('ada@mendlane.test')).toBe('333333');
});

test('mail in the clear is refused', async () => {
  await expect(send('ada@mendlane.test', 'Hi', { ignoreTLS: true })).rejects.toThrow('STARTTLS');
});
