import { dateInZone, type Status, type User } from '@mendlane/domain';
import { signIn, type Person } from '../../dev/accounts';
import { TEST_LOGINS } from '../../dev/sample/people';
import { createGiven } from '../support/given';
import type { Stack } from '../support/stack';
import { addUnlistedShop } from './unlisted-shop';

export const EAST_VILLAGE = { latitude: 40.7282, longitude: -73.9857 };
export const THE_LOOP = { latitude: 41.8796, longitude: -87.6305 };

// Two shops share it, away from every sample city.
const ARCADE = { addressText: '5 S Wabash Ave, Chicago, IL 60603', lat: 41.8817, lng: -87.6259 };

type Given = ReturnType<typeof createGiven>;

/** The awkward cases that the sample leaves out. */
async function addTroubles(stack: Stack, given: Given) {
  const customer = await given.customer({ name: 'Sam Whitlock' });
  const shop = await given.shop({ ...ARCADE, name: 'Solder & Sons' });
  const job = (status: Status, model: string) =>
    given.repair({ customer, shop, status, device: { model } });

  const quoted = await job('diagnosing', 'Legion 5');
  await shop.owner.post(`/repairs/${quoted.id}/estimate`, {
    estimateMinor: 8900,
    note: 'The display cable is worn. Shall we replace it?',
  });
  const unanswered = await job('submitted', 'IdeaPad 3');
  await stack.sql(`update repairs set created_at = created_at - interval '3 days' where id = $1`, [
    unanswered.id,
  ]);
  const { confirmedSlot } = await job('accepted', 'Yoga 7');
  const day = dateInZone(new Date(String(confirmedSlot)), shop.timezone);
  const closures = [{ from: day, to: day, reason: 'Stocktaking' }];
  await shop.owner.patch(`/shops/${shop.id}`, { closures });
  return { customer, shop: { ...shop, closures } };
}

/** Someone who has just been handed a shop, and whom a technician has since joined. */
async function addHeir(given: Given) {
  const shop = await given.shop({ name: 'Okafor Repair', phone: '+12125550142', approved: false });
  const heir = await given.technician(shop);
  await shop.owner.post(`/shops/${shop.id}/owner`, { userId: heir.user.id });
  await given.technician({ ...shop, owner: heir }, { name: 'Lee Varga' });
  return { ...heir, user: await heir.get<User>('/me') };
}

/** On a stack with the sample data, signs in everyone whom a scene may need. */
export async function createWorld(stack: Stack) {
  const given = createGiven(stack);
  const forgetSignIns = () => stack.sql('delete from sign_in_codes; delete from rate_counts');
  await forgetSignIns();
  const troubled = await addTroubles(stack, given);
  const login = (email: string) => signIn(stack, email, 'Galaxy S24');
  const cast = {
    customer: await login(TEST_LOGINS.customer),
    owner: await login(TEST_LOGINS.owner),
    technician: await login(TEST_LOGINS.technician),
    invited: await login(TEST_LOGINS.invited),
    pendingOwner: await login(TEST_LOGINS.pending),
    newcomer: await login('newcomer@mendlane.test'),
    newCustomer: await given.customer({ name: 'Noor Haddad' }),
    newBusiness: await given.staff(),
    newOwner: (await given.shop({ ...ARCADE, name: 'Second Boot' })).owner,
    heir: await addHeir(given),
    troubledCustomer: troubled.customer,
    troubledOwner: troubled.shop.owner,
    unlistedOwner: await addUnlistedShop(stack, given, troubled.customer),
    suspendedCustomer: await given.customer({ name: 'Lee Varga' }),
  };
  await stack.sql('update customer_accounts set suspension_reason = $2 where id = $1', [
    cast.suspendedCustomer.user.id,
    'You booked many times without bringing a device.',
  ]);

  async function idOf(query: string, ...values: string[]): Promise<string> {
    const [row] = await stack.sql<{ id: string }>(query, values);
    if (!row) throw new Error(`The sample has nothing for: ${query} (${values.join(', ')})`);
    return row.id;
  }

  return { stack, given, cast, troubled, idOf, forgetSignIns };
}

export type World = Awaited<ReturnType<typeof createWorld>>;

/** A `leaver` is made anew for each visit, since the visit deletes them. */
export type Who = keyof World['cast'] | 'leaver';

export async function personFor({ cast, given, troubled }: World, who: Who): Promise<Person> {
  if (who !== 'leaver') return cast[who];
  const customer = await given.customer();
  await given.repair({ customer, shop: troubled.shop, status: 'repairing' });
  return customer;
}
