export const team = {
  title: 'Team',
  size_one: 'Just you, so far',
  size_other: '{{count}} people',
  help: {
    owner: 'Technicians work on repairs. Only you can change the shop and its team.',
    tech: 'You work on repairs. The owner looks after the shop’s details and its team.',
  },
  members: 'Members',
  invites: 'Invites',
  role: { owner: 'Owner', tech: 'Technician', unknown: 'Team member' },
  you: '{{name}} (you)',
  joined: 'Joined {{day}}',
  ownerStays: 'To leave the shop, first make someone else its owner.',
  news: {
    title: 'Team news',
    dismiss: 'Dismiss: {{title}}',
    unnamed: 'A technician',
    kinds: {
      owner: {
        title: 'You’re now the owner',
        text: 'The shop’s details, hours and team are yours to change.',
      },
      check_contact: {
        title: 'Check the shop’s name and phone',
        text: 'Customers see both, and they may still be a former owner’s own.',
      },
      joined: { title: '{{name}} has joined', text: 'They can now work on the shop’s repairs.' },
      left: { title: '{{name}} has left', text: 'They can no longer see the shop’s repairs.' },
      unknown: { title: 'Your team has changed', text: 'Open Team to see how it stands.' },
    },
  },
  contact: {
    changeName: 'Change the name',
    changePhone: 'Change the number',
    noPhone: 'No phone number',
    addPhone: 'Add a number',
    confirm: 'Both are right',
  },
  alone: {
    title: 'Share the bench',
    text: 'Invite the people you work with. Each signs in as themselves, so every step carries the right name.',
  },
  remove: {
    action: 'Remove from team',
    hint: 'They lose access at once',
    question: 'Remove {{name}}?',
    help: 'They lose access at once, and we’ll let them know. Their name stays on the work they did.',
    confirm: 'Remove',
    done: '{{name}} was removed',
  },
  handOver: {
    action: 'Make owner',
    hint: 'You stay on as a technician',
    question: 'Hand the shop over to {{name}}?',
    help: 'They’ll run its details and its team, and you’ll be a technician. Only they can hand it back.',
    confirm: 'Hand over',
    done: '{{name}} is now the owner',
  },
  leave: {
    action: 'Leave shop',
    question: 'Leave this shop?',
    help: 'Its repairs will be taken off your devices. You’ll need a new invite to come back.',
    unsent: 'Messages that haven’t been sent yet will be lost.',
    confirm: 'Leave',
  },
  left: {
    title: 'You’re no longer on the team',
    text: 'Your place at the shop has ended. Thank you for your work there: your name stays on every repair you helped with.',
    wiped: 'This device is cleared',
    wipedHelp: 'The shop’s repairs and any unsent messages are gone.',
    surprise: 'Is this a surprise?',
    surpriseHelp: 'The owner can invite you again at any time.',
    account: 'Your account is still yours',
    accountHelp: 'Set up a shop, or switch to a customer in Profile.',
  },
};

export const invite = {
  action: 'Invite a technician',
  help: 'We’ll e-mail them a link. It works for {{days}} days, and only for this address.',
  send: 'Send invite',
  sent: 'Invite sent',
  already: 'That address has an invite already. Open it in the list to send it again.',
  open: { label: 'Invited', when: 'Expires {{day}}' },
  expired: { label: 'Expired', when: 'Ended {{day}}' },
  lastSent:
    'Sent {{age}}. Resending gives them {{days}} days from now, and revoking stops the link working.',
  answered: 'This invite has just been answered. If they joined, you’ll find them under Members.',
  resend: { action: 'Resend invite', done: 'Invite sent again' },
  revoke: { action: 'Revoke invite', done: 'Invite revoked' },
};

export const join = {
  title: 'Your invite',
  from: '{{name}} invited you',
  fromOwner: 'You’re invited',
  action: 'Join {{shop}}',
  done: 'Welcome to {{shop}}',
  row: 'Invite from {{shop}}',
  rowHelp: 'To work there as a technician',
  asTechnician: 'As a technician',
  queue: { title: 'Answer requests', text: 'Accept bookings and confirm times' },
  bench: { title: 'Work on repairs', text: 'Diagnose, quote and keep in touch' },
  nameHint: 'Your team and its customers see this.',
  becomesBusiness: 'Joining makes this a business account, which can’t book repairs.',
  obstacle: {
    invite_expired: {
      title: 'This invite has expired',
      text: 'Ask the shop’s owner to send it again.',
    },
    withdrawn: {
      title: 'This invite has been withdrawn',
      text: 'Ask the shop’s owner for a new one.',
    },
    already_has_shop: {
      title: 'You already belong to a shop',
      text: 'An account works at one shop. To join this one, first leave yours, under Team.',
    },
    role_fixed: {
      title: 'This account holds your own repairs',
      text: 'So it stays a customer’s account. Ask the owner to invite another address of yours.',
    },
    unknown: { title: 'This invite can’t be accepted now', text: 'Ask the shop’s owner about it.' },
  },
  decline: {
    action: 'Decline',
    question: 'Decline this invite?',
    help: 'To join {{shop}} later, you’ll need a new one.',
  },
  gone: {
    title: 'This invite isn’t open',
    text: 'It has been used or withdrawn, or was sent to another address. You’re signed in as {{email}}.',
  },
};
