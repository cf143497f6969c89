import anyAscii from 'any-ascii';
import type { Profile } from '../accounts';
import { HOME_SHOP, UNAPPROVED_SHOP } from './shops';

export const TEST_LOGINS = {
  customer: 'customer@mendlane.test',
  owner: 'owner@mendlane.test',
  technician: 'tech@mendlane.test',
  invited: 'invited@mendlane.test',
  pending: 'pending@mendlane.test',
};

const emailFor = (name: string) =>
  `${anyAscii(name)
    .toLowerCase()
    .replace(/[^a-z]+/g, '.')}@mendlane.test`;

const customer = (name: string, phone?: string, email = emailFor(name)): Profile => ({
  role: 'customer',
  name,
  email,
  phone,
});

export const CUSTOMERS = {
  maya: customer('Maya Chen', '+1 917 555 0136', TEST_LOGINS.customer),
  andre: customer('André Baptiste', '+1 347 555 0172'),
  bea: customer('Bea Lindgren', '+1 646 555 0158'),
  carlos: customer('Carlos Mejía', '+1 917 555 0191'),
  fatima: customer('Fatima Siddiqui'),
  jonah: customer('Jonah Weiss', '+1 718 555 0147'),
  keisha: customer('Keisha Montgomery-Adams', '+1 347 555 0119'),
  tom: customer('Tom O’Rourke'),
};

const OWNER_LOGINS: Record<string, string> = {
  [HOME_SHOP]: TEST_LOGINS.owner,
  [UNAPPROVED_SHOP]: TEST_LOGINS.pending,
};

export const ownerProfile = (name: string, shop: string): Profile => ({
  role: 'staff',
  name,
  email: OWNER_LOGINS[shop] ?? emailFor(name),
});
