export const plans = {
  needsConnection: 'Changing these needs a connection.',
  note: { customer: 'Note for the shop', staff: 'Note for the customer' },
  reschedule: {
    action: 'Reschedule',
    title: 'Choose a new drop-off',
    current: 'Currently {{slot}}',
    slot: 'New drop-off',
    choose: 'Choose a different time.',
    done: 'Drop-off moved',
  },
  estimate: {
    set: 'Send an estimate',
    revise: 'Revise the estimate',
    help: 'The customer approves or declines it.',
    same: 'That is the current estimate. Enter a different amount.',
    confirm: 'Send estimate',
    done: 'The customer has your estimate',
  },
  readyBy: {
    set: 'Set a ready-by date',
    revise: 'Change the ready-by date',
    help: 'Tell the customer when to expect it.',
    label: 'Ready by',
    brief: 'Ready by {{day}}',
    wasDue: 'Was due {{day}}',
    today: 'Today',
    tomorrow: 'Tomorrow',
    inDays_one: 'In {{count}} day',
    inDays_other: 'In {{count}} days',
    remove: 'Remove the date',
    done: 'The customer has been told',
  },
};

export const visit = {
  stranded: {
    title: 'Your drop-off needs a new time',
    text: '{{shop}} has changed its hours, which no longer include your drop-off ({{slot}}).',
  },
  missed: {
    title: 'Missed your drop-off?',
    text: 'Its time has passed ({{slot}}), and your booking is still open. If you did hand the device in, send the shop a message.',
  },
  newTime: 'Choose a new time',
  needsConnection: 'Choosing a time needs a connection.',
  newAddress: 'The shop has a new address',
  readyByPassed: 'The ready-by date of {{day}} no longer holds',
};
