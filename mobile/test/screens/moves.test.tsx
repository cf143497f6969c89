import { screen } from '@testing-library/react-native';
import { anOwner, aRepair, aShop } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';
import { press, type } from '../support/steps';

const MOVE = 'POST /repairs/:id/status';

async function openAsStaff(repair) {
  await renderApp({
    user: anOwner(),
    shops: [aShop()],
    repairs: [repair],
    path: `repairs/${repair.id}`,
  });
  server.on(MOVE, ({ id, body }) => aRepair({ id, status: body.to }));
}

test('declining needs a reason', async () => {
  await openAsStaff(aRepair());
  await press('Decline');
  await press('Decline');
  expect(await screen.findByText('Give the customer a reason.')).toBeVisible();

  await type('Reason', 'No parts are made for it.');
  await press('Decline');
  expect(await screen.findByText('Read-only')).toBeVisible();
  expect(server.calls(MOVE)).toMatchObject([
    { body: { to: 'declined', declineReason: 'No parts are made for it.' } },
  ]);
});

test('an estimate is sent in minor units, and a faulty one is explained', async () => {
  await openAsStaff(aRepair({ status: 'diagnosing', currency: 'EUR' }));
  await press('Ask for info');
  await type('Your question', 'Shall we replace the cable?');
  await type('Price estimate (EUR)', '-5');
  await press('Ask for info');
  expect(await screen.findByText('An amount can’t be negative.')).toBeVisible();

  await type('Price estimate (EUR)', '49,90');
  await press('Ask for info');
  expect(await screen.findByText('Waiting for the customer')).toBeVisible();
  expect(server.calls(MOVE)).toMatchObject([{ body: { to: 'info_needed', estimateMinor: 4990 } }]);
});
