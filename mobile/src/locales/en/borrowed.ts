export const borrowed = {
  choice: 'This isn’t my computer',
  choiceHelp: 'Keep nothing once this tab closes',
  chosen: 'Read your e-mail in another tab, and leave this one open.',
  label: 'Borrowed computer',
  reminder:
    'Closing or leaving this tab signs you out, and anything unsent is lost. Delete any files that you download.',
  lend: 'Let someone else sign in',
  lendHelp: 'In this tab only. You stay signed in on this computer.',
};
