import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import type { Stack } from '../support/stack';
import { button, confirmSheet, field, shown, signIn } from '../support/steps';

const JOIN = 'Join Copper Trace Repair';

async function invite(page: Page, email: string) {
  await button(page, 'Invite a technician').click();
  await field(page, 'E-mail address').fill(email);
  await confirmSheet(page, 'Send invite');
}

async function mailedPath({ mail }: Stack, to: string) {
  const { text } = await mail.next(to, ({ subject }) => subject.includes('invited'));
  return String(/invites\/[\w-]+/.exec(text));
}

test('someone new joins from the e-mail and takes over, and the founder leaves', async ({
  given,
  open,
  stack,
  browserErrors,
}) => {
  browserErrors.allow(/status of 40[34]/);
  const shop = await given.shop();
  const founder = await open(shop.owner, { path: 'team' });
  await invite(founder, ' Priya@Example.com ');

  const priya = await open(null, { path: await mailedPath(stack, 'priya@example.com') });
  await signIn(priya, stack, 'priya@example.com');
  await button(priya, JOIN).click();
  await expect(shown(priya, 'Enter your name.')).toBeVisible();
  await field(priya, 'Your name').fill('Priya Nair');
  await button(priya, JOIN).click();
  await expect(priya.getByRole('tab', { name: 'Queue' })).toBeVisible();

  await button(founder, /^Priya Nair/).click();
  await button(founder, /Make owner/).click();
  await confirmSheet(founder, 'Hand over');
  await button(founder, 'Leave shop').click();
  await confirmSheet(founder, 'Leave');
  await expect(shown(founder, 'You’re no longer on the team')).toBeVisible();

  await priya.goto('./team');
  await expect(shown(priya, 'Just you, so far')).toBeVisible();
  await expect(button(priya, 'Invite a technician')).toBeVisible();
});

test('a revoked link is dead, and a customer joins by a resent one', async ({
  given,
  open,
  stack,
}) => {
  const [shop, customer] = await Promise.all([given.shop(), given.customer()]);
  const { email } = customer.user;
  const owner = await open(shop.owner, { path: 'team' });
  await invite(owner, email);
  const path = await mailedPath(stack, email);
  await button(owner, new RegExp(`^${email}`)).click();
  await confirmSheet(owner, 'Revoke invite');
  const maya = await open(customer, { path });
  await expect(shown(maya, 'This invite isn’t open')).toBeVisible();

  await invite(owner, email);
  await mailedPath(stack, email);
  await button(owner, new RegExp(`^${email}`)).click();
  await confirmSheet(owner, 'Resend invite');
  await maya.goto(`./${await mailedPath(stack, email)}`);
  await button(maya, JOIN).click();
  await expect(maya.getByRole('tab', { name: 'Queue' })).toBeVisible();
});

test('a removed technician is told at once, and can be invited back', async ({
  given,
  open,
  browserErrors,
}) => {
  browserErrors.allow(/status of 40[34]/);
  const shop = await given.shop();
  const repair = await given.repair({ customer: await given.customer(), shop });
  const priya = await open(await given.technician(shop, { email: 'priya@example.com' }), {
    path: `repairs/${repair.id}`,
  });
  await expect(button(priya, 'Accept')).toBeVisible();

  const owner = await open(shop.owner, { path: 'team' });
  await button(owner, /^Priya Nair/).click();
  await button(owner, /Remove from team/).click();
  await confirmSheet(owner, 'Remove');
  await expect(shown(priya, 'You’re no longer on the team')).toBeVisible();
  await expect(priya.getByText('Maya Chen')).toHaveCount(0);

  await invite(owner, 'priya@example.com');
  await button(priya, 'Continue').click();
  await button(priya, JOIN).click();
  await expect(priya.getByText('Maya Chen').first()).toBeVisible();
});
