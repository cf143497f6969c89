import { randomUUID } from 'node:crypto';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import type { CaughtMail } from '../../../dev/mail-catcher';
import { useUpdateMail } from '../support/update-mail';
import { collectedRepair } from '../support/pdf';
import { move, newDevice, openShop, reread, SLOT } from '../support/repairs';

const { server, mailTo, mailsTo, headingsTo } = useUpdateMail({ mailThread: true });

function calendarEntry({ to, parsed }: CaughtMail) {
  const [part, file] = parsed.attachments;
  const calendar = ICAL.Component.fromString(String(part.content));
  const method = calendar.getFirstPropertyValue('method');
  expect(part.headers.get('content-type')).toMatchObject({
    value: 'text/calendar',
    params: { method },
  });
  expect(file.filename).toBe('drop-off.ics');
  expect(ICAL.parse(String(file.content))).toEqual(calendar.toJSON());
  const events = calendar.getAllSubcomponents();
  expect(events).toHaveLength(1);
  const { uid, sequence, summary, startDate, component } = new ICAL.Event(events[0]);
  const status = component.getFirstPropertyValue('status');
  expect(component.getFirstPropertyValue('organizer')).toMatch(/^mailto:hello@mendlane.example$/i);
  expect(String(component.getFirstPropertyValue('attendee')).toLowerCase()).toBe(`mailto:${to}`);
  return { method, uid, sequence, summary, status, start: startDate.toJSDate().toISOString() };
}

test('each step is mailed once, to the other side, with a link to the repair', async () => {
  const shop = await openShop(server);
  const tech = await shop.hire('Tess Ito');
  const repair = await collectedRepair(shop);
  await shop.customer.post(`/repairs/${repair.id}/addenda`, {
    id: randomUUID(),
    body: 'Fine now.',
  });

  expect(await headingsTo(shop.customer)).toEqual([
    'Booking accepted',
    'Checked in',
    'Collected',
    'Diagnosis under way',
    'Ready for pickup',
    'Repair under way',
    'Your answer is needed',
  ]);
  for (const person of [shop.staff, tech]) {
    expect(await headingsTo(person)).toEqual([
      'A note was added',
      'Estimate approved',
      'New request',
    ]);
  }
  const link = `https://mendlane.example/app/repairs/${repair.id}`;
  for (const { subject, text, parsed } of [
    ...(await mailsTo(shop.customer)),
    ...(await mailsTo(tech)),
  ]) {
    expect(subject).toContain(`Lenovo ThinkPad X1 · ${repair.reference}`);
    expect(text).toContain(link);
    expect(parsed.html).toContain(`href="${link}"`);
  }
  const question = await mailTo(shop.customer, 'Your answer');
  expect(question.text).toMatch(/Shall we go ahead\?\s+Estimate: \$200\.00/);
});

test('the pickup code goes to the customer alone', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const repair = await repairIn('repairing');
  // Digits could turn up in a date or a colour by chance.
  await server.db
    .updateTable('repairs')
    .set({ pickupCode: 'OAEI' })
    .where('id', '=', repair.id)
    .execute();
  await move(staff, repair, 'ready');
  expect((await mailTo(customer, 'Ready for pickup')).text).toContain(
    (await reread(customer, repair)).pickupCode,
  );

  await move(staff, repair, 'collected');
  await customer.post(`/repairs/${repair.id}/addenda`, { id: randomUUID(), body: 'Thanks.' });
  const toStaff = await mailsTo(staff);
  expect(toStaff).toHaveLength(2);
  expect(toStaff.flatMap(({ text, parsed }) => [text, parsed.html]).join()).not.toContain('OAEI');
});

