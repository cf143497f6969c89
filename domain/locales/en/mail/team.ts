export const teamMail = {
  unnamedOwner: 'The owner',
  invite: {
    subject: 'You’re invited to join {{shop}} on Mendlane',
    heading: 'Join the team',
    body: '{{name}} has invited you to work on this shop’s repairs in Mendlane. Sign in with this e-mail address within {{days}} days to join.',
    button: 'See the invite',
    footnote:
      'If you don’t know this shop, you can ignore this e-mail. Nothing happens unless you join.',
  },
  owner: {
    subject: 'You’re now the owner of {{shop}} on Mendlane',
    heading: 'The shop is in your hands',
    body: '{{shop}} has passed to you. You can now change its details, its hours and its team. Please check its name and phone number, which may still be the last owner’s own.',
    button: 'Check your shop',
    footnote: 'This e-mail goes to every new owner, even with e-mail updates off.',
  },
  joined: {
    subject: '{{name}} has joined {{shop}}',
    heading: 'Your team has grown',
    body: '{{name}} has accepted the invite, and can now see and work on the shop’s repairs.',
    button: 'See your team',
    footnote: 'You can turn e-mail updates off in Profile.',
  },
  left: {
    subject: '{{name}} has left {{shop}}',
    heading: 'Someone has left your team',
    body: '{{name}} has left, and can no longer see the shop’s repairs. What they wrote for the shop stays.',
    button: 'See your team',
    footnote: 'You can turn e-mail updates off in Profile.',
  },
  removed: {
    subject: 'You’re no longer on the team at {{shop}}',
    heading: 'Your place on the team has ended',
    body: 'The owner of {{shop}} has taken you off its team in Mendlane. Your name stays on the work you did, and your account is still yours. If this is a surprise, ask them to invite you again.',
    footnote: 'You can turn e-mail updates off in Profile.',
  },
} as const;
