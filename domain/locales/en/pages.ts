export const page = { title: '{{heading}} · Mendlane', failed: 'That didn’t work' } as const;

/** Word for word as in the web app's page, where a translation takes their place. */
export const splash = {
  description: 'Find an electronics repair shop, book, follow the repair and keep its record.',
  noScript: 'Mendlane needs JavaScript. Turn it on, then reload this page.',
  slow: 'Taking long? Try again',
} as const;

const STILL_SENT = 'Sign-in codes and notices about your account still come by e-mail.';

export const unsubscribe = {
  eyebrow: 'Your e-mail settings',
  action: 'Turn off e-mail updates',
  profile: 'Open your Profile',
  on: {
    heading: 'Turn off e-mail updates?',
    body: 'We’ll stop e-mailing you about repairs, even when an answer is needed or a device is ready. You’ll still see every update in the app.',
    note: STILL_SENT,
  },
  off: {
    heading: 'E-mail updates are off',
    body: 'You’ll still see every update in the app. You can turn the e-mails back on in your Profile.',
    note: STILL_SENT,
  },
  unknown: {
    heading: 'This link doesn’t work',
    body: 'It may be incomplete or out of date, so nothing was changed.',
    note: 'You can turn e-mail updates off in your Profile.',
  },
} as const;
