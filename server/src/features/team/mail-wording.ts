import { TEAM } from '@mendlane/domain';
import type { MailContent } from '../../mail/content';

// Each subject has a curly apostrophe, so all of it is encoded and a typed "=?…?=" stays as typed.

interface Addressed {
  email: string;
  shopName: string;
}

export const inviteMail = (
  { email, shopName, byName, addressText }: Addressed & { byName: string; addressText: string },
  url: string,
): MailContent => ({
  to: email,
  subject: `You’re invited to join ${shopName} on Mendlane`,
  eyebrow: shopName,
  heading: 'Join the team',
  body: `${byName || 'The owner'} has invited you to work on this shop’s repairs in Mendlane. Sign in with this e-mail address within ${TEAM.inviteDays} days to join.`,
  facts: [
    { label: 'Shop', value: shopName },
    { label: 'Address', value: addressText },
    { label: 'Sign in as', value: email },
  ],
  button: { label: 'See the invite', url },
  footnote:
    'If you don’t know this shop, you can ignore this e-mail. Nothing happens unless you join.',
});

const PROFILE_HINT = 'You can turn e-mail updates off in Profile.';

export const MEMBER_MAILS = {
  owner: ({ email, shopName }: Addressed, url: string): MailContent => ({
    to: email,
    subject: `You’re now the owner of ${shopName} on Mendlane`,
    eyebrow: shopName,
    heading: 'The shop is in your hands',
    body: `${shopName} has been handed over to you. You can now change its details, its hours and its team.`,
    button: { label: 'See your team', url },
    footnote: PROFILE_HINT,
  }),
  removed: ({ email, shopName }: Addressed): MailContent => ({
    to: email,
    subject: `You’re no longer on the team at ${shopName}`,
    eyebrow: shopName,
    heading: 'Your place on the team has ended',
    body: `The owner of ${shopName} has taken you off its team in Mendlane. Your name stays on the work you did, and your account is still yours. If this is a surprise, ask them to invite you again.`,
    footnote: PROFILE_HINT,
  }),
};
