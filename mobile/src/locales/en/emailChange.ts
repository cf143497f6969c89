export const emailChange = {
  title: 'Change e-mail address',
  rowHelp: 'Your repairs and records come with you',
  help: 'We’ll send a code to the new address, and a notice to {{email}} once it has changed.',
  field: 'New e-mail address',
  waiting: {
    title: 'Something is waiting at your current address',
    text: 'Accept an invite or add a waiting repair first. They don’t move to the new address.',
  },
  noCode: 'An address that already has an account gets an explanation in place of a code.',
  confirm: 'Change address',
  done: 'E-mail address changed',
};
