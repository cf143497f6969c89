const toOwner = {
  eyebrow: '{{shop}}',
  button: 'Open your shop',
  footnote: 'You get this because you own {{shop}}. Questions? Write to {{support}}.',
} as const;

export const approvalMail = {
  review: {
    subject: 'New shop to review · {{shop}}',
    heading: 'A new shop is waiting',
    body: "Customers can’t see it until you approve it in the database console: update shops set approved = true where id = '{{shopId}}';",
    footnote:
      'The details are as the owner typed them; only the e-mail address is verified. They are told as soon as you approve.',
  },
  approved: {
    ...toOwner,
    subject: 'Your shop is approved',
    heading: 'You’re open for bookings',
    body: 'Customers can now find {{shop}} on Mendlane and book repairs. Their requests appear in your Queue.',
  },
  turnedDown: {
    ...toOwner,
    subject: 'Your shop was not approved',
    heading: 'We can’t list your shop',
    body: 'We have reviewed {{shop}} and have not approved it, so customers can’t find or book it. To ask why, or to have it reviewed again, write to {{support}}.',
  },
  suspended: {
    ...toOwner,
    subject: 'Your shop is no longer listed',
    heading: 'Approval withdrawn',
    body: 'Customers can no longer find {{shop}} or book new repairs. Open repairs carry on, and your records stay. To ask why, or to be listed again, write to {{support}}.',
  },
} as const;
