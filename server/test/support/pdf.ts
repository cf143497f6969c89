import { extractText, getDocumentProxy } from 'unpdf';
import { expect } from 'vitest';
import type { Repair } from '@mendlane/domain';
import { move, reread, type openShop } from './repairs';
import type { Person, TestServer } from './server';

export async function readPdf(bytes: Buffer) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = (await extractText(pdf)).text.map((page) => page.replace(/\s+/g, ' '));
  const [, , width, height] = (await pdf.getPage(1)).view;
  return { pdf, pages, text: pages.join(' '), width, height };
}

export async function fetchPdf(server: TestServer, { token }: Person, url: string) {
  const response = await server.app.inject({ url, headers: { authorization: `Bearer ${token}` } });
  expect(response.statusCode).toBe(200);
  expect(response.headers).toMatchObject({
    'content-type': 'application/pdf',
    'cache-control': 'no-store',
  });
  return readPdf(response.rawPayload);
}

/** A repair taken all the way, with an approved estimate of 200.00 and a bill of 189.50. */
export async function collectedRepair(
  { staff, customer, book }: Awaited<ReturnType<typeof openShop>>,
  { booking = {}, work = {} } = {},
): Promise<Repair> {
  const { body: repair } = await book(booking);
  await move(staff, repair, 'accepted');
  await move(staff, repair, 'checked_in', {
    intake: { serial: 'PF3K9XQ7', condition: 'Scuffed lid', accessories: 'Sleeve' },
  });
  await move(staff, repair, 'diagnosing');
  await move(staff, repair, 'info_needed', { note: 'Shall we go ahead?', estimateMinor: 20_000 });
  await customer.post(`/repairs/${repair.id}/estimate/answer`, {
    decision: 'approved',
    amountMinor: 20_000,
  });
  await move(staff, repair, 'repairing');
  await move(staff, repair, 'ready', {
    outcome: 'repaired',
    workDone: 'Replaced the display cable.',
    lines: [
      { kind: 'part', description: 'Display cable', amountMinor: 12_950 },
      { kind: 'labour', description: 'Fitting', amountMinor: 6000 },
    ],
    warrantyDays: 90,
    ...work,
  });
  const { pickupCode } = await reread(customer, repair);
  const { body } = await move(staff, repair, 'collected', { pickupCode });
  expect(body).toMatchObject({ status: 'collected' });
  return body;
}
