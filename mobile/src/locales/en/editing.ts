export const editConflict = {
  title: 'Also changed on another device',
  help: 'Choose which to keep. The other changes from both devices are kept.',
  theirs: 'Saved on the other device',
  mine: 'Your change here',
  choose: 'Choose one of these.',
  empty: 'Left empty',
  removed: 'Removed',
  closure: 'Closure from {{day}}',
  pin: 'Pinned at {{lat}}, {{lng}}',
};

export const drafts = {
  message: 'You didn’t send this message',
  noMessages: 'This repair takes no more messages. Copy it if you still need it.',
  asAddendum: 'This repair has closed. You can add these words to its record, or copy them.',
  resumed: 'These are your changes from earlier. They aren’t saved yet.',
  unfinished: 'Unfinished: {{task}}',
  overtaken: 'The repair has moved on since. Copy this if you still need it.',
  addToRecord: 'Add to record',
  discard: 'Discard',
  discardQuestion: 'Discard what you wrote?',
  discardHelp: 'It can’t be brought back.',
  keep: 'Keep it',
};
