import type { Person } from '../../dev/accounts';
import type { createGiven } from '../support/given';
import type { Stack } from '../support/stack';

/** A shop that has changed its number and lost its approval since it got a bad review. */
export async function addUnlistedShop(
  stack: Stack,
  given: ReturnType<typeof createGiven>,
  customer: Person,
) {
  const shop = await given.shop({ name: 'Quickfix Corner', phone: '+12125550142' });
  const { owner } = shop;
  const { id } = await given.repair({
    customer,
    shop,
    status: 'repairing',
    device: { model: 'Slim 5' },
  });
  await owner.post(`/repairs/${id}/status`, { to: 'ready', outcome: 'repaired' });
  await owner.post(`/repairs/${id}/status`, { to: 'collected' });
  await customer.put(`/repairs/${id}/review`, {
    stars: 2,
    body: 'It came back with a loose hinge.',
  });
  await owner.put(`/repairs/${id}/review/reply`, { body: 'Bring it in and we’ll tighten it.' });
  await owner.put(`/repairs/${id}/review/report`, { reason: 'off_topic' });
  await owner.patch(`/shops/${shop.id}`, { phone: '+12125550199' });
  await stack.sql('update shops set approved = false where id = $1', [shop.id]);
  return owner;
}
