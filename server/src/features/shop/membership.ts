import { Refusal } from '../../http/refusal';
import type { Caller } from '../../http/session';

type Membership = Pick<Caller, 'shopId' | 'shopRole'>;

export function requireMember(person: Membership, shopId: string): void {
  if (person.shopId !== shopId) throw new Refusal('not_found');
}

export function requireOwner(person: Membership, shopId: string): void {
  requireMember(person, shopId);
  if (person.shopRole !== 'owner') {
    throw new Refusal('not_allowed', { problem: 'only_owner_changes' });
  }
}
