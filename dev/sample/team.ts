import type { Invite } from '@mendlane/domain';
import { subDays } from 'date-fns/subDays';
import type { Person, Profile } from '../accounts';
import { TEST_LOGINS } from './people';

const HIRES = [
  { daysAgo: 320, email: TEST_LOGINS.technician, name: 'Priya Nair' },
  { daysAgo: 75, email: 'idris.coleman@mendlane.test', name: 'Idris Coleman' },
  // With no name, the invite is left unanswered.
  { daysAgo: 1, email: TEST_LOGINS.invited },
];

export const teamScenes = (
  { shop, owner }: { shop: { id: string }; owner: Profile },
  signedIn: (profile: Profile) => Promise<Person>,
  today: Date,
) =>
  HIRES.map(({ daysAgo, email, name }) => ({
    at: subDays(today, daysAgo),
    play: async () => {
      const inviter = await signedIn(owner);
      const { id } = await inviter.post<Invite>(`/shops/${shop.id}/invites`, { email });
      if (!name) return;
      const invited = await signedIn({ role: 'staff', name, email });
      await invited.post(`/invites/${id}/accept`);
    },
  }));

export const techniciansOn = (day: Date, today: Date): Profile[] =>
  HIRES.flatMap(({ daysAgo, email, name }) =>
    name && subDays(today, daysAgo) < day ? { role: 'staff', name, email } : [],
  );
