import { TEST_LOGINS } from '../../../dev/sample/people';
import { openInvite } from '../addresses';
import type { Scene } from '../scene';

const opener = /^Priya Nair/;

export const TEAM: Scene[] = [
  {
    name: 'team',
    who: 'owner',
    path: 'team',
    from: ['shop', /^Team/],
    shows: 'Priya Nair',
    fetches: true,
    empty: { who: 'newOwner', shows: 'Just you, so far' },
    sheets: [
      { name: 'invite', opener: 'Invite a technician', confirm: 'Send invite' },
      {
        name: 'sent-invite',
        opener: new RegExp(`^${TEST_LOGINS.invited}`),
        confirm: 'Resend invite',
      },
      { name: 'member', opener },
      { name: 'remove', opener, onward: [/^Remove from team/], confirm: 'Remove' },
      { name: 'hand-over', opener, onward: [/^Make owner/], confirm: 'Hand over' },
    ],
  },
  {
    name: 'team-technician',
    who: 'technician',
    path: 'team',
    shows: 'Daniel Okafor',
    sheets: [{ name: 'leave', opener: 'Leave shop', confirm: 'Leave' }],
  },
  { name: 'team-news', who: 'heir', path: 'shop', shows: 'Check the shop’s name and phone' },
  {
    name: 'invite',
    who: 'invited',
    path: openInvite,
    shows: 'As a technician',
    fetches: true,
    sheets: [{ name: 'decline', opener: 'Decline', confirm: 'Decline' }],
  },
  { name: 'invite-gone', who: 'newCustomer', path: openInvite, shows: 'This invite isn’t open' },
];
