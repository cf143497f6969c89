import { randomUUID } from 'node:crypto';
import type { WalkIn } from '@mendlane/domain';
import type { World } from './world';

/** A new one for each visit, away from the sample's shop. Gives the repair's id. */
export async function enterWalkIn({ troubled: { shop } }: World, details: Partial<WalkIn> = {}) {
  const id = randomUUID();
  await shop.owner.post(`/shops/${shop.id}/repairs`, {
    id,
    contact: { name: 'Tomás Vidal' },
    device: { kind: 'smartphone', brand: 'Nokia', model: 'G42' },
    issue: 'The screen is cracked.',
    ...details,
  });
  return id;
}
