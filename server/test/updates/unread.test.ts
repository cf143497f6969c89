import { randomUUID } from 'node:crypto';
import { nextStatuses, ROLES, updatesOf, type Repair, type Role } from '@mendlane/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Client } from '../support/client';
import { move, openShop, reread, say } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();

type Act = (who: Client, repair: Repair, pick: number, side: Role) => Promise<unknown>;

// An act that is refused changes nothing, which is as good a case as any.
const ACTS: Record<string, Act> = {
  move(who, repair, pick, side) {
    const moves = nextStatuses(repair.status, side);
    return move(who, repair, moves[pick % moves.length] ?? 'cancelled');
  },
  write: (who, repair) =>
    repair.closedAt
      ? who.post(`/repairs/${repair.id}/addenda`, { id: randomUUID(), body: 'One more thing.' })
      : say(who, repair, 'Any news?'),
  read: (who, { id }, pick) =>
    who.post(`/repairs/${id}/read`, { events: 2 * pick, messages: pick, addenda: pick }),
};

const anyStep = fc.tuple(
  fc.constantFrom(...ROLES),
  fc.constantFrom(...Object.keys(ACTS)),
  fc.nat(3),
);

test('after any story, each side’s unread count is that of the domain’s unread updates', async () => {
  const met = new Set<string>();
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('submitted', 'info_needed', 'declined'),
      fc.array(anyStep, { minLength: 8, maxLength: 8 }),
      async (status, steps) => {
        const shop = await openShop(server);
        let repair = await shop.repairIn(status);
        for (const [actor, act, pick] of steps) {
          await ACTS[act]?.(shop[actor], repair, pick, actor);
          const thread = (await shop.staff.get(`/repairs/${repair.id}/messages`)).body.items;
          for (const side of ROLES) {
            repair = await reread(shop[side], repair);
            const updates = updatesOf(repair, thread, side);
            expect(repair.unread).toBe(updates.filter(({ unread }) => unread).length);
            for (const { list, unread } of updates) met.add(`${list} ${unread}`);
          }
        }
      },
    ),
    { seed: 1, numRuns: 12 },
  );
  expect(met.size, 'events, messages and addenda, each read and unread').toBe(6);
});
