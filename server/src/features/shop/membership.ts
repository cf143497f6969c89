import type { Problem } from '@mendlane/domain';
import { Refusal } from '../../http/refusal';
import type { Caller } from '../../http/session';

type Membership = Pick<Caller, 'shopId' | 'shopRole'>;

export function requireMember(person: Membership, shopId: string): void {
  if (person.shopId !== shopId) throw new Refusal('not_found');
}

export function requireOwner(
  person: Membership,
  shopId: string,
  problem: Problem = 'only_owner_changes',
): void {
  requireMember(person, shopId);
  if (person.shopRole !== 'owner') throw new Refusal('not_allowed', { problem });
}
