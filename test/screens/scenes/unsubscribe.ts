import { randomUUID } from 'node:crypto';
import { button } from '../../support/steps';
import { enterWalkIn } from '../enter-walk-in';
import type { Scene } from '../scene';
import type { World } from '../world';

async function linkMailedTo({ stack }: World, email: string) {
  const { text } = await stack.mail.next(email, ({ code }) => !code);
  return `..${String(/\/unsubscribe\/\S+/.exec(text))}`;
}

async function linkInAnUpdate(world: World) {
  const customer = await world.given.customer();
  await world.given.repair({ customer, shop: world.troubled.shop, status: 'declined' });
  return linkMailedTo(world, customer.user.email);
}

async function linkOfAWalkIn(world: World) {
  const email = `${randomUUID()}@mendlane.test`;
  await enterWalkIn(world, { contact: { name: 'Tomás Vidal', email } });
  return linkMailedTo(world, email);
}

export const UNSUBSCRIBE: Scene[] = [
  { name: 'unsubscribe', path: linkInAnUpdate, shows: 'Turn off e-mail updates?' },
  {
    name: 'unsubscribed',
    path: linkInAnUpdate,
    steps: (page) => button(page, 'Turn off e-mail updates').click(),
    shows: 'E-mail updates are off',
    fleeting: true,
  },
  {
    name: 'unsubscribe-walk-in',
    path: linkOfAWalkIn,
    shows: 'The link to your repair keeps working.',
  },
  {
    name: 'unsubscribed-walk-in',
    path: linkOfAWalkIn,
    steps: (page) => button(page, 'Turn off e-mail updates').click(),
    shows: 'We won’t e-mail you about repairs that Solder & Sons enters.',
    fleeting: true,
  },
  {
    name: 'unsubscribe-ended',
    path: '../unsubscribe/gone',
    shows: 'This link doesn’t work',
    provokes: /404/,
  },
];
