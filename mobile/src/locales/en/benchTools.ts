export const assignee = {
  nobody: 'Unassigned',
  former: 'Former colleague',
  unknown: 'Assigned',
  title: 'Who has this repair?',
  you: '{{name}} (you)',
  given: 'Assigned to {{name}}',
  removed: 'Now unassigned',
};

export const parts = {
  waiting: 'Waiting for parts',
  help: 'The customer is told, and sees the date.',
  label: 'Parts expected',
  expected: 'Expected {{day}}',
  due: 'Parts due {{day}}',
  late: 'Parts were due {{day}}',
  withdrawsReadyBy: 'That is after the ready-by date, {{day}}, which will be withdrawn.',
  end: 'No longer waiting',
  notice: {
    due: 'The shop expects them on {{day}}.',
    late: 'The shop expected them on {{day}}, and is still waiting.',
  },
};

export const benchCard = {
  line: '{{name}} · {{reference}}',
  due: 'Due {{day}}',
  today: 'Today, {{time}}',
  unclaimed: 'Unclaimed',
  since: {
    today: 'Since {{time}}',
    yesterday: 'Since yesterday',
    earlier: 'Since {{day}}',
  },
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  missed: 'Missed drop-off',
  awaitingReply: 'No reply yet',
};

export const savedReplies = {
  title: 'Saved replies',
  help: 'What you often tell customers, shared by your team',
  /** In the message field, where their button leaves it little room. */
  besideButton: 'Message',
  pick: 'Choose one to put it in your message.',
  empty: 'No saved replies yet',
  emptyHelp: 'Save what you often write. It is then a tap away wherever you write to a customer.',
  add: 'New saved reply',
  edit: 'Edit saved reply',
  name: 'Short name',
  nameHint: 'Only your team sees this.',
  text: 'Reply',
  saved: 'Saved for your team',
  needsConnection: 'Changing saved replies needs a connection.',
  conflict: 'A colleague has changed it to this. Saving replaces theirs.',
  remove: {
    action: 'Remove this reply',
    title: 'Remove “{{title}}”?',
    help: 'It goes for your whole team. Messages that were sent stay.',
    confirm: 'Remove',
    done: 'Saved reply removed',
  },
};

export const reachPhone = {
  given: 'Reach me on {{phone}}',
  offer: 'So the shop can reach you while you’re without your phone.',
  first: 'The shop calls this number first.',
  title: 'Another number for this repair',
  help: {
    customer: 'A friend’s, home or work number. Only this shop gets it, and calls it first.',
    staff: 'For when the phone on the bench is their only one.',
  },
  field: 'Other number',
  hint: 'Leave it empty to remove it.',
  add: 'Add a number to call',
  change: 'Change the other number',
  callFirst: '{{phone}} · given for this repair',
  callOwn: 'Call their own number',
  takenBack: 'Please don’t use the other number.',
  saved: 'Number saved',
  removed: 'Number removed',
};

export const notifyLevel = {
  label: 'Which e-mails',
  all: 'Every update',
  needed: 'Only when something needs me',
  neededHelp: {
    customer: 'Questions, estimates, drop-offs, pickup and missed messages',
    staff: 'Requests, answers and missed messages, unless a colleague has the repair',
  },
};
