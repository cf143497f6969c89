import { randomUUID } from 'node:crypto';
import type { Invite, Team } from '@mendlane/domain';
import { expect } from 'vitest';
import type { Client } from './client';
import { openShop } from './repairs';
import type { Person, TestServer } from './server';

export const newAddress = () => `${randomUUID()}@example.com`;

export const accept = (who: Client, { id }: Invite) => who.post(`/invites/${id}/accept`);

/** A shop, with its team's calls. Each is the owner's unless it names who makes it. */
export async function openTeam(server: TestServer, details?: object) {
  const shop = await openShop(server, details);
  const url = `/shops/${shop.shopId}`;
  const owner = shop.staff;
  const invite = (email: string, by = owner) => by.post(`${url}/invites`, { email });
  return {
    ...shop,
    owner,
    invite,
    invited: async (email = newAddress()): Promise<Invite> => {
      const answer = await invite(email);
      expect(answer).toMatchObject({ status: 201 });
      return answer.body;
    },
    team: async (by = owner): Promise<Team> => (await by.get(`${url}/team`)).body,
    remove: ({ user }: Person, by = owner) => by.delete(`${url}/staff/${user.id}`),
    handOver: ({ user }: Person, by = owner) => by.post(`${url}/owner`, { userId: user.id }),
  };
}
