export const visitor = {
  signIn: 'Sign in',
  forBusinesses: 'For businesses',
  tour: 'How Mendlane works',
  tourHelp: 'Look around freely. You sign in only to send a request.',
};

export const signInFor = {
  booking: {
    title: 'Your request to {{shop}} is ready to send',
    text: 'It goes once you’re signed in, so the shop can answer you.',
  },
  claim:
    'Signing in adds this repair to your account. If you gave the shop an e-mail address, use that one.',
  link: 'That link opens once you’re signed in.',
  business: {
    question: 'Bring your shop to Mendlane',
    help: 'Start with your work e-mail. We’ll send a one-time code that opens your account.',
    found: {
      title: 'Be found nearby',
      text: 'Customers see your prices, hours and reviews, and book at any time.',
    },
    queue: {
      title: 'Run one queue',
      text: 'Your team takes each repair from request to pickup, and the customer sees each step.',
    },
  },
};

export const cannotBook = {
  title: 'A business account can’t book',
  text: '{{email}} is a business account, so your request to {{shop}} wasn’t sent. All that you filled in is kept.',
  carryOn: 'Continue without booking',
};

export const sameDevice = {
  title: 'Is it one of your devices?',
  help: 'You entered {{device}}. Choosing the saved one keeps its repairs in one history.',
};
