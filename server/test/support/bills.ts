import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { Client } from './client';
import { move, openShop } from './repairs';
import type { TestServer } from './server';

export const SALES_TAX = { label: 'Sales tax', percent: 8.875, included: false };

/** 129.56 with the sales tax. */
export const WORK = {
  outcome: 'repaired',
  services: ['screen'],
  summary: 'Screen replaced.',
  lines: [
    { kind: 'part', description: 'Screen', amountMinor: 8900, origin: 'aftermarket' },
    { kind: 'labour', description: 'Fitting', amountMinor: 4000 },
  ],
  discountMinor: 1000,
};

export const aPayment = (amountMinor: number, rest: object = {}) => ({
  id: randomUUID(),
  amountMinor,
  method: 'card',
  ...rest,
});

export const pay = (who: Client, { id }: { id: string }, payment: object) =>
  who.post(`/repairs/${id}/payments`, payment);

export async function openTaxedShop(server: TestServer, details: object = {}) {
  const shop = await openShop(server, { tax: SALES_TAX, taxNumber: '12-3456789', ...details });
  async function billed(work: object = WORK) {
    const { body } = await move(shop.staff, await shop.repairIn('diagnosing'), 'ready', work);
    expect(body).toMatchObject({ status: 'ready' });
    return body;
  }
  return { ...shop, billed };
}
