export const team = {
  left_shop: 'You’re no longer on this shop’s team.',
  on_team: 'That person is already on your team.',
  invite_expired: 'This invite has expired. Ask the shop’s owner to send it again.',
  owner_needed: 'A shop needs an owner. Hand it over to someone before you leave.',
  team_limit: 'A team has at most {{count}} people, counting invites. Revoke or remove one first.',
  invites_from_shop: 'Your shop has sent as many invites as it can in a day. $t(retry)',
  invites_to_address: 'This address has had {{limit}} invites from you in a day. $t(retry)',
} as const;
