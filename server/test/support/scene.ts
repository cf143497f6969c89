import { randomUUID } from 'node:crypto';
import { madeElsewhere, share } from './history';
import { collectedRepair } from './pdf';
import { uploaded } from './photos';
import { move, openShop, say } from './repairs';
import type { TestServer } from './server';
import { walkInBody } from './walk-ins';

export const POSITION = { lat: 40.71937, lng: -73.99852 };

async function setTeam(server: TestServer, shop: Awaited<ReturnType<typeof openShop>>) {
  const invite = async (email: string): Promise<string> =>
    (await shop.staff.post(`/shops/${shop.shopId}/invites`, { email })).body.id;
  const [joiner, decliner, leaver, heir] = await Promise.all([
    server.signIn(),
    server.signIn(),
    shop.hire('Lee Varga'),
    shop.hire('Hana Ito'),
  ]);
  const invites = {
    joiner: await invite(joiner.user.email),
    decliner: await invite(decliner.user.email),
    spare: await invite(`${randomUUID()}@example.com`),
  };
  await shop.book();
  const { text } = await server.mail.next(leaver.user.email, ({ subject }) =>
    subject.startsWith('New request'),
  );
  const unsubscribePath = String(/\/unsubscribe\/\S+/.exec(text));
  return { joiner, decliner, leaver, heir, invites, unsubscribePath };
}

/** A shop and its customer with something of every kind, for the route cases to name. */
export async function setScene(server: TestServer) {
  const shop = await openShop(server);
  const { staff, customer, shopId } = shop;
  const words = `Between us ${randomUUID()}`;
  await customer.patch('/me', { name: words });

  const record = await collectedRepair(shop, { booking: { issue: words } });
  const addedRepairPath = `/added-repairs/${randomUUID()}`;
  await customer.put(addedRepairPath, madeElsewhere(record.deviceId));
  const repair = await shop.repairIn('checked_in');
  await move(staff, repair, 'diagnosing', { estimateMinor: 9000 });
  await say(staff, repair, words);
  const photoPath = await uploaded(customer);
  await say(customer, repair, '', { photoPath });
  const expected = await shop.repairIn('accepted');
  const quoted = { decision: 'approved', amountMinor: 4500 };
  await staff.post(`/repairs/${expected.id}/estimate`, { estimateMinor: quoted.amountMinor });
  await staff.post(`/repairs/${expected.id}/estimate/answer`, quoted);
  const enter = async (email?: string) =>
    (await staff.post(`/shops/${shopId}/repairs`, walkInBody({ contact: { name: words, email } })))
      .body;
  const [walkIn, offered] = [await enter(), await enter(customer.user.email)];
  const otherDevice = await server.signIn(customer.user.email);
  const sessionId: string = (await otherDevice.get('/me/sessions')).body.items[0].id;

  async function unusedCode() {
    const asked = { email: `${randomUUID()}@example.com`, attemptId: randomUUID() };
    await server.visitor().post('/auth/code', asked);
    return { ...asked, code: await server.mail.nextCode(asked.email) };
  }

  const { name, addressText, country, hours, deviceKinds } = (await staff.get(`/shops/${shopId}`))
    .body;
  const logo = { logoPath: await uploaded(staff) };
  const logoPath: string = (await staff.patch(`/shops/${shopId}`, logo)).body.logoPath;
  const people = [customer, staff].flatMap(({ user }) => [user.id, user.email]);
  return {
    ...shop,
    ...(await setTeam(server, shop)),
    record,
    addedRepairPath,
    share: await share(customer, record.deviceId),
    repair,
    expected,
    finished: await shop.repairIn('ready'),
    quoted,
    walkIn,
    offered,
    photoPath,
    logoPath,
    sessionId,
    founder: await server.signUp('staff'),
    newShop: { name, addressText, country, hours, deviceKinds },
    codes: await Promise.all(Array.from({ length: 4 }, unusedCode)),
    /** What nobody else may see. A row that holds one of these is theirs. */
    secrets: [
      ...people,
      words,
      sessionId,
      record.id,
      record.device.id,
      repair.id,
      expected.id,
      walkIn.id,
      offered.id,
      repair.device.id,
    ],
  };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
