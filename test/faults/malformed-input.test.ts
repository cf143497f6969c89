import { randomUUID } from 'node:crypto';
import { LIMITS, type Status } from '@mendlane/domain';
import { beforeAll, expect, test } from 'vitest';
import { madeElsewhere } from '../../server/test/support/history';
import { move, openShop, say, SLOT } from '../../server/test/support/repairs';
import { reviewedShop } from '../../server/test/support/reviews';
import { ROUTE_CASES } from '../../server/test/support/route-cases';
import { POSITION, setScene } from '../../server/test/support/scene';
import {
  badCallsTo,
  withQuery,
  type BadCall,
  type GoodCall,
  type Operation,
} from './support/bad-calls';
import { wildCursorsLike } from './support/bad-values';
import { useReleaseServer } from './support/release-server';
import { refusalCode, type RawCall } from './support/wire';

const release = useReleaseServer();
let paths: Record<string, Record<string, Operation>>;

beforeAll(async () => {
  ({ paths } = (await release.server.visitor().get('/openapi.json')).body);
});

/** Text that is only compared with what is stored, so it need not be fit to store. */
const COMPARED_TEXT = /^body\.(expected\.\w+|replaces) = "/;

async function expectSoundAnswer(call: RawCall, { label, mustRefuse }: Omit<BadCall, 'spoil'>) {
  const { status, bytes } = await release.wire.send(call);
  const what = `${call.method ?? 'GET'} ${call.url.slice(0, 70)} with ${label} answered ${status}`;
  const refused = status >= 400 && status < 500 && refusalCode(bytes) !== undefined;
  const accepted = status >= 200 && status < 300;
  const mayAccept = !mustRefuse || COMPARED_TEXT.test(label);
  // A 401 would mean that the call never reached its route.
  expect.soft((refused && status !== 401) || (accepted && mayAccept), what).toBe(true);
  if (refused) expect.soft(bytes.length, what).toBeLessThan(LIMITS.jsonBodyBytes);
  if (status === 429) await release.server.db.deleteFrom('rateCounts').execute();
  return { accepted, bytes };
}

const sendSpoilt = (bad: BadCall, call: GoodCall, as: Pick<RawCall, 'method' | 'token'>) =>
  expectSoundAnswer({ ...bad.spoil(call), ...as }, bad);

test('every described route refuses malformed input', { timeout: 400_000 }, async () => {
  const scene = await setScene(release.server);
  const described = new Map(
    Object.entries(paths).flatMap(([template, operations]) =>
      Object.entries(operations).map(([method, operation]): [string, BadCall[]] => [
        `${method.toUpperCase()} ${template.replaceAll(/{(\w+)}/g, ':$1')}`,
        badCallsTo(template, operation),
      ]),
    ),
  );
  expect.soft([...described.keys()].filter((route) => !(route in ROUTE_CASES))).toEqual([]);
  expect([...described.values()].flat().length).toBeGreaterThan(3000);

  for (const [route, { by, call }] of Object.entries(ROUTE_CASES)) {
    const [method, path] = route.split(' ');
    const token = by === 'anyone' ? undefined : scene[by].token;
    for (const bad of described.get(route) ?? []) {
      const { accepted, bytes } = await sendSpoilt(bad, call?.(scene) ?? [path], { method, token });
      // Or the limit on active repairs would answer for all the bookings that follow.
      if (accepted && route === 'POST /repairs') {
        await move(scene.customer, JSON.parse(bytes.toString()), 'cancelled');
      }
    }
  }
});

const LINE = { kind: 'part', description: 'Hinge', amountMinor: 4000 };

test.for<[Status, Status, object]>([
  ['submitted', 'accepted', { confirmedSlot: SLOT }],
  ['accepted', 'checked_in', { intake: {} }],
  ['repairing', 'ready', { outcome: 'repaired', lines: [LINE, LINE], warrantyDays: 90 }],
])('a move from %s to %s withstands wild details', async ([from, to, details]) => {
  async function nextRepair() {
    const { staff, repairIn } = await openShop(release.server);
    return { staff, url: `/repairs/${(await repairIn(from)).id}/status` };
  }
  const template = '/repairs/{id}/status';
  const wild = badCallsTo(template, paths[template].post).filter(
    ({ label, mustRefuse }) =>
      !mustRefuse && Object.keys(details).some((key) => label.startsWith(`body.${key}`)),
  );
  expect(wild).not.toEqual([]);

  let { staff, url } = await nextRepair();
  for (const bad of wild) {
    const as = { method: 'POST', token: staff.token };
    const { accepted } = await sendSpoilt(bad, [url, { to, ...details }], as);
    if (accepted) ({ staff, url } = await nextRepair());
  }
  expect(await staff.post(url, { to, ...details })).toMatchObject({ body: { status: to } });
});

test('every list withstands well-formed cursors with wild contents', async () => {
  await openShop(release.server);
  const { customer, staff, shopId, repairIn, collect } = await reviewedShop(release.server);
  const repair = await repairIn('submitted');
  for (const body of ['One', 'Two']) {
    await say(customer, repair, body);
    await customer.put((await collect()).url, { stars: 4, body });
    await customer.put(`/added-repairs/${randomUUID()}`, madeElsewhere(repair.deviceId));
  }
  const near = `/shops?lat=${POSITION.lat}&lng=${POSITION.lng}`;
  const lists = Object.keys(paths)
    .filter((path) => paths[path].get?.parameters?.some(({ name }) => name === 'cursor'))
    .map((path) => path.replace('{id}', path.startsWith('/shops') ? shopId : repair.id));
  const sorted = ['soonest', 'quickest', 'rating', 'cheapest&service=screen'].map(
    (sort) => `${near}&sort=${sort}`,
  );

  for (const list of [...lists, near, ...sorted]) {
    const reader = list.endsWith('/received-reviews') ? staff : customer;
    const { next } = (await reader.get(withQuery(list, 'limit', '1'))).body;
    expect(next, `the second page of ${list}`).toBeTypeOf('string');
    for (const cursor of wildCursorsLike(next)) {
      await expectSoundAnswer(
        { url: withQuery(list, 'cursor', cursor), token: reader.token },
        { label: Buffer.from(cursor, 'base64url').toString(), mustRefuse: false },
      );
    }
  }
});
