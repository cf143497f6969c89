export const thread = {
  title: 'Messages',
  empty: {
    customer: 'No messages yet. Ask the shop anything about this repair.',
    staff: 'No messages yet. What you write here goes to the customer.',
    unconfirmed: 'No messages when last checked.',
  },
  compose: { customer: 'Message the shop', staff: 'Message the customer' },
  send: 'Send',
  earlier: 'Show earlier messages',
  marks: { pending: 'Pending', refused: 'Not sent', sent: 'Sent', read: 'Read' },
  discard: 'Discard',
  discardQuestion: 'Discard this message?',
  discardHelp: 'It was never sent, and can’t be brought back.',
  keep: 'Keep it',
};

export const unsent = {
  refused: {
    booking: 'Your booking at {{name}} wasn’t sent',
    message: 'Your message about {{name}} wasn’t sent',
    closedRepair: 'Your message about a closed repair wasn’t sent',
  },
  bookings_one: '{{count}} booking hasn’t been sent',
  bookings_other: '{{count}} bookings haven’t been sent',
  messages_one: '{{count}} message hasn’t been sent',
  messages_other: '{{count}} messages haven’t been sent',
  lostAtSignOut_one: 'Signing out deletes it for good.',
  lostAtSignOut_other: 'Signing out deletes them for good.',
};
