import { expect, test } from 'vitest';
import { html } from '../../src/pages/html';
import { move, openShop } from '../support/repairs';
import type { Person } from '../support/server';
import { useUpdateMail } from '../support/update-mail';

const { server, mailTo, headingsTo } = useUpdateMail();

const wantsMail = async (person: Person) => (await person.get('/me')).body.notifyEnabled;

async function mailedCustomer() {
  const shop = await openShop(server);
  const repair = await shop.repairIn('accepted');
  const mail = await mailTo(shop.customer, 'Booking accepted');
  const headers = mail.parsed.headerLines.map(({ line }) => line);
  const link = String(/(?<=^List-Unsubscribe: <).*(?=>$)/m.exec(headers.join('\n')));
  return { ...shop, repair, mail, headers, link, url: new URL(link).pathname };
}

test('an update has the headers for one click, and the same link in its text', async () => {
  const { customer, mail, headers, link } = await mailedCustomer();
  expect(link).toMatch(/^https:\/\/mendlane\.example\/unsubscribe\//);
  expect(headers).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
  expect(mail.text).toContain(link);
  expect(mail.parsed.html).toContain(`href="${link}"`);

  const code = server.mail.mails.find(({ to }) => to === customer.user.email);
  expect(code?.parsed.headers.has('list')).toBe(false);
});

test('opening the link changes nothing, and tells nobody of it', async () => {
  const { customer, url } = await mailedCustomer();
  const { statusCode, headers, body } = await server.app.inject(url);
  expect(statusCode).toBe(200);
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex',
  });
  expect(body).toContain('<form method="post">');
  expect(body).not.toMatch(/<script|@example\.com/);
  expect(await wantsMail(customer)).toBe(true);
  expect(server.logs.join()).not.toContain(url.slice(-43));
});

test.each([
  ['application/x-www-form-urlencoded', 'List-Unsubscribe=One-Click'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="List-Unsubscribe"\r\n\r\nOne-Click\r\n--b--',
  ],
])('a POST of %s stops that person’s updates, and can be repeated', async (type, body) => {
  const { staff, customer, repair, url } = await mailedCustomer();
  const post = () =>
    server.app.inject({ method: 'POST', url, body, headers: { 'content-type': type } });
  for (const answer of [await post(), await post(), await server.app.inject(url)]) {
    expect(answer.statusCode).toBe(200);
    expect(answer.body).toContain('E-mail updates are off');
  }
  await move(staff, repair, 'checked_in');
  expect(await headingsTo(customer)).toEqual(['Booking accepted']);
  expect([await wantsMail(customer), await wantsMail(staff)]).toEqual([false, true]);
});

test('a link that is cut short or names someone else does nothing', async () => {
  const { staff, customer, url } = await mailedCustomer();
  const wrong = [url.slice(0, -1), url.replace(customer.user.id, staff.user.id), '/unsubscribe/é'];
  for (const each of wrong) {
    const answer = await server.app.inject({ method: 'POST', url: each });
    expect(answer.statusCode).toBe(404);
    expect(answer.body).toContain('This link doesn’t work');
  }
  expect([await wantsMail(customer), await wantsMail(staff)]).toEqual([true, true]);
  expect((await server.withToken(url.split('/').at(-1)).get('/me')).status).toBe(401);
});

test('a failure is a page too', async () => {
  const { url } = await mailedCustomer();
  const answer = await server.app.inject({
    method: 'POST',
    url,
    body: 'x'.repeat(1_000_000),
    headers: { 'content-type': 'text/plain' },
  });
  expect(answer.statusCode).toBe(413);
  expect(answer.body).toContain('>That didn’t work</h1>');
});

test('text in a page stays text', () => {
  const items = ['<b>', '"&'].map((text) => html`<i>${text}</i>`);
  expect(html`${items}${false}${0}`.markup).toBe('<i>&lt;b&gt;</i><i>&quot;&amp;</i>0');
});
