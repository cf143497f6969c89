export const reviewMail = {
  request: {
    text: 'How did {{shop}} do? Your review helps others choose.',
    label: 'Write a review',
  },
  written: {
    heading: 'New review',
    body: '{{customer}} has reviewed the repair of their {{device}}. Your shop can reply in public.',
    button: 'Read and reply',
  },
  stars: '{{name}}, {{stars}} out of 5',
  replied: {
    heading: 'A reply to your review',
    body: '{{shop}} has replied to your review. Anyone can read both on its page.',
    button: 'View your review',
  },
} as const;
