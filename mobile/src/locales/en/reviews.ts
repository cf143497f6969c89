export const rating = {
  number: '{{value, number}}',
  count: '({{value, number}})',
  none: 'No reviews yet',
  reviews_one: '{{count, number}} review',
  reviews_other: '{{count, number}} reviews',
  spoken_one: 'Rated {{average}} out of 5, from {{count, number}} review',
  spoken_other: 'Rated {{average}} out of 5, from {{count, number}} reviews',
  stars_one: '{{count}} star',
  stars_other: '{{count}} stars',
};

export const reviews = {
  title: 'Reviews',
  all: 'All reviews',
  none: 'Nobody has reviewed this shop yet',
  noneWith_one: 'No review gives {{count}} star',
  noneWith_other: 'No review gives {{count}} stars',
  earned: 'Only customers who have collected a repair can write one.',
  counted: 'Every review is of a collected repair. The rating counts each customer’s latest.',
  anyStars: 'All',
  spread_one: '{{count, number}} review gives {{stars}} out of 5',
  spread_other: '{{count, number}} reviews give {{stars}} out of 5',
  unnamed: 'A customer',
  edited: 'Edited',
  reply: 'Reply from the shop',
  loadFailed: 'Couldn’t load the reviews',
  retry: 'Load reviews',
  moreFailed: 'Couldn’t load more reviews',
};

export const reviewRequest = {
  help: 'Rate the repair that you picked up on {{date}}.',
  decline: 'No thanks',
};

export const reviewForm = {
  title: 'Rate your repair',
  write: 'Write a review',
  writeHelp: 'Help others choose a shop',
  question: 'How did {{shop}} do?',
  public: {
    title: 'Your review is public',
    text: 'Anyone can see your stars, your words, your first name ({{name}}), the month, the kind of device and the service. The shop also sees which repair it’s about.',
  },
  stars: 'Your rating',
  meanings: {
    stars1: 'Bad',
    stars2: 'Poor',
    stars3: 'All right',
    stars4: 'Good',
    stars5: 'Excellent',
  },
  own: 'Your review',
  example: 'The work, the price, the wait…',
  hint: 'You can edit or remove it later, from the service record.',
  post: 'Post review',
  posted: 'Thanks for your review',
  edit: 'Edit or remove',
  hidden: 'Mendlane has hidden this review, so it isn’t shown or counted.',
  refused: 'This repair can’t be reviewed.',
  openRepair: 'View the repair',
  remove: {
    open: 'Remove review',
    title: 'Remove your review?',
    text_one:
      'Any reply goes with it. You can write a new one only within {{count}} day of collection.',
    text_other:
      'Any reply goes with it. You can write a new one only within {{count}} days of collection.',
    confirm: 'Remove',
    done: 'Review removed',
  },
};

export const receivedReviews = {
  emptyHelp: 'Each customer is asked for one after collecting their device.',
  ofRecord: 'The customer’s review',
  record: 'Record',
  new: 'New',
  unread_one: '{{count, number}} new review',
  unread_other: '{{count, number}} new reviews',
  state: {
    waiting: 'Reported. It stays up until Mendlane decides.',
    settled: 'Mendlane read your report and left this up.',
    hidden: 'Hidden by Mendlane. It isn’t shown or counted.',
    unknown: 'Reported',
  },
};

export const reviewReply = {
  open: 'Reply',
  edit: 'Edit reply',
  title: 'Reply in public',
  help: 'Your shop has one reply, shown under the review. Leave out the customer’s private details.',
  field: 'Your reply',
  post: 'Post reply',
  replace: 'Replace reply',
  posted: 'Reply posted',
  remove: {
    open: 'Remove reply',
    title: 'Remove your shop’s reply?',
    text: 'The review stays.',
    confirm: 'Remove',
    done: 'Reply removed',
  },
};

export const reviewReport = {
  open: 'Report',
  title: 'Report this review',
  help: 'Mendlane reads it and may hide it. A low rating alone isn’t enough.',
  reason: 'Reason',
  reasons: {
    abusive: 'It’s abusive or hateful',
    personal_details: 'It gives someone’s private details',
    off_topic: 'It’s spam, or not about this repair',
    other: 'Something else',
  },
  note: 'What should we know?',
  send: 'Send report',
  sent: 'Report sent',
  withdraw: {
    open: 'Withdraw report',
    title: 'Withdraw your report?',
    text: 'Mendlane won’t look at this review.',
    confirm: 'Withdraw',
    done: 'Report withdrawn',
  },
};
