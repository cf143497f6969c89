import { screen } from '@testing-library/react-native';
import { anOwner, aRepair, aShop, aUser } from '../support/fixtures';
import { renderApp } from '../support/renderApp';

const repair = aRepair({ status: 'info_needed', pickupCode: '4821', otherSideGone: true });
const openAs = (user) =>
  renderApp({ user, shops: [aShop()], repairs: [repair], path: `repairs/${repair.id}` });

test('staff are not left waiting for a deleted customer', async () => {
  await openAs(anOwner());
  expect(await screen.findByText('This customer deleted their account')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Record an answer' })).toBeEnabled();
  expect(screen.queryByText(/Waiting for (the customer|a reply)/)).toBeNull();
  expect(screen.queryByLabelText('Message the customer')).toBeNull();
});

test('a customer is told how to get their device back from a closed shop', async () => {
  await openAs(aUser());
  expect(await screen.findByText(/Call or visit them.*4821/)).toBeVisible();
  expect(screen.queryByText('The shop needs your answer')).toBeNull();
  expect(screen.queryByLabelText('Message the shop')).toBeNull();
});
