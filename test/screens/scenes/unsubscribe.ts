import { button } from '../../support/steps';
import type { Scene } from '../scene';
import type { World } from '../world';

async function linkInAnUpdate({ given, stack, troubled: { shop } }: World) {
  const customer = await given.customer();
  await given.repair({ customer, shop, status: 'declined' });
  const { text } = await stack.mail.next(customer.user.email, ({ code }) => !code);
  return `..${String(/\/unsubscribe\/\S+/.exec(text))}`;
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
    name: 'unsubscribe-ended',
    path: '../unsubscribe/gone',
    shows: 'This link doesn’t work',
    provokes: /404/,
  },
];