test('one calendar entry follows the drop-off as it is set, moved and cancelled', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const repair = await repairIn('accepted');
  const accepted = await mailTo(customer, 'Booking accepted');
  const entry = { method: 'REQUEST', uid: repair.id, status: 'CONFIRMED' };
  expect(accepted.text).toContain('Tue, Mar 2, 2027, 10:00 AM shop time');
  expect(calendarEntry(accepted)).toMatchObject({ ...entry, sequence: 2, start: SLOT });

  for (const [who, start, sequence, shown] of [
    [staff, '2027-03-04T16:30:00.000Z', 3, 'Thu, Mar 4, 2027, 11:30 AM'],
    [customer, '2027-03-14T14:00:00.000Z', 4, 'Sun, Mar 14, 2027, 10:00 AM'],
  ] as const) {
    expect(
      (await who.post(`/repairs/${repair.id}/reschedule`, { confirmedSlot: start })).status,
    ).toBe(200);
    const mail = await mailTo(customer, 'Drop-off rescheduled');
    expect(mail.text).toContain(shown);
    expect(calendarEntry(mail)).toMatchObject({ ...entry, sequence, start });
  }

  await move(customer, repair, 'cancelled');
  expect(calendarEntry(await mailTo(customer, 'Repair cancelled'))).toMatchObject({
    uid: repair.id,
    method: 'CANCEL',
    sequence: 5,
    status: 'CANCELLED',
  });
  expect(await headingsTo(staff)).toEqual([
    'Drop-off rescheduled',
    'New request',
    'Repair cancelled',
  ]);
});

test('estimates, their answers and ready-by dates are mailed', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const path = `/repairs/${(await repairIn('diagnosing')).id}`;
  await staff.post(`${path}/estimate`, { estimateMinor: 12_950 });
  await customer.post(`${path}/estimate/answer`, { decision: 'declined', amountMinor: 12_950 });
  await staff.post(`${path}/estimate/answer`, { decision: 'approved', amountMinor: 12_950 });
  await staff.post(`${path}/estimate/answer/withdraw`, {
    decision: 'approved',
    amountMinor: 12_950,
  });
  await staff.post(`${path}/ready-by`, { readyBy: '2027-03-05' });
  await staff.post(`${path}/ready-by`, { readyBy: null, note: 'The part is late.' });

  expect((await mailTo(customer, 'New estimate')).text).toMatch(/\$129\.50/);
  expect((await mailTo(staff, 'Estimate declined')).text).toContain('Ada Byron has declined');
  expect((await mailTo(customer, 'Estimate approved')).text).toContain('has recorded that you');
  expect((await mailTo(customer, 'Decision taken back')).text).toContain('by mistake');
  expect((await mailTo(customer, 'New ready-by date')).text).toContain('Fri, Mar 5, 2027');
  expect((await mailTo(customer, 'Ready-by date withdrawn')).text).toContain('The part is late.');
});

test('a declined request gives its reason and offers another shop', async () => {
  const { customer, repairIn } = await openShop(server);
  await repairIn('declined');
  expect((await mailTo(customer, 'Request declined')).text).toMatch(
    /No parts for this model.*Try another shop: https/s,
  );
});

test('a repeated or refused write mails nobody', async () => {
  const { staff, customer, booking } = await openShop(server);
  const request = booking();
  await customer.post('/repairs', request);
  await customer.post('/repairs', request);
  expect((await move(staff, request, 'ready')).status).toBe(409);

  expect(await headingsTo(staff)).toEqual(['New request']);
  expect(await headingsTo(customer)).toEqual([]);
});

test('what people type stays text', async () => {
  const { staff, customer, book } = await openShop(server, { name: '<b>Fix</b>; "Co", \\n' });
  const model = '=?utf-8?Q?=0D=0ABcc:_x?= <img src=x> 123456';
  const issue = '<script>alert(1)</script>\n.\nBcc: eve@example.com';
  const { body: repair } = await book({ issue, device: newDevice({ model }) });
  await move(staff, repair, 'accepted');

  const [request, accepted] = [await mailTo(staff, 'New'), await mailTo(customer, 'Booking')];
  for (const { subject, code, parsed } of [request, accepted]) {
    expect(subject).toContain(model);
    expect(code).toBeNull();
    expect(parsed.bcc).toBeUndefined();
    expect(parsed.html).not.toMatch(/<(script|img|b>)/);
  }
  expect(request.parsed.html).toContain('&lt;/script&gt;<br>.<br>Bcc: eve@example.com');
  expect(calendarEntry(accepted).summary).toBe(`Drop off Lenovo ${model} at <b>Fix</b>; "Co", \\n`);
});
