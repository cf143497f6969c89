import {
  claimOfferSchema,
  contactSchema,
  enteredRepairSchema,
  pageOf,
  pastCustomerSchema,
  repairSchema,
  type ContactChange,
  type EntryChange,
  type Repair,
  type WalkIn,
} from '@mendlane/domain';
import * as z from 'zod';
import { request } from './client';
import { repairUrl } from './repairs';

const post = (url: string, data?: object) =>
  ({ method: 'POST', url, data, repeatable: true }) as const;
const contactUrl = (repairId: string) => `${repairUrl(repairId)}/contact`;

export async function fetchPastCustomers(shopId: string, q: string, signal: AbortSignal) {
  const url = `/shops/${shopId}/customers`;
  return (await request(pageOf(pastCustomerSchema), { url, params: { q }, signal })).items;
}

/** Without its link, which can be replaced and so is never saved on the device. */
export async function enterWalkIn(shopId: string, data: WalkIn): Promise<Repair> {
  const entered = await request(enteredRepairSchema, post(`/shops/${shopId}/repairs`, data));
  const { trackingUrl, ...repair } = entered;
  return repair;
}

export const fetchContact = (id: string) => request(contactSchema, { url: contactUrl(id) });

export const changeContact = (id: string, data: ContactChange) =>
  request(contactSchema, { method: 'PATCH', url: contactUrl(id), data, repeatable: true });

export const replaceLink = (id: string, replaces: string) =>
  request(contactSchema, post(`${contactUrl(id)}/link`, { replaces }));

export const eraseContact = (id: string) =>
  request(repairSchema, post(`${contactUrl(id)}/deletion`));

export const changeEntry = (id: string, data: EntryChange) =>
  request(repairSchema, { method: 'PATCH', url: `${repairUrl(id)}/entry`, data, repeatable: true });

export const voidEntry = (id: string) => request(repairSchema, post(`${repairUrl(id)}/void`));

export const fetchClaimOffers = async () =>
  (await request(pageOf(claimOfferSchema), { url: '/me/claim-offers' })).items;

export const previewClaim = (token: string) =>
  request(claimOfferSchema, post('/repairs/claim/preview', { token }));

export const claimRepair = (token: string) =>
  request(repairSchema, post('/repairs/claim', { token }));

export const declineClaim = (token: string) =>
  request(z.unknown(), post('/repairs/claim/decline', { token }));
