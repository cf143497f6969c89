import { fireEvent, screen } from '@testing-library/react-native';
import { aRepair, aShop, aUser } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { refuse, server } from '../support/server';
import { press, type } from '../support/steps';

async function reachReview() {
  const shop = aShop({ deviceKinds: ['laptop'] });
  await renderApp({ user: aUser(), shops: [shop], path: `shops/${shop.id}` });
  await press('Book repair');
  expect(await screen.findByRole('radio', { name: 'Phone' })).toBeDisabled();
  fireEvent.press(screen.getByRole('radio', { name: 'Laptop' }));
  await type('Brand', ' Dell ');
  await type('Model', 'XPS  13');
  await press('Next');
  await type('Describe the problem', 'It will not charge.');
  await press('Next');
}

test('a booking sends what was typed, tidied, and opens its repair', async () => {
  await reachReview();
  server.on('POST /repairs', ({ body }) => aRepair({ id: body.id }));
  await press('Submit');

  expect(await screen.findByRole('heading', { name: 'ML-7K42-Q9' })).toBeVisible();
  expect(server.calls('POST /repairs')).toMatchObject([
    { body: { device: { kind: 'laptop', brand: 'Dell', model: 'XPS 13' }, preferredSlot: null } },
  ]);
});

test('a refused booking says why and keeps what was typed', async () => {
  await reachReview();
  server.on('POST /repairs', refuse('shop_unavailable'));
  await press('Submit');

  expect(await screen.findByText('This shop isn’t taking bookings right now.')).toBeVisible();
  expect(screen.getByText('It will not charge.')).toBeVisible();
});
